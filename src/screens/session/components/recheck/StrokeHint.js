import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import BlobLayer from '../../../../components/blob/BlobLayer';
import IconDisc from '../../../../components/ui/IconDisc';
import { line } from '../../../../data/drawings/parts';
import useReduceMotion from '../../../../stores/reduceMotion';
import { WHITE } from '../../../../theme/colors';
import { replay, wave } from '../../../../theme/motion';
import Disc from '../Disc';

const HINT_MS = 2000;
const TRAIL_BOX = { x: 40, y: 30, width: 120, height: 44 };
const TRAIL = [line('M54 62Q100 30 146 62M57 51L54 62L66 63M143 51L146 62L134 63', WHITE, 4)];

/**
 * A hand that strokes Pofu's head and back, and then calls `onEnd`. Under reduce motion it is
 * still.
 */
export default function StrokeHint({ size, onEnd }) {
  const reduceMotion = useReduceMotion();
  const hand = 16 + 0.12 * size;
  const progress = useSharedValue(0);

  useEffect(() => {
    replay(progress, HINT_MS);
    const timer = setTimeout(onEnd, HINT_MS);
    return () => clearTimeout(timer);
  }, [progress, onEnd]);

  const sweep = useAnimatedStyle(() => {
    const across = reduceMotion ? 0 : wave(1.5 * progress.get() - 0.25);
    return {
      transform: [
        { translateX: 0.23 * size * across },
        { translateY: -size * (0.22 - 0.08 * across ** 2) },
      ],
    };
  });

  return (
    <View testID="stroke-hint" style={[StyleSheet.absoluteFill, styles.middle]}>
      <BlobLayer box={TRAIL_BOX} drawing={TRAIL} />
      <Disc testID="hand" size={hand} style={sweep}>
        <IconDisc icon="pointer" color={WHITE} size={hand} />
      </Disc>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
