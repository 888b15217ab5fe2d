import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import Sheet from './Sheet';
import useLoop from './useLoop';
import { BLOB_BOX, bodyIn, withCheeks } from '../../data/drawings/body';
import { FACES } from '../../data/drawings/faces';
import { INK, POFU } from '../../theme/colors';
import { RADIUS } from '../../theme/measures';
import { wave } from '../../theme/motion';

const WOBBLE_MS = 5200;

/** The height of a blob of this width. */
const heightOf = (size) => (size * BLOB_BOX.height) / BLOB_BOX.width;

/**
 * Pofu. `pose` is an animated style for its body. `children` are layers that move with it, in place
 * of the `face`, and `around` are layers in front of it that stay still.
 */
export default function Blob({
  size,
  color = POFU,
  face = FACES.smile,
  pose,
  around,
  hasShadow = true,
  children,
}) {
  const ownFace = children ? null : face;
  const drawing = useMemo(
    () => [...bodyIn(color), ...(ownFace ? withCheeks(ownFace) : [])],
    [color, ownFace],
  );
  const turns = useLoop(WOBBLE_MS);
  const wobble = useAnimatedStyle(() => {
    const swell = 0.022 * wave(2 * turns.get());
    return {
      transform: [
        { rotate: `${1.2 * wave(turns.get())}deg` },
        { scaleX: 1 + swell },
        { scaleY: 1 - swell },
      ],
    };
  });

  return (
    <View aria-hidden style={[styles.blob, { width: size, height: heightOf(size) }]}>
      {hasShadow && <View style={styles.shadow} />}
      <Animated.View style={[styles.body, pose]}>
        <Animated.View style={[styles.body, wobble]}>
          <Sheet box={BLOB_BOX} drawing={drawing} />
          {children}
        </Animated.View>
      </Animated.View>
      {around}
    </View>
  );
}

const styles = StyleSheet.create({
  blob: { pointerEvents: 'none' },
  // A flattened circle, which needs no sheet.
  shadow: {
    position: 'absolute',
    left: '12%',
    top: '52%',
    width: '76%',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: INK,
    opacity: 0.12,
    transform: [{ scaleY: 0.12 }],
  },
  body: { flex: 1, transformOrigin: '50% 93%' },
});
