import { dayHeading, rangeText } from '../../src/rules/time/wording';
import {
  averageChangeText,
  averageText,
  countChangeText,
  percentText,
} from '../../src/rules/wording';

test.each([
  [0, 0, '—'],
  [0, 500, '0%'],
  [1, 500, '1%'],
  [499, 500, '99%'],
  [500, 500, '100%'],
  [36, 42, '86%'],
  [29, 200, '15%'],
])('%i of %i is %s', (part, whole, text) => {
  expect(percentText(part, whole)).toBe(text);
});

test('every average rounds half up to one decimal, as on paper', () => {
  const wrong = [];
  for (let count = 1; count <= 100; count += 1) {
    for (let sum = 0; sum <= count * 100; sum += 1) {
      const tenths = Math.floor((20 * sum + count) / (2 * count));
      if (averageText(sum / count) !== `${Math.floor(tenths / 10)}.${tenths % 10}`)
        wrong.push([sum, count]);
    }
  }
  expect(wrong).toEqual([]);
  expect(averageText(null)).toBe('—');
});

test('a change is the difference of the numbers shown', () => {
  expect([countChangeText(5, 3), countChangeText(3, 5), countChangeText(3, 3)]).toEqual([
    '+2',
    '−2',
    'same',
  ]);
  expect(averageChangeText(10.06, 10.04)).toBe('+0.1');
  expect(averageChangeText(10.04, 9.96)).toBe('same');
  expect(averageChangeText(10, null)).toBe('—');
});

test('days and ranges', () => {
  expect([20270101, 20261231, 20270104, 20261230].map((day) => dayHeading(day, 20270101))).toEqual([
    'Today',
    'Yesterday',
    'Monday 4 January',
    'Wednesday 30 December 2026',
  ]);
  expect(rangeText({ from: 20270101, to: 20270101 })).toBe('1 Jan');
  expect(rangeText({ from: 20270101, to: 20270106 })).toBe('1–6 Jan');
  expect(rangeText({ from: 20261231, to: 20270106 })).toBe('31 Dec – 6 Jan');
});
