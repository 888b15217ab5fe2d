import { StyleSheet } from 'react-native';

import Encouragement from './components/Encouragement';
import FrequencyPanels from './components/FrequencyPanels';
import HoursPanel from './components/HoursPanel';
import RankingPanel from './components/RankingPanel';
import RecentPanel from './components/RecentPanel';
import Tiles from './components/Tiles';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabTitle from '../../components/layout/TabTitle';
import StorageBanner from '../../components/StorageBanner';
import useStats from '../../hooks/useStats';
import { SPACE } from '../../theme/measures';

export default function StatsScreen() {
  const { stats, copingsById } = useStats();

  return (
    <Screen testID="screen-stats">
      <ScrollBody style={styles.body}>
        <TabTitle title="Stats" />
        <StorageBanner />
        <OnceLoaded>
          {stats.totalSessions === 0 && <Encouragement />}
          <Tiles stats={stats} />
          <RankingPanel ranking={stats.ranking} copingsById={copingsById} />
          <RecentPanel stats={stats} />
          <HoursPanel hours={stats.hours} total={stats.totalSessions} />
          <FrequencyPanels stats={stats} />
        </OnceLoaded>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: SPACE.xl },
});
