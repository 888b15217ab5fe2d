import { StyleSheet, Text, View } from 'react-native';

import AppText from '../../../../components/ui/AppText';
import Card from '../../../../components/ui/Card';
import useScreenFit from '../../../../hooks/useScreenFit';
import useStats from '../../../../hooks/useStats';
import { RELIEF_PER_WORRY } from '../../../../rules/stats/totals';
import { nounFor, numberText } from '../../../../rules/wording';
import { useSaveAttempt } from '../../../../stores/sessionFlow';
import { SPACE } from '../../../../theme/measures';

/**
 * A card or, with `isQuiet`, one muted line. The totals have this session in them, so they are
 * dashes until it is saved.
 */
export default function Totals({ isQuiet }) {
  const isSaved = useSaveAttempt((attempt) => attempt.isSaved);
  const { isLargeText } = useScreenFit();
  const { stats } = useStats();
  const { totalSessions, totalDays, clearedWorries } = isSaved ? stats : {};
  const totals = [
    ['sessions', totalSessions, nounFor(totalSessions, 'session')],
    ['days', totalDays, nounFor(totalDays, 'day')],
    ['cleared', clearedWorries, `${nounFor(clearedWorries, 'worry', 'worries')} cleared`],
  ];

  if (isQuiet)
    return (
      <AppText variant="caption" shade="muted" centered style={styles.quiet}>
        {totals.map(([id, count, label], index) => (
          <Text key={id}>
            {index === 0 ? 'So far: ' : ' · '}
            <Text testID={`total-${id}`}>{numberText(count)}</Text> {label}
          </Text>
        ))}
      </AppText>
    );

  return (
    <Card style={styles.card}>
      <View style={!isLargeText && styles.row}>
        {totals.map(([id, count, label]) => (
          <View key={id} accessible style={styles.total}>
            <AppText testID={`total-${id}`} variant="heading">
              {numberText(count)}
            </AppText>
            <AppText variant="caption" centered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" shade="muted" centered>
        So far. Every {RELIEF_PER_WORRY} points count as one worry.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  quiet: { marginTop: -SPACE.xs },
  card: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md, gap: SPACE.xs / 2 },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  total: { alignItems: 'center' },
});
