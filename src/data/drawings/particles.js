import { line, solid } from './parts';

/** A ring or a field of particles is drawn in this box. */
export const RING_BOX = { x: -50, y: -50, width: 100, height: 100 };

// Each lies within about 10 of its centre. Relative commands without arcs, so every number scales.
export const SHAPES = {
  bolt: { d: 'm3 -11l-10 13l6 0l-2 9l10 -13l-6 0z' },
  spiral: { d: 'm0 0c3 0 3 4 0 4c-6 0 -6 -9 0 -9c9 0 9 14 0 14c-6 0 -9 -5 -9 -9', isLine: true },
  spark: { d: 'm0 -11q2 9 11 11q-9 2 -11 11q-2 -9 -11 -11q9 -2 11 -11z' },
  puff: { d: 'm-6 6c-7 0 -7 -9 -1 -9c0 -8 12 -8 13 -1c8 0 8 10 0 10z' },
  drop: { d: 'm0 -10q7 9 7 13c0 9 -14 9 -14 0q0 -4 7 -13z' },
  moon: { d: 'm2 -9c-14 0 -14 19 0 19q5 0 8 -4c-10 1 -14 -10 -8 -15z' },
  snore: { d: 'm-6 -7l12 0l-12 14l12 0', isLine: true },
  knot: { d: 'm-11 4c8 4 16 -4 13 -9c-3 -4 -8 3 -2 8q5 4 11 0', isLine: true },
};

const REACHES = [43, 36, 41, 38, 42, 35];
const SIZES = [1, 0.7, 0.85];

/**
 * Upright shapes at these `[x, y]`, as one path: moving its sheet moves them all at once.
 * @returns {import('./parts').Drawing}
 */
function scattered({ d, isLine }, color, places, scale) {
  const shapes = SIZES.map((size) => d.replace(/\d+/g, (n) => (n * size * scale).toFixed(2)));
  const path = places
    .map((place, index) => `M${place.map(Math.round).join(' ')}${shapes[index % SIZES.length]}`)
    .join('');
  return [{ ...(isLine ? line(path, color, 2.6 * scale) : solid(path, color)), opacity: 0.65 }];
}

const RING = REACHES.map((reach, index) => {
  const angle = (2 * Math.PI * index) / REACHES.length;
  return [Math.cos(angle) * reach, Math.sin(angle) * reach];
});

// Irrational steps scatter them evenly, and the same way each time.
const FIELD = Array.from({ length: 20 }, (_, index) =>
  [0.754878, 0.56984].map((step) => 88 * (((0.5 + index * step) % 1) - 0.5)),
);

export const ringOf = (shape, color) => scattered(shape, color, RING, 0.52);
export const fieldOf = (shape, color) => scattered(shape, color, FIELD, 0.36);
