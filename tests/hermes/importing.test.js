import * as fc from 'fast-check';

import { SEEDED, dataWithNamesakes } from '../support/arbitraries';
import { aBackup, aSession } from '../support/histories';
import standIns from '../support/standIns';
import { loadOnHermes } from './support/engine';
import { previews } from './support/importScenarios';

let callOnHermes;
beforeAll(async () => {
  callOnHermes = await loadOnHermes(require.resolve('./support/importScenarios'), standIns);
});

test('Merge, Replace and their preview are the same as on Node', async () => {
  const pairs = fc.sample(fc.tuple(dataWithNamesakes, dataWithNamesakes), {
    ...SEEDED,
    numRuns: 200,
  });
  expect(callOnHermes('previews', pairs)).toEqual(await previews(pairs));
});

test("a phone's own decoder calls a file that is cut inside a character cut short", () => {
  const bytes = Buffer.from(JSON.stringify(aBackup({ sessions: [aSession(1, { note: '😀' })] })));
  expect(callOnHermes('refusal', [...bytes.subarray(0, bytes.indexOf('😀') + 2)])).toMatch(
    'cut short',
  );
});

test.each([
  [{ field: 'note', character: 'x' }, 'note must have at most 100 characters'],
  [{ field: 'id', character: 'a' }, 'id must be a UUID'],
  [
    { field: 'endedAt', start: '2027-01-05T10:00:00.', character: '0' },
    'endedAt must be a real date and time',
  ],
])("a huge field, %j, is refused in the app's own words", (input, problem) => {
  expect(callOnHermes('hugeRefusal', input)).toBe(problem);
});

test('so is a file of lists nested too deep for the engine', () => {
  expect(callOnHermes('refusal', [...Buffer.from('['.repeat(20_000))])).toBe(
    'It is not a backup from this app',
  );
});
