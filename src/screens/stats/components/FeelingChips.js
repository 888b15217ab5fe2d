import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import Squishy from '../../../components/ui/Squishy';
import { EMOTION_BY_ID } from '../../../data/emotions';
import { DAY, WHITE } from '../../../theme/colors';
import { RADIUS, SPACE, TARGET } from '../../../theme/measures';

/** "All", which is null, and some feelings. Slimmer than a Chip, so that all nine fit in two rows. */
export default function FeelingChips({ emotionIds, chosenId, onChoose }) {
  return (
    <View role="radiogroup" aria-label="Feeling" style={styles.chips}>
      {[null, ...emotionIds].map((id) => (
        <Squishy
          key={id ?? 'all'}
          testID={`helps-${id ?? 'all'}`}
          role="radio"
          aria-checked={id === chosenId}
          style={styles.target}
          surfaceStyle={[styles.pill, id === chosenId && styles.chosen]}
          onPress={() => onChoose(id)}
        >
          <AppText variant="tag" centered style={id === chosenId && styles.chosenLabel}>
            {EMOTION_BY_ID[id]?.label ?? 'All'}
          </AppText>
        </Squishy>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Each target has room of its own above and below its pill.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -SPACE.sm },
  target: {
    minWidth: TARGET,
    minHeight: TARGET,
    paddingVertical: SPACE.xs,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: DAY.line,
  },
  chosen: { backgroundColor: DAY.text, borderColor: DAY.text },
  chosenLabel: { color: WHITE },
});
