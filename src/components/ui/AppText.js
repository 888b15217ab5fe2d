import { StyleSheet, Text } from 'react-native';

import useTone from '../../hooks/useTone';
import { TYPE } from '../../theme/type';

/** `variant` names an entry of TYPE, and `shade` a colour of the screen's tone. */
export default function AppText({ variant = 'body', shade = 'text', centered, style, ...props }) {
  const tone = useTone();
  return (
    <Text
      style={[
        TYPE[variant],
        styles.text,
        { color: tone[shade] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
