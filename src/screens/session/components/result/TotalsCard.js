import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/ui/AppText';
import Card from '../../../../components/ui/Card';
import useScreenFit from '../../../../hooks/useScreenFit';
import { NO_VALUE, nounFor } from '../../../../rules/wording';
import { SPACE } from '../../../../theme/measures';

/** With no props, it shows dashes. */
export default function TotalsCard({ totalSessions, totalDays, clearedWorries }) {
  const { isLargeText } = useScreenFit();
  const totals = [
    ['sessions', totalSessions, nounFor(totalSessions, 'session')],
    ['days', totalDays, nounFor(totalDays, 'day')],
    ['cleared', clearedWorries, `${nounFor(clearedWorries, 'worry', 'worries')} cleared`],
  ];

  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      {totals.map(([id, count, label]) => (
        <View key={id} accessible style={styles.total}>
          <AppText testID={`total-${id}`} variant="title">
            {count ?? NO_VALUE}
          </AppText>
          <AppText variant="caption" shade="muted" centered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.sm },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  total: { alignItems: 'center' },
});
