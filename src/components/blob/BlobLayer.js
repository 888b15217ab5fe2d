import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { BLOB_BOX } from '../../data/blobShape';

const VIEW_BOX = `0 0 ${BLOB_BOX.width} ${BLOB_BOX.height}`;

/** One sheet of the blob's drawing. Sheets fade as views, so no path is redrawn in an animation. */
export default function BlobLayer({ style, children }) {
  return (
    <Animated.View style={[StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        {children}
      </Svg>
    </Animated.View>
  );
}
