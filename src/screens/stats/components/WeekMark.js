import { StyleSheet, View } from 'react-native';

import LevelDot, { DOT_SIZE } from './LevelDot';
import AppText from '../../../components/ui/AppText';
import { MAX_LEVEL } from '../../../data/limits';
import { levelText } from '../../../rules/wording';
import { CHART } from '../../../theme/colors';

const FIGURE_HEIGHT = 16;
const FIGURE_GAP = 10;

/** One week's before and after, joined by a stem, in a column that is `height` for 100%. */
export default function WeekMark({ week, height, showsFigures }) {
  if (week.sessions === 0) return <View style={styles.column} />;

  const levels = { before: week.averageBefore, after: week.averageAfter };
  const yOf = (name) => (height * Math.round(levels[name])) / MAX_LEVEL;
  const rise = yOf('after') - yOf('before');
  // The stem stops at the ring.
  const length = Math.max(0, Math.abs(rise) - DOT_SIZE.after / 2);
  const names = Object.keys(levels);

  return (
    <View testID="week" style={styles.column}>
      <View
        style={[styles.stem, { height: length, bottom: yOf('before') - (rise < 0 ? length : 0) }]}
      />
      {names.map((name) => (
        <LevelDot
          key={name}
          name={name}
          style={[styles.placed, { bottom: yOf(name) - DOT_SIZE[name] / 2 }]}
        />
      ))}
      {showsFigures &&
        names.map((name) => (
          <AppText
            key={name}
            variant="tag"
            style={[styles.placed, styles[name], { bottom: yOf(name) - FIGURE_HEIGHT / 2 }]}
          >
            {levelText(levels[name])}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'center' },
  stem: { position: 'absolute', width: 2, backgroundColor: CHART.stem },
  placed: { position: 'absolute' },
  before: { right: '50%', paddingRight: FIGURE_GAP },
  after: { left: '50%', paddingLeft: FIGURE_GAP },
});
