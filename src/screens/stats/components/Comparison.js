import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import useScreenFit from '../../../hooks/useScreenFit';
import { rangeText } from '../../../rules/time/wording';
import { averageChangeText, averageText, countChangeText, countOf } from '../../../rules/wording';
import { DAY } from '../../../theme/colors';
import { RADIUS, SPACE } from '../../../theme/measures';

/** Two periods side by side, over their difference. */
export default function Comparison({ now, earlier }) {
  const { isLargeText } = useScreenFit();

  return (
    <View style={styles.comparison}>
      <View style={[styles.periods, !isLargeText && styles.row]}>
        {[now, earlier].map(({ name, label, range, sessions, averageRelief }) => (
          <View key={name} accessible testID={`period-${name}`} style={!isLargeText && styles.half}>
            <AppText variant="label">{label}</AppText>
            <AppText variant="caption" shade="muted" style={styles.dates}>
              {rangeText(range)}
            </AppText>
            <AppText variant="strong">{countOf(sessions, 'session')}</AppText>
            <AppText variant="small">relief {averageText(averageRelief)}</AppText>
          </View>
        ))}
      </View>
      <AppText testID={`change-${now.name}`} variant="caption" shade="muted">
        Difference: sessions {countChangeText(now.sessions, earlier.sessions)}, relief{' '}
        {averageChangeText(now.averageRelief, earlier.averageRelief)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: {
    padding: SPACE.md,
    gap: SPACE.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: DAY.ground[0],
  },
  periods: { gap: SPACE.sm },
  row: { flexDirection: 'row' },
  half: { flex: 1 },
  dates: { marginBottom: 'auto', paddingBottom: SPACE.xs },
});
