import { StyleSheet } from 'react-native';

import Encouragement from './components/Encouragement';
import FrequencyPanels from './components/FrequencyPanels';
import HoursPanel from './components/HoursPanel';
import OverviewPanel from './components/OverviewPanel';
import RankingPanel from './components/RankingPanel';
import RecentPanel from './components/RecentPanel';
import Tiles from './components/Tiles';
import { lesserTiles, mainTiles } from './tileContents';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabTitle from '../../components/layout/TabTitle';
import StorageBanner from '../../components/StorageBanner';
import useStats from '../../hooks/useStats';
import { SPACE } from '../../theme/measures';

export default function StatsScreen() {
  const { stats, copingsById, is24Hour } = useStats();
  const isEmpty = stats.totalSessions === 0;

  return (
    <Screen testID="screen-stats">
      <ScrollBody style={styles.body}>
        <TabTitle title="Stats" />
        <StorageBanner />
        <OnceLoaded>
          {isEmpty && <Encouragement />}
          <OverviewPanel stats={stats} />
          <Tiles tiles={mainTiles(stats)} isEmpty={isEmpty} />
          <RankingPanel stats={stats} copingsById={copingsById} />
          <RecentPanel stats={stats} />
          <HoursPanel hours={stats.hours} is24Hour={is24Hour} />
          <FrequencyPanels stats={stats} />
          <Tiles tiles={lesserTiles(stats)} isEmpty={isEmpty} />
        </OnceLoaded>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: SPACE.xl },
});
