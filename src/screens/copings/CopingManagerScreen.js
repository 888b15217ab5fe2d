import { FlatList, StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import OnceLoaded from '../../components/OnceLoaded';
import Screen from '../../components/Screen';
import { LIST_STYLE } from '../../components/ScrollBody';
import SuggestionChips from '../../components/SuggestionChips';
import { MAX_ACTIVE_COPINGS } from '../../data/limits';
import { ROUTES } from '../../data/routes';
import useLibrary from '../../hooks/useLibrary';
import useTask from '../../hooks/useTask';
import { activeCopings, inOrder } from '../../rules/copings';
import { SPACE } from '../../theme/measures';
import CopingsTopBar from './components/CopingsTopBar';
import ManagedCoping from './components/ManagedCoping';

export default function CopingManagerScreen({ navigation }) {
  const copings = useLibrary((library) => library.copings);
  const { run, error } = useTask();
  const active = activeCopings(copings);
  const archived = inOrder(copings.filter((coping) => coping.archived));

  const footer = (
    <>
      <Notice title={error} />
      <Button
        testID="add"
        icon="plus"
        label="Add a coping"
        onPress={() => navigation.navigate(ROUTES.COPING_FORM, {})}
      />
    </>
  );

  return (
    <Screen testID="screen-manager" footer={footer}>
      <CopingsTopBar title="Your copings" />
      <OnceLoaded>
        <FlatList
          data={[...active, ...archived]}
          initialNumToRender={MAX_ACTIVE_COPINGS}
          contentContainerStyle={LIST_STYLE}
          ListHeaderComponent={
            <AppText variant="small" shade="muted" centered>
              {active.length} of {MAX_ACTIVE_COPINGS} in use. Tap one to edit it.
            </AppText>
          }
          ListHeaderComponentStyle={styles.margin}
          ListFooterComponentStyle={styles.margin}
          ListFooterComponent={<SuggestionChips run={run} />}
          renderItem={({ item }) => (
            <ManagedCoping
              coping={item}
              isFirst={item === active[0] || item === archived[0]}
              isLast={item === active.at(-1)}
              run={run}
            />
          )}
        />
      </OnceLoaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  margin: { marginVertical: SPACE.sm },
});
