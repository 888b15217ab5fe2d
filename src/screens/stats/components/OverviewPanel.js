import { StyleSheet } from 'react-native';

import BeforeAndAfter from './BeforeAndAfter';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Heading from '../../../components/ui/Heading';
import { overviewText } from '../../../rules/stats/wording';
import { SPACE } from '../../../theme/measures';

export default function OverviewPanel({ stats }) {
  return (
    <Card style={styles.card}>
      <Heading level={2}>
        {stats.totalSessions > 0 ? overviewText(stats) : 'Your before and after will show here'}
      </Heading>
      <BeforeAndAfter averages={stats} idPrefix="stat" />
      <AppText variant="small" shade="muted">
        Relief is how far a feeling drops in a session.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
});
