import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

import Dialog from './Dialog';
import useDialogs, { backOutOfDialog, useIsCovered } from '../../stores/dialogs';

// Dialogs are plain views over the app. On iOS a native modal can fail to show while the file
// picker, the share sheet or another modal is still sliding away.
export default function DialogHost({ children }) {
  const {
    waiting: [dialog],
    busyWith,
  } = useDialogs();
  const isCovered = useIsCovered();

  // The listener that was added last is asked first, so this one outranks the navigator's.
  useEffect(() => {
    if (!isCovered || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', backOutOfDialog);
    return () => subscription.remove();
  }, [isCovered]);

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.app}>
        {children}
      </View>
      {busyWith ? (
        <Dialog title={busyWith} />
      ) : (
        dialog && <Dialog key={dialog.key} {...dialog.question} answer={dialog.answer} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
