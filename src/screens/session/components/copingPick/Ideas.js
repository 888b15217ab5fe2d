import { pickCoping } from './useChoices';
import { SuggestionChip } from '../../../../components/SuggestionChips';
import Chip from '../../../../components/ui/Chip';
import ChipGroup from '../../../../components/ui/ChipGroup';

/** A taken idea keeps its place, with a tick, and is then a coping to pick like any other. */
export default function Ideas({ choices: { rows, ideas, take, takeAll } }) {
  const isWholeList = rows.length === 0;

  return (
    <ChipGroup title={isWholeList ? 'Ideas for your list' : 'More ideas to add'}>
      {ideas.map(({ suggestion, coping }) => (
        <SuggestionChip
          key={suggestion.guideType}
          suggestion={suggestion}
          onPress={() => (coping ? pickCoping(coping) : take(suggestion))}
          {...(coping && {
            testID: `coping-${coping.id}`,
            'aria-label': `${suggestion.name}, added. Start it`,
            icon: 'check',
            isFilled: true,
          })}
        />
      ))}
      {isWholeList && (
        <Chip testID="add-all" label="All seven" aria-label="Add all seven" onPress={takeAll} />
      )}
    </ChipGroup>
  );
}
