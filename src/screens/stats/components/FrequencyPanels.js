import BarRow from './BarRow';
import Panel from './Panel';
import ShortList from './ShortList';
import { EMOTION_BY_ID } from '../../../data/emotions';
import { TRIGGER_BY_ID } from '../../../data/triggers';
import { TAGS_FOR_PAIRS } from '../../../rules/stats/frequencies';
import { countOf, numberText } from '../../../rules/wording';

const PAIRS_AT_FIRST = 5;

/** Each bar is its row's share of `outOf` sessions. */
function FrequencyPanel({ rows, outOf, limit = Infinity, ...panel }) {
  function renderRow({ emotionId, triggerId, count }) {
    const emotion = EMOTION_BY_ID[emotionId];
    const label = [emotion?.label, TRIGGER_BY_ID[triggerId]?.label].filter(Boolean).join(' and ');
    return (
      <BarRow
        key={label}
        label={label}
        figure={numberText(count)}
        value={count}
        outOf={outOf}
        color={emotion?.color}
      />
    );
  }

  return (
    <Panel isEmpty={rows.length === 0} {...panel}>
      <ShortList rows={rows} limit={limit} renderRow={renderRow} />
    </Panel>
  );
}

export default function FrequencyPanels({ stats }) {
  const { emotions, triggers, pairs, totalSessions, taggedSessions } = stats;
  const tagged = `Out of ${countOf(taggedSessions, 'session')} with a tag`;

  return (
    <>
      <FrequencyPanel
        title="Frequent feelings"
        detail={`Out of ${countOf(totalSessions, 'session')}`}
        rows={emotions}
        outOf={totalSessions}
        emptyText="All eight are welcome here"
      />
      <FrequencyPanel
        title="Frequent triggers"
        detail={tagged}
        rows={triggers}
        outOf={taggedSessions}
        emptyText="Add a tag to a session whenever you feel like it"
      />
      <FrequencyPanel
        title="Feelings by trigger"
        detail={tagged}
        rows={pairs}
        outOf={taggedSessions}
        limit={PAIRS_AT_FIRST}
        emptyText={`Tag ${TAGS_FOR_PAIRS} sessions to see what goes together`}
      />
    </>
  );
}
