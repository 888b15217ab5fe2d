import { StyleSheet, View } from 'react-native';

import Panel from './Panel';
import AppText from '../../../components/ui/AppText';
import { countOf } from '../../../rules/wording';
import { CHART } from '../../../theme/colors';
import { RADIUS, SPACE } from '../../../theme/measures';

const CHART_HEIGHT = 88;
const ZERO_HEIGHT = 4;
const TICKS = [0, 6, 12, 18];

const hourText = (hour) => `${hour}:00 to ${hour}:59`;

const inWords = (hours) =>
  hours
    .flatMap((count, hour) => (count > 0 ? `${hourText(hour)}, ${countOf(count, 'session')}` : []))
    .join('. ');

export default function HoursPanel({ hours, total }) {
  const most = Math.max(...hours);

  return (
    <Panel
      title="Time of day"
      detail={`The hour when each session began. The tallest bar is ${most} of ${total}.`}
      isEmpty={total === 0}
      emptyText="Your own rhythm will show here"
    >
      <View
        accessible
        role="img"
        aria-label={`Sessions by hour. ${inWords(hours)}.`}
        style={styles.chart}
      >
        <View style={styles.bars}>
          {hours.map((count, hour) => (
            <View
              key={hour}
              testID="hour-bar"
              style={[
                styles.bar,
                count > 0 && {
                  height: Math.max(ZERO_HEIGHT, (CHART_HEIGHT * count) / most),
                  backgroundColor: CHART.bar,
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.ticks}>
          {TICKS.map((hour) => (
            <AppText key={hour} variant="caption" shade="muted" style={styles.tick}>
              {hour}
            </AppText>
          ))}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, height: ZERO_HEIGHT, borderRadius: RADIUS.bar, backgroundColor: CHART.empty },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1 },
});
