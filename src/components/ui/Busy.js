import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import useTone from '../../hooks/useTone';
import { SPACE } from '../../theme/measures';

export default function Busy({ label }) {
  return (
    <View style={styles.busy}>
      <ActivityIndicator aria-label={label} color={useTone().accent} />
      <AppText shade="muted" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  busy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  label: { flexShrink: 1 },
});
