import { StyleSheet, View } from 'react-native';

import Bar from './Bar';
import AppText from '../../../components/ui/AppText';
import { SPACE } from '../../../theme/measures';

/** A label, with a muted `mark` if it has one, and its figure over a Bar. */
export default function BarRow({ label, mark, figure, detail, testID, ...bar }) {
  return (
    <View accessible testID={testID} style={styles.row}>
      <View style={styles.words}>
        <AppText variant="label">
          {label}
          {mark && <AppText variant="small" shade="muted">{` (${mark})`}</AppText>}
        </AppText>
        <AppText variant="label">
          {figure}
          {detail && <AppText variant="small" shade="muted">{` · ${detail}`}</AppText>}
        </AppText>
      </View>
      <Bar {...bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
