import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

/**
 * The `box` of a drawing, as large as its parent. `color` is its 'currentColor'. On Android each
 * sheet is a bitmap of its whole size, so keep them few and small.
 * @param {{ drawing: import('../../data/drawings/parts').Drawing,
 *   box: import('../../data/drawings/body').Box }} props
 */
function Sheet({ drawing, box: { x, y, width, height }, color }) {
  return (
    <Svg
      viewBox={`${x} ${y} ${width} ${height}`}
      color={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {drawing.map((part, index) => (
        <Path key={index} {...part} />
      ))}
    </Svg>
  );
}

export default memo(Sheet);
