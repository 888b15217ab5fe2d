import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import { CHART } from '../../../theme/colors';
import { RADIUS, SPACE } from '../../../theme/measures';

/** A label and its figure over a bar of `value` out of `outOf`. */
export default function BarRow({ label, figure, value, outOf, color = CHART.bar, testID }) {
  return (
    <View accessible testID={testID} style={styles.row}>
      <View style={styles.words}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="small" shade="muted">
          {figure}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${value > 0 ? (100 * value) / outOf : 0}%`, backgroundColor: color },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  track: { borderRadius: RADIUS.bar, backgroundColor: CHART.empty },
  bar: { height: 10, borderRadius: RADIUS.bar },
});
