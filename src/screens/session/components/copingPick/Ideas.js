import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ManageButton from './ManageButton';
import AddCopingButton from '../../../../components/AddCopingButton';
import SuggestionChips from '../../../../components/SuggestionChips';
import Button from '../../../../components/ui/Button';
import useScreenFit from '../../../../hooks/useScreenFit';
import { SPACE } from '../../../../theme/measures';

/**
 * The ideas, pinned under the list so that they stay put as it grows. With `onAddAll` they are the
 * whole lower part of a first visit, buttons included.
 */
export default function Ideas({ suggestions, openCount, run, onAddAll }) {
  const { isLargeText } = useScreenFit();
  const { bottom } = useSafeAreaInsets();
  // Once an idea is taken, picking it is the main thing to do.
  const addAll =
    openCount === suggestions.length
      ? { label: 'Add all seven' }
      : { label: 'Add the rest', kind: 'second' };

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.panel, { maxHeight: onAddAll && !isLargeText ? '70%' : '42%' }]}
      contentContainerStyle={[styles.content, onAddAll && { paddingBottom: bottom + SPACE.sm }]}
    >
      <SuggestionChips
        title={onAddAll ? undefined : 'More ideas'}
        suggestions={suggestions}
        run={run}
      />
      {onAddAll && (
        <>
          <Button
            testID="add-all"
            {...addAll}
            disabled={openCount === 0}
            style={styles.addAll}
            onPress={onAddAll}
          />
          <AddCopingButton kind="second" />
          <ManageButton kind="quiet" />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.sm, gap: SPACE.sm },
  addAll: { marginTop: SPACE.xs },
});
