import BarRow from './BarRow';
import Panel from './Panel';
import useShortList from './useShortList';
import { EMOTION_BY_ID } from '../../../data/emotions';
import { TRIGGER_BY_ID } from '../../../data/triggers';
import { numberText } from '../../../rules/wording';

/** Triggers, or pairs of a feeling and a trigger. Each bar is its share of `outOf` sessions. */
export default function TriggersPanel({ title, rows, outOf, emptyText }) {
  const { shown, toggle } = useShortList(title, rows, 3);

  return (
    <Panel title={title} aside={toggle} emptyText={rows.length === 0 && emptyText}>
      {shown.map(({ emotionId, triggerId, count }) => {
        const emotion = EMOTION_BY_ID[emotionId];
        const label = [emotion?.label, TRIGGER_BY_ID[triggerId].label].filter(Boolean).join(', ');
        return (
          <BarRow
            key={label}
            label={label}
            figure={numberText(count)}
            share={count / outOf}
            color={emotion?.color}
          />
        );
      })}
    </Panel>
  );
}
