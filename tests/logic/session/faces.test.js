import { EASING_FACES, FACES } from '../../../src/data/drawings/faces';
import { ringOf } from '../../../src/data/drawings/particles';
import { EMOTION_IDS } from '../../../src/data/emotions';
import { GUIDES } from '../../../src/data/guides';
import { VENTING } from '../../../src/data/venting';
import {
  faceAt,
  companionFace,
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
  const rings = EMOTION_IDS.map((id) => ringOf(VENTING[id].shape, VENTING[id].ink)[0]);
  expect(new Set(rings.map(({ d }) => d)).size).toBe(8);
  expect(new Set(rings.map(({ fill, stroke }) => stroke ?? fill)).size).toBe(8);
  expect(rings.map(({ d }) => d).join()).not.toMatch(/NaN|undefined/);
  expect(EMOTION_IDS.filter((id) => VENTING[id].face === FACES.hit)).toEqual([
    'irritation',
    'anger',
  ]);
});

test("Recheck's face eases with the number", () => {
  const steps = [100, 74, 49, 16, 0].map((after) => EASING_FACES.indexOf(companionFace({ after })));
  expect(steps).toEqual([4, 3, 2, 1, 0]);
  expect(companionFace({ after: 16 })).toBe(FACES.smile);
});

test.each([
  ['anger', 100, 98, EASING_FACES[4]],
  ['anger', 80, 50, FACES.gentle],
  ['anger', 40, 40, FACES.gentle],
  ['anger', 5, 6, FACES.calm],
  ['anger', 40, 39, FACES.smile],
  ['anger', 77, 39, FACES.smile],
  ['anger', 78, 39, FACES.happy],
  ['sadness', 100, 39, FACES.calm],
  ['loneliness', 100, 0, FACES.calm],
])(
  'with %s from %i to %i, Pofu is only as glad as that allows',
  (emotionId, before, after, face) => {
    expect(faceOnResult({ emotionId, before, after })).toBe(face);
  },
);

test('Pofu is never glad at sorrow, or while any feeling is more than mild', () => {
  const GLAD = [FACES.smile, FACES.happy, EASING_FACES[0]];
  const glad = EMOTION_IDS.flatMap((emotionId) =>
    Array.from({ length: 101 }, (_, after) => ({ emotionId, before: 100, after })),
  ).filter((session) =>
    [companionFace, faceOnResult].some((faceOf) => GLAD.includes(faceOf(session))),
  );
  expect(Math.max(...glad.map(({ after }) => after))).toBe(39);
  expect(glad.filter(({ emotionId }) => ['sadness', 'loneliness'].includes(emotionId))).toEqual([]);
  expect(GUIDES.filter(({ face }) => GLAD.includes(face))).toEqual([]);
});

test('each feeling bursts in its own manner', () => {
  expect(new Set(EMOTION_IDS.map((id) => JSON.stringify(VENTING[id].manner))).size).toBe(8);
});

test('Pofu shrinks by as much as the feeling eased, and never grows', () => {
  const sizes = [100, 90, 87, 16, 0].map((after) => sizeOnResult({ before: 90, after }).toFixed(2));
  expect(sizes).toEqual(['1.00', '1.00', '0.98', '0.49', '0.38']);
});
