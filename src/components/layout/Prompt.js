import { StyleSheet, View } from 'react-native';

import useScreenFit from '../../hooks/useScreenFit';
import { SPACE } from '../../theme/measures';
import AppText from '../ui/AppText';
import Heading from '../ui/Heading';

/** A centred title over a muted line. Either may be left out. */
export default function Prompt({ title, line }) {
  const { isNarrow } = useScreenFit();
  if (!title && !line) return null;

  return (
    <View style={styles.prompt}>
      {title && (
        <Heading variant={isNarrow ? 'heading' : 'title'} centered>
          {title}
        </Heading>
      )}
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
