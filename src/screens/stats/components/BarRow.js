import { StyleSheet, View } from 'react-native';

import Bar from './Bar';
import AppText from '../../../components/ui/AppText';
import useScreenFit from '../../../hooks/useScreenFit';
import { SPACE } from '../../../theme/measures';

const BAR_LABEL_WIDTH = 66;

/** A label, with a muted `mark` if it has one, and a figure, over a Bar with any `barLabel`. */
export default function BarRow({ label, mark, figure, barLabel, testID, ...bar }) {
  const minWidth = BAR_LABEL_WIDTH * useScreenFit().textScale;

  return (
    <View accessible testID={testID} style={!barLabel && styles.spaced}>
      <View style={styles.words}>
        <AppText variant="label">
          {label}
          {mark && <AppText variant="small" shade="muted">{` (${mark})`}</AppText>}
        </AppText>
        <AppText variant="small">{figure}</AppText>
      </View>
      <View style={styles.bar}>
        <Bar {...bar} />
        {barLabel && (
          <AppText variant="caption" shade="muted" style={[styles.barLabel, { minWidth }]}>
            {barLabel}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: SPACE.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  bar: { flexDirection: 'row', alignItems: 'center' },
  barLabel: { textAlign: 'right' },
});
