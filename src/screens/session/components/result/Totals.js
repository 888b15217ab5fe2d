import { Text } from 'react-native';

import AppText from '../../../../components/ui/AppText';
import useSavedData from '../../../../hooks/useSavedData';
import { totals } from '../../../../rules/stats/totals';
import { runningTotals } from '../../../../rules/stats/wording/totals';
import { tallyOf } from '../../../../stores/derived';
import { useSaveAttempt } from '../../../../stores/sessionFlow';

/** One quiet line. The totals have this session in them, so they are dashes until it is saved. */
export default function Totals() {
  const isSaved = useSaveAttempt((attempt) => attempt.isSaved);
  const sessions = useSavedData((saved) => isSaved && saved.sessions);

  return (
    <AppText testID="totals" variant="small" shade="muted" centered>
      {runningTotals(sessions ? totals(tallyOf(sessions)) : {}).map(
        ({ id, value, label }, index) => (
          <Text key={id}>
            {index > 0 && ' · '}
            <Text testID={`total-${id}`}>{value}</Text> {label}
          </Text>
        ),
      )}
    </AppText>
  );
}
