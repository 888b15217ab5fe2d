import { memo } from 'react';

import CountingNotes from './CountingNotes';
import FeelingsPanel from './FeelingsPanel';
import FiguresPanel from './FiguresPanel';
import HoursPanel from './HoursPanel';
import RankingPanel from './RankingPanel';
import RecentPanel from './RecentPanel';
import TrendPanel from './TrendPanel';
import TriggersPanel from './TriggersPanel';
import { statsAt } from '../../../rules/stats';
import { TAGS_FOR_PAIRS } from '../../../rules/stats/frequencies';
import { figuresOf } from '../../../rules/stats/wording/totals';
import { tallyOf } from '../../../stores/derived';

/** Its props are from useHistory. */
function Panels({ sessions, copingsById, now, is24Hour }) {
  const stats = statsAt(tallyOf(sessions), now);
  const { main, counts, streaks } = figuresOf(stats);
  const isEmpty = sessions.length === 0;

  return (
    <>
      <TrendPanel stats={stats} />
      <FiguresPanel rows={[main, counts]} note={isEmpty && 'One session is enough to begin'} />
      <RankingPanel stats={stats} copingsById={copingsById} />
      <RecentPanel stats={stats} />
      <FeelingsPanel rows={stats.emotions} />
      <TriggersPanel
        title="Frequent triggers"
        rows={stats.triggers}
        outOf={stats.taggedSessions}
        emptyText="Add a tag to a session whenever you feel like it"
      />
      <TriggersPanel
        title="Feelings by trigger"
        rows={stats.pairs}
        outOf={stats.taggedSessions}
        emptyText={`Tag ${TAGS_FOR_PAIRS} sessions to see what goes together`}
      />
      <HoursPanel hours={stats.hours} is24Hour={is24Hour} />
      <FiguresPanel rows={[streaks]} note={isEmpty && 'Nothing to keep up'} />
      {!isEmpty && <CountingNotes stats={stats} copingsById={copingsById} />}
    </>
  );
}

// The screen renders each time that it is shown or hidden.
export default memo(Panels);
