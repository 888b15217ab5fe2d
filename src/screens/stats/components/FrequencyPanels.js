import { useState } from 'react';

import BarRow from './BarRow';
import Panel from './Panel';
import Button from '../../../components/ui/Button';
import { EMOTION_BY_ID } from '../../../data/emotions';
import { TRIGGER_BY_ID } from '../../../data/triggers';
import { TAGS_FOR_PAIRS } from '../../../rules/stats/frequencies';
import { countOf } from '../../../rules/wording';

const PAIRS_AT_FIRST = 5;

function barsOf(rows, total) {
  return rows.map(({ emotionId, triggerId, count }) => {
    const emotion = EMOTION_BY_ID[emotionId];
    const label = [emotion?.label, TRIGGER_BY_ID[triggerId]?.label].filter(Boolean).join(' and ');
    return (
      <BarRow
        key={label}
        label={label}
        figure={`${count} of ${total}`}
        value={count}
        outOf={total}
        color={emotion?.color}
      />
    );
  });
}

export default function FrequencyPanels({ stats }) {
  const { emotions, triggers, pairs, totalSessions, taggedSessions } = stats;
  const [showsAllPairs, setShowsAllPairs] = useState(false);
  const tagged = `Out of ${countOf(taggedSessions, 'session')} with a tag`;

  return (
    <>
      <Panel
        title="Frequent feelings"
        detail={`Out of ${countOf(totalSessions, 'session')}`}
        isEmpty={emotions.length === 0}
        emptyText="All eight are welcome here"
      >
        {barsOf(emotions, totalSessions)}
      </Panel>
      <Panel
        title="Frequent triggers"
        detail={tagged}
        isEmpty={triggers.length === 0}
        emptyText="Add a tag to a session whenever you feel like it"
      >
        {barsOf(triggers, taggedSessions)}
      </Panel>
      <Panel
        title="Feelings by trigger"
        detail={tagged}
        isEmpty={pairs.length === 0}
        emptyText={`Tag ${TAGS_FOR_PAIRS} sessions to see what goes together`}
      >
        {barsOf(showsAllPairs ? pairs : pairs.slice(0, PAIRS_AT_FIRST), taggedSessions)}
        {pairs.length > PAIRS_AT_FIRST && (
          <Button
            kind="quiet"
            label={showsAllPairs ? 'Show fewer' : `Show all ${pairs.length}`}
            onPress={() => setShowsAllPairs(!showsAllPairs)}
          />
        )}
      </Panel>
    </>
  );
}
