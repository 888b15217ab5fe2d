import { StyleSheet, View } from 'react-native';

import Note from './Note';
import Panel from './Panel';
import AppText from '../../../components/ui/AppText';
import useScreenFit from '../../../hooks/useScreenFit';
import {
  busiestText,
  hoursInWords,
  hoursScale,
  peakHours,
} from '../../../rules/stats/wording/hours';
import { hourText } from '../../../rules/time/wording';
import { CHART } from '../../../theme/colors';
import { RADIUS, SPACE } from '../../../theme/measures';

const CHART_HEIGHT = 88;

export default function HoursPanel({ hours, is24Hour }) {
  const ticks = useScreenFit().isLargeText ? [0, 12] : [0, 6, 12, 18];
  const peaks = peakHours(hours);
  const scale = hoursScale(hours);

  const barOf = (count, hour) => ({
    height: count > 0 ? Math.max(1, (CHART_HEIGHT * count) / scale) : 0,
    backgroundColor: peaks.includes(hour) ? CHART.peak : CHART.bar,
  });

  return (
    <Panel
      title="Time of day"
      aside={<Note>{busiestText(hours, is24Hour)}</Note>}
      emptyText={!hours.some(Boolean) && 'Your own rhythm will show here'}
    >
      <View accessible role="img" aria-label={hoursInWords(hours, is24Hour)}>
        <View style={styles.bars}>
          {hours.map((count, hour) => (
            <View key={hour} testID="hour-bar" style={[styles.bar, barOf(count, hour)]} />
          ))}
        </View>
        <View style={styles.foot} />
        <View style={styles.ticks}>
          {ticks.map((hour) => (
            <AppText key={hour} variant="caption" shade="muted" style={styles.tick}>
              {hourText(hour, is24Hour)}
            </AppText>
          ))}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  foot: { height: 2, marginBottom: SPACE.xs, backgroundColor: CHART.empty },
  bar: { flex: 1, borderTopLeftRadius: RADIUS.bar, borderTopRightRadius: RADIUS.bar },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1 },
});
