import { PHRASES } from '../../src/data/phrases';
import { pickPhrase } from '../../src/rules/session/phrases';

const CONTEXTS = ['greet', 'tap', 'praise', 'noRelief', 'recheck', 'empty'];
const phrasesOf = (name) => PHRASES.filter(({ context }) => context === name);

test('the pool has 300 or more distinct, short phrases', () => {
  expect(PHRASES.length).toBeGreaterThanOrEqual(300);
  expect(new Set(PHRASES.map(({ text }) => text.toLowerCase())).size).toBe(PHRASES.length);
  expect(new Set(PHRASES.map(({ id }) => id)).size).toBe(PHRASES.length);
  expect(PHRASES.filter(({ text }) => text.length > 48)).toEqual([]);
});

test.each(CONTEXTS)('%s has 30 or more, and any but the last one can come next', (context) => {
  const [previous, ...others] = phrasesOf(context);
  const drawn = others.map((_, index) =>
    pickPhrase(context, previous, (index + 0.5) / others.length),
  );
  expect(others.length).toBeGreaterThanOrEqual(29);
  expect(drawn).toEqual(others);
});

test('no phrase for a session without relief claims any', () => {
  const claims = /lighter|better|calmer|eased|relie[fv]|helped|worked/i;
  expect(phrasesOf('noRelief').filter(({ text }) => claims.test(text))).toEqual([]);
});

test('"stroke" always comes with Pofu', () => {
  expect(PHRASES.filter(({ text }) => /strok/i.test(text) && !/Stroke Pofu/.test(text))).toEqual(
    [],
  );
});
