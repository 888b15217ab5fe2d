import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SMALLEST = 110;
const MOST_OF_WIDTH = 0.72;

/**
 * Takes the screen's spare height, and calls `children` with the width of the largest blob that
 * fits there. `scale` is the height that the scene needs, in blob widths.
 */
export default function BlobStage({ largest, scale = 1, children }) {
  const [size, setSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A browser gives a hidden screen no size.
    if (layout.height === 0) return;
    setSize(Math.floor(Math.min(largest, layout.width * MOST_OF_WIDTH, layout.height / scale)));
  }

  return (
    <View onLayout={handleLayout} style={[styles.stage, { minHeight: SMALLEST * scale }]}>
      <View style={[StyleSheet.absoluteFill, styles.scene, size === null && styles.unmeasured]}>
        {children(size ?? SMALLEST)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignSelf: 'stretch' },
  scene: { alignItems: 'center', justifyContent: 'center' },
  unmeasured: { opacity: 0 },
});
