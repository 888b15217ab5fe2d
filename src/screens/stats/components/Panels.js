import { memo } from 'react';

import Encouragement from './Encouragement';
import FrequencyPanels from './FrequencyPanels';
import HoursPanel from './HoursPanel';
import OverviewPanel from './OverviewPanel';
import RankingPanel from './RankingPanel';
import RecentPanel from './RecentPanel';
import Tiles, { LESSER_TILES, MAIN_TILES } from './Tiles';
import { tileTexts } from '../../../rules/stats/wording/tiles';

function Panels({ stats, copingsById, is24Hour }) {
  const texts = tileTexts(stats);

  return (
    <>
      {stats.totalSessions === 0 && <Encouragement />}
      <OverviewPanel stats={stats} />
      <Tiles tiles={MAIN_TILES} texts={texts} />
      <RankingPanel stats={stats} copingsById={copingsById} />
      <RecentPanel stats={stats} />
      <HoursPanel hours={stats.hours} is24Hour={is24Hour} />
      <FrequencyPanels stats={stats} />
      <Tiles tiles={LESSER_TILES} texts={texts} />
    </>
  );
}

// The screen renders each time that it is shown or hidden.
export default memo(Panels);
