import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const MOST_OF_WIDTH = 0.72;

/**
 * Takes the screen's spare height, and calls `children` with the width of the largest blob that
 * fits there. `scale` is the height that the scene needs, in blob widths. With `isSnug` it takes no
 * more height than the largest blob needs.
 */
export default function BlobStage({ largest, smallest = 110, scale = 1, isSnug, children }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A browser gives a hidden screen no size.
    if (layout.height === 0) return;
    setSize(Math.floor(Math.min(largest, layout.width * MOST_OF_WIDTH, layout.height / scale)));
  }

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.stage,
        { minHeight: smallest * scale },
        isSnug && { maxHeight: largest * scale },
      ]}
    >
      <View style={[StyleSheet.absoluteFill, styles.scene, size === null && styles.unmeasured]}>
        {children(size ?? smallest)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignSelf: 'stretch' },
  scene: { alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
