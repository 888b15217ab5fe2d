import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import OnceLoaded from '../../components/OnceLoaded';
import Screen from '../../components/Screen';
import TabTitle from '../../components/TabTitle';
import { ROUTES } from '../../data/routes';
import { SPACE } from '../../theme/measures';
import RecordList from './components/RecordList';

export default function RecordsScreen({ navigation }) {
  return (
    <Screen testID="screen-records">
      <View style={styles.header}>
        <TabTitle title="Records">
          <Button
            testID="wipe"
            kind="quiet"
            icon="trash"
            label="Delete all data"
            onPress={() => navigation.navigate(ROUTES.WIPE)}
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
