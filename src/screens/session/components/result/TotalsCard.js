import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/ui/AppText';
import Card from '../../../../components/ui/Card';
import useScreenFit from '../../../../hooks/useScreenFit';
import useStats from '../../../../hooks/useStats';
import { clearedText } from '../../../../rules/session/wording';
import { nounFor, numberText } from '../../../../rules/wording';
import { SPACE } from '../../../../theme/measures';

/** The totals have this session in them, so they are dashes until it is saved. */
export default function TotalsCard({ isSaved, relief }) {
  const { isLargeText } = useScreenFit();
  const { stats } = useStats();
  const { totalSessions, totalDays, clearedWorries, totalRelief } = isSaved ? stats : {};
  const cleared = clearedText(totalRelief ?? 0, isSaved ? relief : 0);
  const totals = [
    ['sessions', totalSessions, nounFor(totalSessions, 'session')],
    ['days', totalDays, nounFor(totalDays, 'day')],
    ['cleared', clearedWorries, `${nounFor(clearedWorries, 'worry', 'worries')} cleared`],
  ];

  return (
    <Card style={styles.card}>
      <AppText variant="tag" shade="muted" centered>
        Your totals so far
      </AppText>
      <View style={!isLargeText && styles.row}>
        {totals.map(([id, count, label]) => (
          <View key={id} accessible style={styles.total}>
            <AppText testID={`total-${id}`} variant="title">
              {numberText(count)}
            </AppText>
            <AppText variant="caption" shade="muted" centered>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <AppText
        testID="cleared"
        variant={cleared.isNews ? 'small' : 'caption'}
        shade={cleared.isNews ? 'accent' : 'muted'}
        centered
      >
        {cleared.text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, paddingHorizontal: SPACE.md, gap: SPACE.xs },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  total: { alignItems: 'center' },
});
