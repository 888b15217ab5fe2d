import { ScrollView, StyleSheet } from 'react-native';

import AppText from '../../../components/ui/AppText';
import Squishy from '../../../components/ui/Squishy';
import { EMOTION_BY_ID } from '../../../data/emotions';
import { DAY, WHITE } from '../../../theme/colors';
import { RADIUS, SPACE, TARGET } from '../../../theme/measures';

/** One row of "All", which is null, and the feelings that have records, most frequent first. */
export default function FeelingChips({ emotions, chosenId, onChoose }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Feeling"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[null, ...emotions.map(({ emotionId }) => emotionId)].map((id) => (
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It runs to the card's edges, and each target has room of its own above and below its pill.
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -6 },
  chips: { gap: 6, paddingHorizontal: SPACE.lg },
  target: {
    minWidth: TARGET,
    minHeight: TARGET,
    paddingVertical: SPACE.xs,
    justifyContent: 'center',
  },
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: DAY.line,
  },
  chosen: { backgroundColor: DAY.text, borderColor: DAY.text },
  chosenLabel: { color: WHITE },
});
