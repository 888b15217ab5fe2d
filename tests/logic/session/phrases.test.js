import { PHRASES } from '../../../src/data/phrases';
import { phrasesFor, pickPhrase } from '../../../src/rules/session/phrases';

const CONTEXTS = ['greet', 'tap', 'praise', 'noRelief', 'recheck', 'empty'];
const range = (count, step, from = 0) => Array.from({ length: count }, (_, n) => from + n * step);

// Every way that a session can end, with what Result may say of it.
const ENDINGS = range(20, 5, 5).flatMap((before) =>
  range(101, 1).map((after) => ({
    before,
    after,
    phrases: phrasesFor(after < before ? 'praise' : 'noRelief', { before, after }),
  })),
);

// What words claim, written apart from the phrases' own conditions.
const CLAIMS = [
  [
    /lighter|better|calmer|eas(e|ing)|helped|less |lifted|it down|loosened|moved|made .* room/,
    (b, a) => a < b,
  ],
  [
    /a little room|a bit|small step|a little\.|a start|helped some/,
    (b, a) => b - a <= 15 && a > b / 2,
  ],
  [/in part|some of it|is left|less than before/, (b, a) => a >= 10 && a < b],
  [/a lot (less|of)|much quieter|great deal/, (b, a) => b - a >= 30 && a <= b / 2],
  [/has passed|gone quiet/, (b, a) => a === 0],
  [/(it|that|feelings) stay|not every try shifts/, (b, a) => a === b],
  [/grew|grow|rose|stronger/, (b, a) => a > b],
  [/heavy|okay yet|isn't easy/, (b, a) => a >= 50],
  [/hard|courage/, (b, a) => Math.max(a, b) >= 50],
  [/still (a lot|strong)/, (b, a) => b >= 80 && a >= 80],
  [/still (here,|feel)|hasn't passed/, (b, a) => a > 0],
  [/difference|well spent|proud|did some good/, (b, a) => b - a >= 10 && a < 80],
];

test('the pool has 300 or more distinct, short phrases, in the six contexts', () => {
  expect(PHRASES.length).toBeGreaterThanOrEqual(300);
  expect(new Set(PHRASES.map(({ text }) => text.toLowerCase())).size).toBe(PHRASES.length);
  expect(new Set(PHRASES.map(({ id }) => id)).size).toBe(PHRASES.length);
  expect(new Set(PHRASES.map(({ context }) => context))).toEqual(new Set(CONTEXTS));
  expect(PHRASES.filter(({ text }) => text.length > 48)).toEqual([]);
});

test.each(CONTEXTS)('%s has 30 or more, and any but the last one can come next', (context) => {
  const session = { before: 80, after: context === 'praise' ? 40 : 80 };
  const [previous, ...others] = phrasesFor(context, session);
  const drawn = others.map((_, index) =>
    pickPhrase(context, previous, (index + 0.5) / others.length, session),
  );
  expect(others.length).toBeGreaterThanOrEqual(29);
  expect(drawn).toEqual(others);
});

test.each(CLAIMS)('a phrase that says %s is drawn only where that is true', (words, isTrue) => {
  const claiming = new Set(PHRASES.filter(({ text }) => words.test(text.toLowerCase())));
  const [made, untrue] = [new Set(), new Map()];
  for (const { before, after, phrases } of ENDINGS)
    for (const phrase of phrases.filter((each) => claiming.has(each))) {
      made.add(phrase);
      if (!isTrue(before, after)) untrue.set(phrase.text, `${before} to ${after}`);
    }
  expect(made.size).toBeGreaterThan(0);
  expect(untrue).toEqual(new Map());
});

test('every ending has 20 phrases or more, and every phrase of Result has an ending', () => {
  expect(Math.min(...ENDINGS.map(({ phrases }) => phrases.length))).toBeGreaterThanOrEqual(20);
  const drawn = new Set(ENDINGS.flatMap(({ phrases }) => phrases));
  expect(PHRASES.filter((phrase) => phrase.isTrueOf && !drawn.has(phrase))).toEqual([]);
});

test('"stroke" always comes with Pofu', () => {
  expect(PHRASES.filter(({ text }) => /strok/i.test(text) && !/Stroke Pofu/.test(text))).toEqual(
    [],
  );
});

test.each([
  [60, 30, true],
  [58, 29, false],
  [100, 50, true],
  [100, 51, false],
])('from %i to %i, "a lot less" may be said: %s', (before, after, isSaid) => {
  const texts = phrasesFor('praise', { before, after }).map(({ text }) => text);
  expect(texts.includes('That is a lot less to carry.')).toBe(isSaid);
});
