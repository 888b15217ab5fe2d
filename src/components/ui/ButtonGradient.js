import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import useTone from '../../hooks/useTone';
import { RADIUS } from '../../theme/measures';

const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

/** Fills its parent with a pill in the main button's colours. */
export default function ButtonGradient() {
  return (
    <LinearGradient
      colors={useTone().button}
      start={LEFT}
      end={RIGHT}
      style={[StyleSheet.absoluteFill, styles.pill]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill },
});
