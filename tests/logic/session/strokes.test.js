import { beginPath, followPath } from '../../../src/rules/session/strokes';

function strokesAlong(corners) {
  const points = corners.slice(1).flatMap(([x, y], index) => {
    const [fromX, fromY] = corners[index];
    return Array.from({ length: 10 }, (_, step) => ({
      x: fromX + ((x - fromX) * (step + 1)) / 10,
      y: fromY + ((y - fromY) * (step + 1)) / 10,
    }));
  });
  return points.reduce(followPath, beginPath({ x: corners[0][0], y: corners[0][1] })).strokes;
}

const across = (...xs) => xs.map((x) => [x, 0]);
const upAndDown = (...ys) => ys.map((y) => [0, y]);

test.each([
  ['a tap', across(0, 2), 0],
  ['39 points', across(0, 39), 0],
  ['40 points', across(0, 40), 1],
  ['one long sweep', across(0, 300), 1],
  ['there and back', across(0, 100, 0), 2],
  ['five sweeps of exactly 40', across(0, 40, 0, 40, 0, 40), 5],
  ['a turn of 39', across(0, 100, 61), 1],
  ['a wobble in mid-sweep', across(0, 60, 50, 200), 1],
  ['trembling on the spot', across(0, 30, 0, 30, 0, 30), 0],
  ['a false start, then 45 the other way', across(0, 30, -15), 1],
  ['up and down', upAndDown(0, 80, 0, 80), 3],
])('counts the strokes in %s', (name, corners, strokes) => {
  expect(strokesAlong(corners)).toBe(strokes);
});

test('a diagonal counts by its length', () => {
  expect(
    strokesAlong([
      [0, 0],
      [30, 30],
    ]),
  ).toBe(1);
});

test('circles keep counting, two or three to a turn', () => {
  const circles = Array.from({ length: 97 }, (_, step) => [
    60 * Math.cos((step * Math.PI) / 12),
    60 * Math.sin((step * Math.PI) / 12),
  ]);
  expect(strokesAlong(circles)).toBeGreaterThanOrEqual(8);
  expect(strokesAlong(circles)).toBeLessThanOrEqual(13);
});
