import { StyleSheet, View } from 'react-native';

import LevelDot from './LevelDot';
import WeekMark from './WeekMark';
import AppText from '../../../components/ui/AppText';
import useScreenFit from '../../../hooks/useScreenFit';
import { chartEnds, weeksInWords } from '../../../rules/stats/wording/overview';
import { CHART } from '../../../theme/colors';
import { SPACE } from '../../../theme/measures';

const HEIGHT = 72;
const LINE_HEIGHT = 16;
const GRID = [100, 50, 0];
const WEEKS_WITH_FIGURES = 4;

const caption = (text, style) => (
  <AppText key={text} variant="caption" shade="muted" style={style}>
    {text}
  </AppText>
);

export default function WeeksChart({ stats }) {
  const { weeks } = stats;
  const scale = useScreenFit().textScale;
  const { isNarrow } = useScreenFit();
  const height = HEIGHT * scale;
  const [start, end] = chartEnds(stats);

  return (
    <View accessible testID="weeks" role="img" aria-label={weeksInWords(stats)}>
      <View style={styles.chart}>
        <View style={[styles.axis, { height: height + LINE_HEIGHT * scale }]}>
          {GRID.map((level) => caption(`${level}%`))}
        </View>
        <View style={[styles.plot, { height }]}>
          <View style={styles.grid}>
            {GRID.map((level) => (
              <View key={level} style={styles.line} />
            ))}
          </View>
          {weeks.map((week, index) => (
            <WeekMark
              key={index}
              week={week}
              height={height}
              showsFigures={weeks.length <= (isNarrow ? 1 : WEEKS_WITH_FIGURES)}
            />
          ))}
        </View>
      </View>
      <View style={[styles.foot, !end && styles.centered]}>
        {caption(start)}
        {!isNarrow && <Legend />}
        {end && caption(end)}
      </View>
      {isNarrow && <Legend />}
    </View>
  );
}

function Legend() {
  return (
    <View style={styles.legend}>
      {caption('each week:')}
      {['before', 'after'].map((name) => (
        <View key={name} style={styles.key}>
          <LevelDot name={name} />
          {caption(name)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginTop: SPACE.xs },
  axis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, flexDirection: 'row' },
  grid: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  line: { height: 1, backgroundColor: CHART.empty },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
  centered: { justifyContent: 'center', columnGap: SPACE.lg },
  legend: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
