import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import Encouragement from './components/Encouragement';
import FrequencyPanels from './components/FrequencyPanels';
import HoursPanel from './components/HoursPanel';
import OverviewPanel from './components/OverviewPanel';
import RankingPanel from './components/RankingPanel';
import RecentPanel from './components/RecentPanel';
import Tiles, { LESSER_TILES, MAIN_TILES } from './components/Tiles';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabTitle from '../../components/layout/TabTitle';
import StorageBanner from '../../components/StorageBanner';
import useStats from '../../hooks/useStats';
import { tileTexts } from '../../rules/stats/wording/tiles';
import { SPACE } from '../../theme/measures';

export default function StatsScreen() {
  const { stats, copingsById, is24Hour } = useStats();
  const texts = tileTexts(stats);
  const scroller = useRef(null);
  useScrollToTop(scroller);

  return (
    <Screen testID="screen-stats">
      <ScrollBody ref={scroller} style={styles.body}>
        <TabTitle title="Stats" />
        <StorageBanner />
        <OnceLoaded>
          {stats.totalSessions === 0 && <Encouragement />}
          <OverviewPanel stats={stats} />
          <Tiles tiles={MAIN_TILES} texts={texts} />
          <RankingPanel stats={stats} copingsById={copingsById} />
          <RecentPanel stats={stats} />
          <HoursPanel hours={stats.hours} is24Hour={is24Hour} />
          <FrequencyPanels stats={stats} />
          <Tiles tiles={LESSER_TILES} texts={texts} />
        </OnceLoaded>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: SPACE.xl },
});
