import { StyleSheet, View } from 'react-native';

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
  const isEmpty = !hours.some(Boolean);

  // The grey foot is under every bar, so a bar's own height is its count and nothing more.
  const barOf = (count, hour) => ({
    height: count > 0 ? Math.max(1, (CHART_HEIGHT * count) / scale) : 0,
    backgroundColor: peaks.includes(hour) ? CHART.peak : CHART.bar,
  });

  return (
    <Panel
      title="Time of day"
      detail={!isEmpty && busiestText(hours, is24Hour)}
      isEmpty={isEmpty}
      emptyText="Your own rhythm will show here"
    >
      <View accessible role="img" aria-label={hoursInWords(hours, is24Hour)} style={styles.chart}>
        <View style={styles.bars}>
          {hours.map((count, hour) => (
            <View key={hour} style={styles.foot}>
              <View testID="hour-bar" style={[styles.bar, barOf(count, hour)]} />
            </View>
          ))}
        </View>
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
  chart: { gap: SPACE.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  foot: { flex: 1, borderBottomWidth: 3, borderBottomColor: CHART.empty },
  bar: { borderTopLeftRadius: RADIUS.bar, borderTopRightRadius: RADIUS.bar },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1 },
});
