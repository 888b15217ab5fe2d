import { EASING_FACES, FACES } from '../../../src/data/drawings/faces';
import { ringOf } from '../../../src/data/drawings/particles';
import { EMOTION_IDS } from '../../../src/data/emotions';
import { VENTING } from '../../../src/data/venting';
import {
  faceAt,
  faceOnRecheck,
  faceOnResult,
  sizeOnResult,
} from '../../../src/rules/session/faces';

test('each feeling has three faces that no other has', () => {
  const faces = EMOTION_IDS.flatMap((id) =>
    [5, 40, 75].map((level) => JSON.stringify(faceAt(id, level))),
  );
  expect(new Set(faces).size).toBe(24);
  expect(faces.join()).not.toMatch(/NaN|undefined/);
});

test('each feeling has particles of its own, and only anger and irritation hurt', () => {
  const rings = EMOTION_IDS.map((id) => ringOf(VENTING[id].shape, VENTING[id].ink, 7, 0.5)[0]);
  expect(new Set(rings.map(({ d }) => d)).size).toBe(8);
  expect(new Set(rings.map(({ fill, stroke }) => stroke ?? fill)).size).toBe(8);
  expect(rings.map(({ d }) => d).join()).not.toMatch(/NaN|undefined/);
  expect(EMOTION_IDS.filter((id) => VENTING[id].face === FACES.hit)).toEqual([
    'irritation',
    'anger',
  ]);
});

test("Recheck's face eases with the number", () => {
  const steps = [100, 74, 49, 16, 0].map((after) => EASING_FACES.indexOf(faceOnRecheck({ after })));
  expect(steps).toEqual([4, 3, 2, 1, 0]);
  expect(faceOnRecheck({ after: 16 })).toBe(FACES.smile);
});

test.each([
  [100, 98, FACES.gentle],
  [30, 30, FACES.gentle],
  [80, 50, FACES.smile],
  [40, 37, FACES.smile],
  [80, 20, FACES.happy],
])('from %i to %i, Pofu is only as glad as the numbers allow', (before, after, face) => {
  expect(faceOnResult({ before, after })).toBe(face);
});

test('Pofu shrinks by as much as the feeling eased, and never grows', () => {
  const sizes = [100, 90, 87, 16, 0].map((after) => sizeOnResult({ before: 90, after }).toFixed(2));
  expect(sizes).toEqual(['1.00', '1.00', '0.98', '0.49', '0.38']);
});
