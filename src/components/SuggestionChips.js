import { GUIDE_BY_ID } from '../data/guides';
import useSavedData from '../hooks/useSavedData';
import { isTaken } from '../rules/copings/suggestions';
import { acceptSuggestions } from '../stores/savedCopings';
import Chip from './ui/Chip';
import ChipGroup from './ui/ChipGroup';

/** A taken idea keeps its place, with a tick. `run` is from the screen's useCopingTask(). */
export default function SuggestionChips({ title = 'Tap an idea to add it', suggestions, run }) {
  const copings = useSavedData((saved) => saved.copings);
  if (suggestions.length === 0) return null;

  return (
    <ChipGroup title={title}>
      {suggestions.map((suggestion) => {
        const { name, icon, guideType } = suggestion;
        const isAdded = isTaken(suggestion, copings);
        return (
          <Chip
            key={guideType}
            testID={`${isAdded ? 'added' : 'suggestion'}-${guideType}`}
            aria-label={isAdded ? `${name}, added` : `Add ${name}`}
            icon={isAdded ? 'check' : icon}
            iconFill={GUIDE_BY_ID[guideType].color}
            label={name}
            disabled={isAdded}
            onPress={() => run(() => acceptSuggestions([suggestion]))}
          />
        );
      })}
    </ChipGroup>
  );
}
