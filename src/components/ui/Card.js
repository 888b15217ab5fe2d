import { StyleSheet, View } from 'react-native';

import useTone from '../../hooks/useTone';
import { RADIUS, SPACE } from '../../theme/measures';

export default function Card({ style, ...props }) {
  const tone = useTone();
  return (
    <View
      style={[styles.card, { backgroundColor: tone.surface, boxShadow: tone.shadow }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.lg, padding: SPACE.lg, gap: SPACE.md },
});
