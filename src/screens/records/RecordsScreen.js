import { StyleSheet, View } from 'react-native';

import NoRecords from './components/NoRecords';
import RecordList from './components/RecordList';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabTitle from '../../components/layout/TabTitle';
import StorageBanner from '../../components/StorageBanner';
import Button from '../../components/ui/Button';
import { ROUTES } from '../../data/routes';
import useGoTo from '../../hooks/useGoTo';
import useHistory from '../../hooks/useHistory';
import { SPACE } from '../../theme/measures';

export default function RecordsScreen() {
  const goTo = useGoTo();
  const history = useHistory();

  return (
    <Screen testID="screen-records">
      <View style={styles.header}>
        <TabTitle title="Records">
          <Button
            testID="wipe"
            kind="quiet"
            icon="trash"
            label="Delete all data"
            onPress={() => goTo(ROUTES.WIPE)}
          />
        </TabTitle>
      </View>
      <OnceLoaded>
        {history.sessions.length > 0 ? (
          <RecordList {...history} />
        ) : (
          <ScrollBody>
            <StorageBanner />
            <NoRecords />
          </ScrollBody>
        )}
      </OnceLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.xl, paddingRight: SPACE.sm, paddingTop: SPACE.sm },
});
