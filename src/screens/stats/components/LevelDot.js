import { StyleSheet, View } from 'react-native';

import { CHART } from '../../../theme/colors';
import { RADIUS } from '../../../theme/measures';

export const DOT_SIZE = { before: 8, after: 12 };

/** "before" is a dot and "after" a ring that fits around it, so neither hides the other. */
export default function LevelDot({ name, style }) {
  const size = DOT_SIZE[name];
  return <View style={[styles[name], { width: size, height: size }, style]} />;
}

const styles = StyleSheet.create({
  before: { borderRadius: RADIUS.pill, backgroundColor: CHART.before },
  after: { borderRadius: RADIUS.pill, borderWidth: 2, borderColor: CHART.after },
});
