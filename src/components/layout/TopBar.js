import { StyleSheet, View } from 'react-native';

import useGoBack from '../../hooks/useGoBack';
import { SPACE, TARGET } from '../../theme/measures';
import Heading from '../ui/Heading';
import RoundButton from '../ui/RoundButton';

/** Back on the left, a `title` or `children` between, and × on the right if there is an `onClose`. */
export default function TopBar({ title, backLabel = 'Back', onClose, children }) {
  const goBack = useGoBack();

  return (
    <View style={styles.bar}>
      <RoundButton testID="back" icon="chevron-left" label={backLabel} onPress={goBack} />
      <View style={styles.middle}>
        {children ?? (
          <Heading variant="heading" centered>
            {title}
          </Heading>
        )}
      </View>
      {onClose ? (
        <RoundButton testID="close" icon="x" label="Close" onPress={onClose} />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  middle: { flex: 1, alignItems: 'center' },
  spacer: { width: TARGET },
});
