import * as fc from 'fast-check';

import { SEEDED, ZONES, sessionsNear } from '../support/arbitraries';
import { fixtureBytes, fixtureJson, fixtureNames } from '../support/fixtures';
import { COPINGS, aHistory, idOf } from '../support/histories';
import standIns from '../support/standIns';
import { loadOnHermes } from './support/engine';
import * as scenarios from './support/scenarios';

const NOW = '2027-01-06T12:00:00Z';
// Hermes takes every clock change to be one hour, and Lord Howe Island's is half of one.
const HERMES_ZONES = ZONES.filter((zone) => zone !== 'Australia/Lord_Howe');

const sample = (arbitrary, numRuns) => fc.sample(arbitrary, { ...SEEDED, numRuns });

let callOnHermes;
beforeAll(async () => {
  callOnHermes = await loadOnHermes(require.resolve('./support/scenarios'), standIns);
});

/** Requires one result from both engines, and returns it. */
async function onBoth(name, input, zone = 'Asia/Tokyo') {
  setTimeZone(zone);
  // eslint-disable-next-line import/namespace -- The name is checked by running it.
  const onNode = JSON.parse(JSON.stringify(await scenarios[name](input)));
  expect(callOnHermes(name, input, { TZ: zone })).toEqual(onNode);
  return onNode;
}

test.each(fixtureNames('stats-cases'))('the stats of %s', async (name) => {
  const { timeZone, now, sessions, expected } = fixtureJson(`stats-cases/${name}`);
  expect(await onBoth('stats', [{ sessions, now }], timeZone)).toMatchObject([expected]);
});

test.each(HERMES_ZONES)('seeded histories in %s', (zone) =>
  onBoth(
    'statsWithWords',
    [...sample(sessionsNear(Date.parse(NOW)), 15), aHistory(1500)].map((sessions) => ({
      sessions,
      now: NOW,
    })),
    zone,
  ),
);

test.each(HERMES_ZONES)('times in %s', (zone) => {
  const instants = sample(
    fc.noBias(fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2029, 0) })),
    200,
  );
  const texts = instants.flatMap((instant) => {
    const text = new Date(instant).toISOString();
    return [
      text,
      `${text.slice(0, 11)}12:30`,
      text.replace('Z', '-0330'),
      text.replace(/\d\dT/, '31T'),
    ];
  });
  return onBoth('times', { instants, texts }, zone);
});

test("the draft's random walks", async () => {
  const action = fc.record({
    type: fc.constantFrom(
      ...'pickEmotion tap tap reset confirmStrength pickCoping finishGuide stroke slide tryAnother seeResult back'.split(
        ' ',
      ),
    ),
    copingId: fc.constantFrom(...COPINGS.map(({ id }) => id)),
    level: fc.double({ min: -10, max: 110, noNaN: true }),
    id: fc.constant(idOf(1)),
    emotionId: fc.constant('fear'),
    at: fc.constant(NOW),
  });
  const walks = await onBoth(
    'draftWalks',
    sample(fc.array(fc.noBias(action), { minLength: 120, maxLength: 120 }), 40),
  );
  expect(walks.filter((walk) => walk.at(-1)[0]?.step === 'result').length).toBeGreaterThan(3);
});

test('strokes', async () => {
  const point = fc.record({ x: fc.nat(200), y: fc.nat(200) });
  const counts = await onBoth('strokes', sample(fc.array(point, { minLength: 8 }), 100));
  expect(Math.max(...counts)).toBeGreaterThan(5);
});

test('the order of Records', () =>
  onBoth('recordRows', [...aHistory(400), ...sample(sessionsNear(Date.parse(NOW)), 5).flat()]));

test('names', () =>
  onBoth('names', [
    'WALK',
    '\u200b',
    'Two\nlines',
    '\u202eTea',
    'שלום',
    '🧘‍♀️',
    'E\u0301te\u0301',
    'x'.repeat(21),
  ]));

test('wording', () => onBoth('wording'));

test('every sample backup is read, or refused with its cause', () =>
  onBoth('readFiles', [
    ...['accept', 'reject'].flatMap((kind) =>
      fixtureNames(`backups/${kind}`).map((name) => [...fixtureBytes(`backups/${kind}/${name}`)]),
    ),
    [...Buffer.from('"Café"', 'latin1')],
  ]));

test('an import, a paged save, a reload and an export', async () => {
  const { exported, pageSizes } = await onBoth('roundTrip');
  expect([exported.sessions.length, exported.sessions[300].note, pageSizes.length]).toEqual([
    2701,
    '🇯🇵 é',
    11,
  ]);
});
