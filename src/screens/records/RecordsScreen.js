import { StyleSheet, View } from 'react-native';

import RecordList from './components/RecordList';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import TabTitle from '../../components/layout/TabTitle';
import Button from '../../components/ui/Button';
import { ROUTES } from '../../data/routes';
import useGoTo from '../../hooks/useGoTo';
import { SPACE } from '../../theme/measures';

export default function RecordsScreen() {
  const goTo = useGoTo();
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
        <RecordList />
      </OnceLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACE.xl, paddingRight: SPACE.sm, paddingTop: SPACE.sm },
});
