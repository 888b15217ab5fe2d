import { FlatList, StyleSheet } from 'react-native';

import AddCopingButton from '../../components/AddCopingButton';
import AppText from '../../components/AppText';
import OnceLoaded from '../../components/OnceLoaded';
import Screen from '../../components/Screen';
import { LIST_STYLE } from '../../components/ScrollBody';
import SuggestionChips from '../../components/SuggestionChips';
import { MAX_ACTIVE_COPINGS } from '../../data/limits';
import useLibrary from '../../hooks/useLibrary';
import useTask from '../../hooks/useTask';
import { activeCopings, inOrder } from '../../rules/copings';
import { SPACE } from '../../theme/measures';
import CopingsTopBar from './components/CopingsTopBar';
import ManagedCoping from './components/ManagedCoping';

export default function CopingManagerScreen() {
  const copings = useLibrary((library) => library.copings);
  const { run, error } = useTask();
  const active = activeCopings(copings);
  const archived = inOrder(copings.filter((coping) => coping.archived));

  return (
    <Screen testID="screen-manager" error={error} footer={<AddCopingButton />}>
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
