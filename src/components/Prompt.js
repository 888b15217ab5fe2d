import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme/measures';
import AppText from './AppText';
import Heading from './Heading';

/** A centred title over a muted line. */
export default function Prompt({ title, line }) {
  return (
    <View style={styles.prompt}>
      <Heading centered>{title}</Heading>
      {line && (
        <AppText testID="line" shade="muted" centered>
          {line}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.xs },
});
