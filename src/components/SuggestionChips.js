import useSavedData from '../hooks/useSavedData';
import { openSuggestions } from '../rules/copings/list';
import { acceptSuggestion } from '../stores/savedCopings';
import Chip from './ui/Chip';
import ChipGroup from './ui/ChipGroup';

/** The suggestions not yet taken. `run` is from the screen's useTask(). */
export default function SuggestionChips({ run }) {
  const suggestions = openSuggestions(useSavedData((saved) => saved.copings));
  if (suggestions.length === 0) return null;

  return (
    <ChipGroup title="Tap an idea to add it">
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.guideType}
          testID={`suggestion-${suggestion.guideType}`}
          aria-label={`Add ${suggestion.name}`}
          icon={suggestion.icon}
          label={suggestion.name}
          onPress={() => run(() => acceptSuggestion(suggestion))}
        />
      ))}
    </ChipGroup>
  );
}
