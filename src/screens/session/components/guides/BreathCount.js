import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DAY } from '../../../../theme/colors';
import { RADIUS, SPACE } from '../../../../theme/measures';

const BEAT_MS = 1000;
const DOT = 10;

/** A dot for each second of a breath that lasts `ms`, filling in from when it is mounted. */
export default function BreathCount({ ms, isRunning }) {
  const [beat, setBeat] = useState(1);

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setBeat((last) => last + 1), BEAT_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return (
    <View style={styles.dots}>
      {Array.from({ length: ms / BEAT_MS }, (_, index) => (
        <View
          key={index}
          testID={index < beat ? 'beat' : undefined}
          style={[styles.dot, { backgroundColor: index < beat ? DAY.mark : DAY.line }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: DOT, flexDirection: 'row', gap: SPACE.sm },
  dot: { width: DOT, borderRadius: RADIUS.pill },
});
