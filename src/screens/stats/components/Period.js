import { View } from 'react-native';

import BeforeAndAfter from './BeforeAndAfter';
import AppText from '../../../components/ui/AppText';
import { averageText, countOf } from '../../../rules/wording';

/** @param {{ period: import('../../../rules/stats').Period }} props */
export default function Period({ testID, label, dates, period }) {
  return (
    <View testID={testID}>
      <AppText variant="label">
        {label}
        {dates && <AppText variant="small" shade="muted">{` · ${dates}`}</AppText>}
      </AppText>
      <AppText variant="caption" shade="muted">
        {countOf(period.sessions, 'session')} · average relief {averageText(period.averageRelief)}
      </AppText>
      <BeforeAndAfter averages={period} />
    </View>
  );
}
