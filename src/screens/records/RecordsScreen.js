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
import useSavedData from '../../hooks/useSavedData';
import { SPACE } from '../../theme/measures';

const holdsAnything = ({ sessions, copings, problem, hasSetAside }) =>
  sessions.length > 0 || copings.length > 0 || problem !== null || hasSetAside;

export default function RecordsScreen() {
  const goTo = useGoTo();
  const history = useHistory();
  const canWipe = useSavedData(holdsAnything);

  return (
    <Screen testID="screen-records">
      <View style={styles.header}>
        <TabTitle title="Records">
          {canWipe && (
            <Button
              testID="wipe"
              kind="quiet"
              icon="trash"
              label="Delete all data"
              onPress={() => goTo(ROUTES.WIPE)}
            />
          )}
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
