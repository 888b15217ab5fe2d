import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import Panels from './components/Panels';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabTitle from '../../components/layout/TabTitle';
import StorageBanner from '../../components/StorageBanner';
import useStats from '../../hooks/useStats';
import { SPACE } from '../../theme/measures';

export default function StatsScreen() {
  const { stats, copingsById, is24Hour } = useStats();
  const scroller = useRef(null);
  useScrollToTop(scroller);

  return (
    <Screen testID="screen-stats">
      <ScrollBody ref={scroller} style={styles.body}>
        <TabTitle title="Stats" />
        <StorageBanner />
        <OnceLoaded>
          <Panels stats={stats} copingsById={copingsById} is24Hour={is24Hour} />
        </OnceLoaded>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: SPACE.xl },
});
