import { useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';

import TextField from '../../../../components/ui/TextField';
import { useIsAppActive } from '../../../../hooks/useAppState';
import useScreenFit from '../../../../hooks/useScreenFit';
import { hideFromAppSwitcher } from '../../../../services/display';

// Some Android keyboards ignore autoCorrect. This is the one other switch for suggestions.
const KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'default';

/** The field has no value and no change handler: the app's code never holds what is typed. */
export default function WritingBox() {
  const isActive = useIsAppActive();
  const { isShort } = useScreenFit();
  useEffect(hideFromAppSwitcher, []);

  return (
    <TextField
      testID="write-box"
      label="Nothing here is saved"
      placeholder="It disappears when you leave this screen."
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      textContentType="none"
      keyboardType={KEYBOARD}
      style={[isShort ? styles.short : styles.tall, !isActive && styles.hidden]}
    />
  );
}

const styles = StyleSheet.create({
  tall: { height: 200 },
  short: { height: 110 },
  hidden: { opacity: 0 },
});
