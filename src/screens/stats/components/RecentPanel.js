import { StyleSheet } from 'react-native';

import Panel from './Panel';
import Period from './Period';
import AppText from '../../../components/ui/AppText';
import { monthChangeText, weekChangeText } from '../../../rules/stats/wording';
import { monthName, rangeText } from '../../../rules/time/wording';
import { CHART } from '../../../theme/colors';
import { SPACE } from '../../../theme/measures';

export default function RecentPanel({ stats }) {
  const { windows } = stats;
  const period = (name, label, dates) => (
    <Period testID={`period-${name}`} label={label} dates={dates} period={stats[name]} />
  );

  return (
    <Panel
      title="Recent change"
      isEmpty={stats.totalSessions === 0}
      emptyText="Your weeks and months will sit side by side here"
    >
      <AppText testID="change-week">{weekChangeText(stats)}</AppText>
      {period('last7Days', 'Last 7 days', rangeText(windows.last7Days))}
      {period('previous7Days', 'The 7 before', rangeText(windows.previous7Days))}
      <AppText testID="change-month" style={styles.divided}>
        {monthChangeText(stats)}
      </AppText>
      {period(
        'thisMonth',
        `${monthName(windows.thisMonth.from)} so far`,
        rangeText(windows.thisMonth),
      )}
      {period('lastMonth', `All of ${monthName(windows.lastMonth.from)}`)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  divided: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: CHART.empty },
});
