import Animated from 'react-native-reanimated';

import Sheet from './Sheet';
import { BLOB_BOX } from '../../data/drawings/body';

const across = (length) => `${(100 * length) / BLOB_BOX.width}%`;
const down = (length) => `${(100 * length) / BLOB_BOX.height}%`;

/**
 * One sheet of the blob's picture, in its place. Layers move and fade as views, so no path is
 * redrawn in an animation. A phone clips the drawing to its `box`.
 */
export default function BlobLayer({ box = BLOB_BOX, style, testID, ...sheet }) {
  const place = {
    position: 'absolute',
    left: across(box.x),
    top: down(box.y),
    width: across(box.width),
    height: down(box.height),
  };

  return (
    <Animated.View testID={testID} style={[place, style]}>
      <Sheet box={box} {...sheet} />
    </Animated.View>
  );
}
