import { StyleSheet, View } from 'react-native';

import Note from './Note';
import AppText from '../../../components/ui/AppText';
import Arrow from '../../../components/ui/Arrow';
import { changeText, levelText } from '../../../rules/wording';
import { CHART, DAY } from '../../../theme/colors';
import { SPACE } from '../../../theme/measures';

/** The average before and after of some sessions, in the colours of the chart's two lines. */
export default function RunFigure({ label, period: { averageBefore, averageAfter }, ids }) {
  const level = (line, average) => (
    <AppText testID={ids[line]} variant="heading" style={{ color: CHART[line] }}>
      {levelText(average)}
    </AppText>
  );

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${changeText(averageBefore, averageAfter)}`}
      style={styles.run}
    >
      <View style={styles.levels}>
        {level('before', averageBefore)}
        <Arrow color={DAY.muted} />
        {level('after', averageAfter)}
      </View>
      <Note>{label}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  run: { alignItems: 'center', maxWidth: '100%' },
  levels: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
