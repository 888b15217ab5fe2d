import { useEffect, useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import Shockwave from './Shockwave';
import Sheet from '../../../../components/blob/Sheet';
import { RING_BOX, fieldOf } from '../../../../data/drawings/particles';
import useReduceMotion from '../../../../stores/reduceMotion';
import { easeOut, replay, wave } from '../../../../theme/motion';
import Disc from '../Disc';

// Each layer is a small sheet, scaled up to a square as wide as the screen, to spare Android's memory.
const SHEET = 200;
const LAYERS = [-1, 0, 1];

/** Comes at once, stays, and fades over the last part. */
function presence(progress) {
  'worklet';
  return Math.min(1, 16 * progress, 2.5 * (1 - progress));
}

function Layer({ place, progress, drawing, manner }) {
  const { x = 0, y = 0, turn = 0, spread = 0, shake = 0 } = manner;
  const { width, height } = useWindowDimensions();
  const reduceMotion = useReduceMotion();
  const side = place === 0 ? -1 : 1;
  const span = Math.max(width, height / LAYERS.length);

  const motion = useAnimatedStyle(() => {
    const travel = reduceMotion ? 0.5 : progress.get();
    const fromMiddle = travel - 0.5;
    return {
      opacity: 0.75 * presence(progress.get()),
      transform: [
        { scale: 1.15 - spread * (1 - easeOut(travel)) },
        { translateX: span * side * (x * fromMiddle + shake * wave(9 * fromMiddle)) },
        { translateY: (place * height) / LAYERS.length + span * y * fromMiddle },
        { rotate: `${side * turn * fromMiddle}deg` },
        { scale: span / SHEET },
      ],
    };
  });

  return (
    <Disc testID="burst-layer" size={SHEET} style={motion}>
      <Sheet box={RING_BOX} drawing={drawing} />
    </Disc>
  );
}

/** The feeling's colour and particles, over the whole screen. Under reduce motion they only fade. */
export default function BurstScene({ color, venting: { isBlow, shape, ink, burstMs, manner } }) {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const drawing = useMemo(() => fieldOf(shape, ink), [shape, ink]);
  const wash = useAnimatedStyle(() => ({ opacity: 0.5 * presence(progress.get()) }));
  useEffect(() => replay(progress, burstMs), [progress, burstMs]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <Animated.View
        testID="burst"
        style={[StyleSheet.absoluteFill, { backgroundColor: color }, wash]}
      />
      {isBlow && <Shockwave progress={progress} size={height} color={color} width={16} />}
      {LAYERS.map((place) => (
        <Layer key={place} {...{ place, progress, drawing, manner }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
