import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import { useStats } from '../../../hooks/useHistory';
import useRoom from '../../../hooks/useRoom';
import { NO_VALUE, nounFor } from '../../../rules/wording';
import { SPACE } from '../../../theme/measures';

/** The totals with this session in them, so none shows until it is saved. */
export default function Totals({ isSaved }) {
  const { isLargeText } = useRoom();
  const { totalSessions, totalDays, clearedWorries } = useStats();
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
            {isSaved ? count : NO_VALUE}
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
