import { GUIDE_BY_ID } from '../data/guides';
import { acceptSuggestions } from '../stores/savedCopings';
import Chip from './ui/Chip';
import ChipGroup from './ui/ChipGroup';

/** An idea that a press adds to the list. */
export function SuggestionChip({ suggestion: { name, icon, guideType }, ...props }) {
  return (
    <Chip
      testID={`suggestion-${guideType}`}
      aria-label={`Add ${name}`}
      icon={icon}
      iconFill={GUIDE_BY_ID[guideType].color}
      label={name}
      {...props}
    />
  );
}

/** `run` is from the screen's useCopingTask(). */
export default function SuggestionChips({ suggestions, run }) {
  if (suggestions.length === 0) return null;

  return (
    <ChipGroup title="Tap an idea to add it">
      {suggestions.map((suggestion) => (
        <SuggestionChip
          key={suggestion.guideType}
          suggestion={suggestion}
          onPress={() => run(() => acceptSuggestions([suggestion]))}
        />
      ))}
    </ChipGroup>
  );
}
