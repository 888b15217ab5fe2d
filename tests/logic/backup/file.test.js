import * as fc from 'fast-check';

import { readBackup, backupPieces } from '../../../src/rules/backup/file';
import { planReplace } from '../../../src/rules/backup/plans';
import { UnreadableFile } from '../../../src/rules/errors';
import { summarize } from '../../../src/rules/stats';
import { SEEDED, anySavedData } from '../../support/arbitraries';
import { REJECTION_CAUSES, fixtureBytes, fixtureJson, fixtureNames } from '../../support/fixtures';
import { COPINGS, aBackup, aCoping, aSession, withDefaults } from '../../support/histories';

const AT = '2027-01-06T09:00:00.000+00:00';
const SMALL = fixtureJson('backups/accept/small.json');

const read = (content) => readBackup(Buffer.from(content));
function write({ copings, sessions }) {
  const sessionRuns = [sessions.slice(0, 3), [], sessions.slice(3)].map((run) =>
    JSON.stringify(run),
  );
  return backupPieces({ copings, sessionRuns, exportedAt: AT }).join('');
}
const readAccepted = (name) => read(fixtureBytes(`backups/accept/${name}`));
const dataOf = ({ copings, sessions }) => ({ copings, sessions });

describe('reading a file', () => {
  test.each(fixtureNames('backups/accept'))('%s keeps every session', async (name) => {
    const { sessions } = JSON.parse(String(fixtureBytes(`backups/accept/${name}`)).trim());
    expect((await readAccepted(name)).sessions.map(({ id }) => id)).toEqual(
      sessions.map(({ id }) => id),
    );
  });

  test.each([
    'byte-order-mark-crlf.json',
    'nulls-left-out-extra-field.json',
    'renamed.txt',
    'utc-time.json',
  ])('%s reads as the clean file does', async (name) => {
    setTimeZone('Asia/Tokyo');
    expect(dataOf(await readAccepted(name))).toEqual(withDefaults(SMALL));
  });

  test.each(fixtureNames('backups/reject'))('%s is refused with its own cause', async (name) => {
    const error = await read(fixtureBytes(`backups/reject/${name}`)).catch((reason) => reason);
    expect([error.constructor, error.message]).toEqual([UnreadableFile, REJECTION_CAUSES[name]]);
  });

  test.each(['latin1', 'utf16le'])(
    'a file saved again as %s is refused, not misread',
    async (encoding) => {
      const text = `${encoding === 'utf16le' ? '\ufeff' : ''}${JSON.stringify(aBackup({ sessions: [aSession(1, { note: 'Café' })] }))}`;
      await expect(read(Buffer.from(text, encoding))).rejects.toThrow('no longer saved as UTF-8');
    },
  );

  test.each([
    [{ sessions: undefined }, 'Its list of sessions is missing'],
    [{ version: '1' }, 'Its version must be the number 1'],
    [{ sessions: [null] }, 'Session 1: must be an object'],
    [{ sessions: [aSession(1, { after: undefined })] }, 'Session 1: after is missing'],
    [{ sessions: [aSession(1, { before: 2.5 })] }, 'Session 1: before must be a whole number'],
    [{ sessions: [aSession(1, { id: '__proto__' })] }, 'Session 1: id must be a UUID'],
    [
      { sessions: [aSession(1, { copingIds: Array(101).fill(COPINGS[0].id) })] },
      'at most 100 copings',
    ],
    [
      { copings: [aCoping(1, { icon: 'x'.repeat(51) })] },
      'Coping 1: icon must have at most 50 characters',
    ],
  ])('fault %# is named', async (fields, cause) => {
    await expect(read(JSON.stringify(aBackup(fields)))).rejects.toThrow(cause);
  });

  test('a character that lies across two pieces of the file is read whole', async () => {
    const sessions = Array.from({ length: 200 }, (_, number) =>
      aSession(number, { note: '😀'.repeat(99) }),
    );
    expect((await read(write({ copings: COPINGS, sessions }))).sessions).toEqual(sessions);
  });

  test('a file that is cut inside a character is called cut short', async () => {
    const bytes = Buffer.from(JSON.stringify(aBackup({ sessions: [aSession(1, { note: '😀' })] })));
    for (const kept of [1, 2, 3])
      await expect(read(bytes.subarray(0, bytes.indexOf('😀') + kept))).rejects.toThrow(
        'cut short',
      );
  });

  test('an end before the start is kept, and a blank note is null', async () => {
    const session = aSession(1, { endedAt: '2020-01-01T00:00:00.000+00:00' });
    const { sessions } = await read(
      JSON.stringify(aBackup({ sessions: [{ ...session, note: '  ' }] })),
    );
    expect(sessions).toEqual([session]);
  });

  test('export and then import gives the same data', () =>
    fc.assert(
      fc.asyncProperty(anySavedData, async (data) => {
        expect(dataOf(await planReplace(await read(write(data))))).toEqual(data);
      }),
      SEEDED,
    ));

  test('a mutated backup is refused or valid', async () => {
    const text = JSON.stringify(SMALL);
    const values = [...text.matchAll(/(?<=:|\[)("[^"]*"|\w+)/g)];
    const mutations = fc.oneof(
      fc.tuple(fc.nat(text.length), fc.nat(4), fc.string({ maxLength: 3 })),
      fc
        .tuple(fc.constantFrom(...values), fc.json({ maxDepth: 1 }))
        .map(([old, json]) => [old.index, old[0].length, json]),
    );
    const outcomes = new Set();

    await fc.assert(
      fc.asyncProperty(mutations, async ([at, length, insert]) => {
        const result = await read(text.slice(0, at) + insert + text.slice(at + length)).catch(
          (error) => error,
        );
        outcomes.add(result instanceof UnreadableFile);
        if (result instanceof UnreadableFile) return;
        const data = dataOf(await planReplace(result));
        expect(dataOf(await read(write(data)))).toEqual(data);
        expect(summarize(data.sessions, new Date(AT)).totalSessions).toBe(data.sessions.length);
      }),
      { ...SEEDED, numRuns: 2000 },
    );
    expect(outcomes.size).toBe(2);
  });
});
