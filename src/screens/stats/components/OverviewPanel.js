import { StyleSheet } from 'react-native';

import Note from './Note';
import OverviewTitle from './OverviewTitle';
import WeeksChart from './WeeksChart';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import { careText, trendText } from '../../../rules/stats/wording/overview';
import { SPACE } from '../../../theme/measures';

export default function OverviewPanel({ stats }) {
  const { verdict, reason } = trendText(stats);

  return (
    <Card style={styles.card}>
      <OverviewTitle stats={stats} />
      <AppText testID="trend" variant="small">
        <AppText variant="label">{verdict}:</AppText> {reason}
      </AppText>
      <Note testID="care">{careText(stats)}</Note>
      {stats.timeline && <WeeksChart stats={stats} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, paddingVertical: SPACE.md },
});
