import Svg, { Circle } from 'react-native-svg';

import { PASTELS } from '../../../../theme/colors';

const COLORS = [PASTELS.coral, PASTELS.lilac, PASTELS.apricot, PASTELS.mint, PASTELS.sky];
const REACHES = [46, 35, 42, 31, 44, 38, 33];

/** A ring of dots on one sheet: scaling the sheet throws them all with a single animation. */
export default function Particles({ count, dotSize }) {
  return (
    <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
      {Array.from({ length: count }, (_, index) => {
        const angle = (2 * Math.PI * index) / count;
        const reach = REACHES[index % REACHES.length];
        return (
          <Circle
            key={index}
            cx={reach * Math.cos(angle)}
            cy={reach * Math.sin(angle)}
            r={dotSize * (index % 3 === 0 ? 1 : 0.65)}
            fill={COLORS[index % COLORS.length]}
          />
        );
      })}
    </Svg>
  );
}
