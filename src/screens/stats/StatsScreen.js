import { StyleSheet } from 'react-native';

import OnceLoaded from '../../components/OnceLoaded';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StorageNotice from '../../components/StorageNotice';
import TabTitle from '../../components/TabTitle';
import { useStats } from '../../hooks/useHistory';
import { SPACE } from '../../theme/measures';
import Encouragement from './components/Encouragement';
import FrequencyPanels from './components/FrequencyPanels';
import HoursPanel from './components/HoursPanel';
import RankingPanel from './components/RankingPanel';
import RecentPanel from './components/RecentPanel';
import Tiles from './components/Tiles';

export default function StatsScreen() {
  const stats = useStats();

  return (
    <Screen testID="screen-stats">
      <ScrollBody style={styles.body}>
        <TabTitle title="Stats" />
        <StorageNotice />
        <OnceLoaded>
          {stats.totalSessions === 0 && <Encouragement />}
          <Tiles stats={stats} />
          <RankingPanel ranking={stats.ranking} />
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
