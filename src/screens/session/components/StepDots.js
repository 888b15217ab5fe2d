import { StyleSheet, View } from 'react-native';

import { STEP } from '../../../data/steps';
import useTone from '../../../hooks/useTone';
import { RADIUS, SPACE } from '../../../theme/measures';

const STEPS = Object.values(STEP);

export default function StepDots({ step }) {
  const tone = useTone();
  const current = STEPS.indexOf(step);

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${current + 1} of ${STEPS.length}`}
      style={styles.dots}
    >
      {STEPS.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === current && styles.current,
            { backgroundColor: index <= current ? tone.mark : tone.line },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACE.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.bar },
  current: { width: 24 },
});
