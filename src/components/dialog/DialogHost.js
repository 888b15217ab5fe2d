import { StyleSheet, View } from 'react-native';

import Dialog from './Dialog';
import useFirstDialog from '../../stores/dialogs';

// Dialogs are plain views over the app. On iOS a native modal can fail to show while the file
// picker, the share sheet or another modal is still sliding away.
export default function DialogHost({ children }) {
  const dialog = useFirstDialog();
  const isCovered = Boolean(dialog);

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} inert={isCovered} style={styles.app}>
        {children}
      </View>
      {dialog && <Dialog key={dialog.key} {...dialog.question} answer={dialog.answer} />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
