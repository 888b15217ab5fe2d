import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import Panels from './components/Panels';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabTitle from '../../components/layout/TabTitle';
import StorageBanner from '../../components/StorageBanner';
import useHistory from '../../hooks/useHistory';
import { SPACE } from '../../theme/measures';

export default function StatsScreen() {
  const history = useHistory();
  const scroller = useRef(null);
  useScrollToTop(scroller);

  return (
    <Screen testID="screen-stats">
      <ScrollBody ref={scroller} style={styles.body}>
        <TabTitle title="Stats" />
        <StorageBanner />
        <OnceLoaded>
          <Panels {...history} />
        </OnceLoaded>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 0, gap: SPACE.sm },
});
