import * as fc from 'fast-check';

import { readBackup, requireFileSize, writeBackup } from '../../src/rules/backup/file';
import {
  planMerge,
  planReplace,
  previewImport,
  requireWithinLimits,
} from '../../src/rules/backup/plans';
import { importedText } from '../../src/rules/backup/wording';
import { activeCopings } from '../../src/rules/copings/list';
import { UnreadableFile } from '../../src/rules/errors';
import { summarize } from '../../src/rules/stats';
import { forEachPaced } from '../../src/services/pacing';
import { SEEDED, anySavedData } from '../support/arbitraries';
import { REJECTION_CAUSES, fixtureBytes, fixtureJson, fixtureNames } from '../support/fixtures';
import { COPINGS, aBackup, aCoping, aHistory, aSession } from '../support/histories';

const AT = '2027-01-06T09:00:00.000+00:00';
const SMALL = fixtureJson('backups/accept/small.json');

const read = (content) => readBackup(Buffer.from(content), forEachPaced);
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
    expect(await readAccepted(name)).toEqual(dataOf(SMALL));
  });

  test.each(fixtureNames('backups/reject'))('%s is refused with its own cause', async (name) => {
    await expect(read(fixtureBytes(`backups/reject/${name}`))).rejects.toThrow(
      new UnreadableFile(REJECTION_CAUSES[name]),
    );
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
        expect(dataOf(planReplace(await read(writeBackup(data, AT))))).toEqual(data);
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
        const data = dataOf(planReplace(result));
        expect(await read(writeBackup(data, AT))).toEqual(data);
        expect(summarize(data.sessions, new Date(AT)).totalSessions).toBe(data.sessions.length);
      }),
      { ...SEEDED, numRuns: 2000 },
    );
    expect(outcomes.size).toBe(2);
  });
});

describe('planning an import', () => {
  test('Merge twice equals Merge once, and every local session stays as it was', () => {
    fc.assert(
      fc.property(anySavedData, anySavedData, fc.nat(5), (local, other, kept) => {
        const backup = { ...other, copings: other.copings.slice(kept) };
        const once = dataOf(planMerge(local, backup));
        expect(dataOf(planMerge(once, backup))).toEqual(once);
        expect(once.sessions.slice(0, local.sessions.length)).toEqual(local.sessions);
        expect(once.copings).toEqual(local.copings);
      }),
      SEEDED,
    );
  });

  test('an unknown coping gets an archived placeholder', async () => {
    const { copings } = planReplace(await readAccepted('unknown-coping.json'));
    expect(copings.map(({ id }) => id).sort()).toEqual(SMALL.copings.map(({ id }) => id).sort());
    expect(copings.at(-1)).toMatchObject({ name: 'Unknown coping', archived: true });
  });

  test("copings over the limit are the file's last ones, and the message says so", () => {
    const many = Array.from({ length: 25 }, (_, number) => aCoping(100 + number));
    const plan = planMerge({ copings: COPINGS, sessions: [] }, { copings: many, sessions: [] });
    expect(activeCopings(plan.copings).map(({ id }) => id)).toEqual(
      [...COPINGS, ...many.slice(0, 23)].map(({ id }) => id),
    );
    expect(importedText(plan)).toBe(
      'You now have 0 records and 32 copings. 2 copings over the limit of 30 were archived.',
    );
  });

  test('the preview lists what Merge adds and what Replace removes', () => {
    const [a, b, c] = aHistory(3);
    const preview = previewImport(
      { copings: COPINGS, sessions: [a, b] },
      { copings: COPINGS, sessions: [b, c] },
    );
    expect(preview).toEqual({
      mergeAdds: { copings: [], sessions: [c] },
      replaceRemoves: { copings: [], sessions: [a] },
    });
  });

  test('the size limits', () => {
    const sessions = Array(75_000).fill(aSession(1, { note: '長'.repeat(100) }));
    expect(() => requireFileSize(50_000_000)).not.toThrow();
    expect(() => requireFileSize(50_000_001)).toThrow('It is larger than 50 MB');
    expect(() => requireWithinLimits({ copings: [], sessions })).toThrow('past 40 MB');
    expect(() =>
      requireWithinLimits({ copings: Array(10_000).fill(aCoping(1)), sessions: [] }),
    ).toThrow('past 1.5 MB');
  });
});
