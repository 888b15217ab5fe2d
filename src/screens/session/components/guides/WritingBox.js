import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import TextField from '../../../../components/ui/TextField';
import useAppState from '../../../../hooks/useAppState';
import useScreenFit from '../../../../hooks/useScreenFit';

// Some Android keyboards ignore autoCorrect. This is the one other switch for suggestions.
const KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'default';

/** The field has no value and no change handler: the app's code never holds what is typed. */
export default function WriteGuide() {
  const [isActive, setIsActive] = useState(true);
  const { isShort } = useScreenFit();
  useAppState((state) => setIsActive(state === 'active'));

  return (
    <TextField
      testID="write-box"
      label="Write anything. None of it is saved."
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
  tall: { height: 260 },
  short: { height: 130 },
  hidden: { opacity: 0 },
});
