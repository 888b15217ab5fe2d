import { StyleSheet, View } from 'react-native';

import Bar from './Bar';
import AppText from '../../../components/ui/AppText';
import { MAX_LEVEL } from '../../../data/limits';
import useTextScale from '../../../hooks/useTextScale';
import { levelText } from '../../../rules/wording';
import { CHART } from '../../../theme/colors';
import { SPACE } from '../../../theme/measures';

/** A pair of bars, out of 100. With `idPrefix`, each number has a test id. */
export default function BeforeAndAfter({ averages: { averageBefore, averageAfter }, idPrefix }) {
  const scale = useTextScale();

  return (
    <View>
      {Object.entries({ before: averageBefore, after: averageAfter }).map(([name, average]) => (
        <View key={name} accessible style={styles.row}>
          <AppText variant="caption" shade="muted" style={{ minWidth: 40 * scale }}>
            {name}
          </AppText>
          <Bar
            value={Math.round(average)}
            outOf={MAX_LEVEL}
            color={CHART[name]}
            style={styles.bar}
          />
          <AppText variant="label" style={[styles.figure, { minWidth: 40 * scale }]}>
            <AppText testID={idPrefix && `${idPrefix}-${name}`} variant="label">
              {levelText(average)}
            </AppText>
            {average !== null && '%'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  bar: { flex: 1 },
  figure: { textAlign: 'right' },
});
