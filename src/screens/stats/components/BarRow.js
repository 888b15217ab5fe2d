import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import useScreenFit from '../../../hooks/useScreenFit';
import { CHART } from '../../../theme/colors';
import { RADIUS, SPACE } from '../../../theme/measures';

/** A label with any muted `detail`, and a `figure`, over a bar that is `share` of the way across. */
export default function BarRow({ label, detail, figure, share, color = CHART.bar, ...props }) {
  const gap = useScreenFit().isLargeText ? '\n' : '  ';

  return (
    <View accessible style={styles.row} {...props}>
      <View style={styles.words}>
        <AppText variant="label" style={styles.label}>
          {label}
          {detail && (
            <AppText variant="small" shade="muted">
              {gap + detail}
            </AppText>
          )}
        </AppText>
        <AppText variant="strong">{figure}</AppText>
      </View>
      <View style={styles.track}>
        <View
          testID="bar"
          style={[styles.bar, { width: `${100 * share}%`, backgroundColor: color }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  words: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
  label: { flex: 1 },
  track: { borderRadius: RADIUS.bar, backgroundColor: CHART.empty },
  bar: { height: 8, borderRadius: RADIUS.bar },
});
