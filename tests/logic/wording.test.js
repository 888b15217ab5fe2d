import { averageText, numberText, percentText } from '../../src/rules/wording';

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

test('large numbers have separators', () => {
  expect([0, 999, 1940, 1_234_567, null].map(numberText)).toEqual([
    '0',
    '999',
    '1,940',
    '1,234,567',
    '—',
  ]);
});
