import { FlatList, StyleSheet } from 'react-native';

import CopingsTopBar from './components/CopingsTopBar';
import ManagedCoping from './components/ManagedCoping';
import AddCopingButton from '../../components/AddCopingButton';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import { LIST_STYLE } from '../../components/layout/ScrollBody';
import StorageBanner from '../../components/StorageBanner';
import SuggestionChips from '../../components/SuggestionChips';
import AppText from '../../components/ui/AppText';
import { MAX_ACTIVE_COPINGS } from '../../data/limits';
import useCopingTask from '../../hooks/useCopingTask';
import useSavedData from '../../hooks/useSavedData';
import { activeCopings, inOrder } from '../../rules/copings/list';
import { roomText } from '../../rules/copings/room';
import { openSuggestions } from '../../rules/copings/suggestions';
import { SPACE } from '../../theme/measures';

export default function CopingManagerScreen() {
  const copings = useSavedData((saved) => saved.copings);
  const { run, error } = useCopingTask();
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
            <>
              <StorageBanner />
              <AppText variant="small" shade="muted" centered>
                {roomText(copings)}
              </AppText>
            </>
          }
          ListHeaderComponentStyle={styles.margin}
          ListFooterComponentStyle={styles.margin}
          ListFooterComponent={<SuggestionChips suggestions={openSuggestions(copings)} run={run} />}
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
  margin: { gap: SPACE.md, marginVertical: SPACE.sm },
});
