import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { BLOB_BOX } from '../../data/drawings/body';

const { width, height } = BLOB_BOX;
const VIEW_BOX = `0 0 ${width} ${height}`;
// A phone clips a drawing to its sheet, so one that reaches past the body needs a larger sheet.
const WIDE_VIEW_BOX = `${-width / 4} ${-height / 4} ${width * 1.5} ${height * 1.5}`;

/**
 * One sheet of the blob's picture. Sheets move and fade as views, so no path is redrawn in an
 * animation.
 * @param {{ drawing?: import('../../data/drawings/parts').Drawing }} props
 */
export default function BlobLayer({ drawing, isWide, style, children }) {
  return (
    <Animated.View style={[isWide ? styles.wide : StyleSheet.absoluteFill, style]}>
      <Svg width="100%" height="100%" viewBox={isWide ? WIDE_VIEW_BOX : VIEW_BOX}>
        {drawing?.map((part, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...part} />
        ))}
        {children}
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wide: { position: 'absolute', left: '-25%', top: '-25%', width: '150%', height: '150%' },
});
