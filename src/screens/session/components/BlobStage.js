import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useScreenFit from '../../../hooks/useScreenFit';

const MOST_OF_WIDTH = 0.72;
// Pofu gives way before anything else does. With large text the screen scrolls anyway.
const SMALLEST = 52;
const SMALLEST_WHEN_SCROLLING = 96;

/**
 * Takes the screen's spare room, and calls `children` with the width of the largest blob that fits
 * there, once that is known. `scale` is the height that the scene needs, in blob widths. With
 * `isSnug` it takes no more height than the largest blob needs, and with `canVanish` it needs none.
 */
export default function BlobStage({ largest, smallest, scale = 1, isSnug, canVanish, children }) {
  const [size, setSize] = useState(null);
  const { isLargeText } = useScreenFit();
  const least = smallest ?? (isLargeText ? SMALLEST_WHEN_SCROLLING : SMALLEST);

  function handleLayout({ nativeEvent: { layout } }) {
    // A browser gives a hidden screen no size.
    if (layout.width === 0) return;
    setSize(Math.floor(Math.min(largest, layout.width * MOST_OF_WIDTH, layout.height / scale)));
  }

  return (
    <View
      testID="stage"
      onLayout={handleLayout}
      style={[
        styles.stage,
        !canVanish && { minHeight: least * scale },
        isSnug && { maxHeight: largest * scale },
      ]}
    >
      {size !== null && (!canVanish || size >= SMALLEST) && (
        <View style={[StyleSheet.absoluteFill, styles.scene]}>{children(size)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignSelf: 'stretch' },
  scene: { alignItems: 'center', justifyContent: 'center' },
});
