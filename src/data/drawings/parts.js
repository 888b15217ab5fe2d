import { INK } from '../../theme/colors';

/**
 * @typedef {{ d: string, fill: string, stroke?: string, strokeWidth?: number, opacity?: number }[]} Drawing
 * The props of SVG paths, in the coordinates of the blob's box.
 */

export const line = (d, stroke = INK, strokeWidth = 4.5) => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});
export const solid = (d, fill = INK, opacity = 1) => ({ d, fill, opacity });

/** Path data for an ellipse or, with one radius, a circle. */
export const oval = (x, y, rx, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0`;

/** Path data for a rectangle with round corners. */
export function box(x, y, width, height, radius) {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx, dy) => `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  return `M${x + radius} ${y}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}z`;
}

/** The same picture in fewer paths, which are slow to mount: neighbours of one style become one. */
export function joined(drawing) {
  const styleOf = (part) => JSON.stringify({ ...part, d: '' });
  return drawing.reduce((parts, part) => {
    const last = parts.at(-1);
    return last && styleOf(last) === styleOf(part)
      ? [...parts.slice(0, -1), { ...last, d: last.d + part.d }]
      : [...parts, part];
  }, []);
}
