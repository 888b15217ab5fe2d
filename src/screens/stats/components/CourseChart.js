import { StyleSheet, View } from 'react-native';

import Note from './Note';
import Sheet from '../../../components/blob/Sheet';
import AppText from '../../../components/ui/AppText';
import { line, oval, solid } from '../../../data/drawings/parts';
import useScreenFit from '../../../hooks/useScreenFit';
import { layOutChart } from '../../../rules/stats/chart';
import { chartDates, courseInWords } from '../../../rules/stats/wording/trend';
import { CHART, WHITE } from '../../../theme/colors';
import { SPACE } from '../../../theme/measures';

const GRID = [100, 50, 0];
const PLOT_HEIGHT = 140;
// The screen's padding and the card's, on both sides.
const MARGINS = 2 * (SPACE.xl + SPACE.lg);
// These three grow with the text: one line of it, the widest figure, and the longer name.
const [LINE_HEIGHT, AXIS_WIDTH, NAME_WIDTH] = [16, 23, 40];

const through = (points) => `M${points.join('L')}`;
const dots = (points, radius) => points.map(([x, y]) => oval(x, y, radius)).join('');

/** "before" has dots and "after" has rings that fit around them, so neither hides the other. */
const drawingOf = ({ points: { before, after }, yOf }, { left, right }) => [
  line(GRID.map((level) => `M${left} ${yOf(level)}H${right}`).join(''), CHART.empty, 1),
  solid(`${through([...before, ...[...after].reverse()])}z`, CHART.band),
  line(through(after), CHART.after, 2),
  { ...line(dots(after, 4), CHART.after, 2), fill: WHITE },
  line(through(before), CHART.before, 2),
  solid(dots(before, 3), CHART.before),
];

export default function CourseChart({ stats }) {
  const { width: screenWidth, textScale, isLargeText } = useScreenFit();
  const [width, lineHeight] = [screenWidth - MARGINS, LINE_HEIGHT * textScale];
  const [axisWidth, height] = [AXIS_WIDTH * textScale, PLOT_HEIGHT + lineHeight];
  const room = {
    left: axisWidth + SPACE.sm,
    right: width - NAME_WIDTH * textScale - SPACE.sm,
    height,
    lineHeight,
  };
  const chart = layOutChart(stats.course, room);
  const dates = chartDates(stats);
  const isSingle = dates.length === 1;
  // Two dates in large text need the card's whole width.
  const underPlot = { marginLeft: axisWidth, marginRight: width - room.right - SPACE.sm };

  return (
    <View accessible testID="course" role="img" aria-label={courseInWords(stats)}>
      <View style={{ width, height }}>
        <Sheet box={{ x: 0, y: 0, width, height }} drawing={drawingOf(chart, room)} />
        {GRID.map((level) => (
          <Note
            key={level}
            variant="caption"
            style={[styles.level, { width: axisWidth, top: chart.yOf(level) - lineHeight / 2 }]}
          >
            {String(level)}
          </Note>
        ))}
        {Object.entries(chart.names).map(([name, top]) => (
          <AppText
            key={name}
            variant="tag"
            style={[styles.name, { top, left: chart.endX + SPACE.sm, color: CHART[name] }]}
          >
            {name}
          </AppText>
        ))}
      </View>
      <View
        style={[styles.dates, isSingle && styles.single, (isSingle || !isLargeText) && underPlot]}
      >
        {dates.map((date) => (
          <Note key={date} variant="caption">
            {date}
          </Note>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  level: { position: 'absolute', textAlign: 'right' },
  name: { position: 'absolute' },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  single: { justifyContent: 'center' },
});
