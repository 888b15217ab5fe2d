import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Ellipse, Path } from 'react-native-svg';

import BlobLayer from './BlobLayer';
import useLoop from './useLoop';
import { BLOB_BODY, BLOB_BOX, BLOB_CHEEKS, BLOB_SHINE } from '../../data/drawings/body';
import { FACES } from '../../data/drawings/faces';
import { BLUSH, INK, POFU, WHITE } from '../../theme/colors';
import { wave } from '../../theme/motion';

const WOBBLE_MS = 5200;

/**
 * Pofu. `pose` is an animated style for its body. `children` are layers that move with it, in place
 * of the `face`, and `around` are layers in front of it that stay still.
 */
export default function Blob({ size, color = POFU, face = FACES.smile, pose, around, children }) {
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
    <View
      aria-hidden
      style={[styles.blob, { width: size, height: (size * BLOB_BOX.height) / BLOB_BOX.width }]}
    >
      <BlobLayer>
        <Ellipse cx={100} cy={170} rx={76} ry={9} fill={INK} opacity={0.12} />
      </BlobLayer>
      <Animated.View style={[styles.body, pose]}>
        <Animated.View style={[styles.body, wobble]}>
          <BlobLayer>
            <Path d={BLOB_BODY} fill={color} />
            <Ellipse {...BLOB_SHINE} fill={WHITE} opacity={0.55} />
            {BLOB_CHEEKS.map((cheek) => (
              <Ellipse key={cheek.cx} {...cheek} fill={BLUSH} opacity={0.55} />
            ))}
          </BlobLayer>
          {children ?? <BlobLayer drawing={face} />}
        </Animated.View>
      </Animated.View>
      {around}
    </View>
  );
}

const styles = StyleSheet.create({
  blob: { pointerEvents: 'none' },
  body: { flex: 1, transformOrigin: '50% 93%' },
});
