import { StyleSheet, View } from 'react-native';

import { CHART } from '../../../theme/colors';
import { RADIUS } from '../../../theme/measures';

export default function Bar({ value, outOf, color = CHART.bar }) {
  return (
    <View style={styles.track}>
      <View
        testID="bar"
        style={[styles.fill, { width: `${(100 * value) / outOf}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: RADIUS.bar, backgroundColor: CHART.empty },
  fill: { height: 10, borderRadius: RADIUS.bar },
});
