import * as fc from 'fast-check';

import { failureOf } from '../../../src/services/failures';
import { saveCoping } from '../../../src/stores/savedCopings';
import {
  changeSavedData,
  openSavedData,
  replaceSavedData,
  wipeSavedData,
} from '../../../src/stores/savedData';
import { annotateSession, removeSession, saveSession } from '../../../src/stores/savedSessions';
import { SEEDED } from '../../support/arbitraries';
import { COPINGS, aHistory, aSession } from '../../support/histories';
import { aLongHistory, launchWith, relaunch, shownData } from '../../support/launch';
import { disk } from '../../support/memoryStorage';

const LIMIT = 1_500_000;
const sizeOf = (value) => Buffer.byteLength(JSON.stringify(value));
const largestWrite = () => Math.max(...disk.writes.map(({ bytes = 0 }) => bytes));

test('a short history is one plain array under each of two keys', async () => {
  await launchWith({ copings: COPINGS, sessions: [] });
  await saveSession(aSession(1));
  expect(disk.keys()).toEqual(['copings', 'sessions']);
  expect([disk.read('copings'), disk.read('sessions')]).toEqual([COPINGS, [aSession(1)]]);
});

test('paging begins one byte past 1.5 MB, and ends there again', async () => {
  const sessions = aLongHistory();
  // In place of a three-byte character, 'x' saves two bytes and 'é' one.
  let excess = sizeOf(sessions) - LIMIT;
  for (const session of sessions) {
    const count = Math.min(100, Math.floor(excess / 2));
    session.note = 'x'.repeat(count) + session.note.slice(count);
    excess -= 2 * count;
  }
  if (excess === 1) sessions.at(-1).note = `é${sessions.at(-1).note.slice(1)}`;
  const { id, triggerId, note } = sessions[0];

  await launchWith({ copings: COPINGS, sessions });
  expect(Buffer.byteLength(disk.values.get('sessions'))).toBe(LIMIT);
  await annotateSession(id, { triggerId, note: `é${note.slice(1)}` });
  expect(disk.read('sessions').pages).toHaveLength(Math.ceil(sessions.length / 250));
  await annotateSession(id, { triggerId, note });
  expect(disk.keys()).toEqual(['copings', 'sessions']);
});

test('a plain array past the paging size opens, and is paged by the next save', async () => {
  const sessions = aLongHistory();
  disk.reset({ copings: COPINGS, sessions });
  expect((await relaunch()).sessions).toHaveLength(2700);
  await saveSession(aSession(1));
  expect(largestWrite()).toBeLessThan(LIMIT);
  expect((await relaunch()).sessions).toEqual([...sessions, aSession(1)]);
});

test('50,000 sessions with full Japanese notes load back, and a change rewrites one page', async () => {
  const sessions = aLongHistory(1, 50_000);
  disk.reset();
  await openSavedData();
  await replaceSavedData({ copings: COPINGS, sessions });
  expect(largestWrite()).toBeLessThan(LIMIT);
  expect(JSON.stringify((await relaunch()).sessions) === JSON.stringify(sessions)).toBe(true);

  await saveSession(aSession(1));
  for (const change of [
    () => saveSession(aSession(2)),
    () => annotateSession(sessions[777].id, { triggerId: 'work', note: 'x' }),
    () => removeSession(sessions[30_000].id),
    // The first row of the page after the one that has just become short.
    () => annotateSession(sessions[30_250].id, { triggerId: 'work', note: 'x' }),
  ]) {
    disk.heal();
    await change();
    expect(disk.writes.map(({ method, key }) => `${method} ${key.slice(0, 13)}`)).toEqual([
      'setItem sessions.page',
      'setItem sessions',
      'removeItem sessions.page',
    ]);
  }
});

test('a page that cannot be removed stops no save', async () => {
  disk.reset({ copings: COPINGS, sessions: [], 'sessions.page.stray': [] });
  disk.failOn('removeItem');
  await openSavedData();
  await saveSession(aSession(1));
  expect(disk.read('sessions')).toEqual([aSession(1)]);
});

test('after any run of changes, the pages hold the rows in order and nothing else is left', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(2700), fc.nat(300), fc.nat(300)), { maxLength: 6 }),
      async (splices) => {
        await launchWith({ copings: COPINGS, sessions: aLongHistory() });
        for (const [index, [at, removed, added]] of splices.entries()) {
          await changeSavedData(({ sessions }) => ({
            sessions: sessions.toSpliced(at, removed, ...aLongHistory(index + 2, added)),
          }));
        }

        const { pages = [] } = disk.read('sessions');
        expect(pages.length > 0).toBe(sizeOf(shownData().sessions) > LIMIT);
        expect(disk.keys()).toEqual(['copings', 'sessions', ...pages].sort());
        expect(pages.filter((key) => disk.read(key).length > 250)).toEqual([]);
        expect(JSON.stringify(shownData()) === JSON.stringify(await relaunch())).toBe(true);
      },
    ),
    { ...SEEDED, numRuns: 15 },
  ));

test('changes made at once, and before the launch read ends, all land', async () => {
  disk.reset({ copings: COPINGS, sessions: [aSession(1)] });
  await Promise.all([
    openSavedData(),
    saveSession(aSession(2)),
    saveSession(aSession(3)),
    saveSession(aSession(2)),
  ]);
  expect(disk.read('sessions')).toEqual([aSession(1), aSession(2), aSession(3)]);
});

test('an import that fills the disk leaves room for the next save', async () => {
  await launchWith({ copings: COPINGS, sessions: [aSession(1)] });
  disk.capacity = 500_000;
  await expect(replaceSavedData({ copings: COPINGS, sessions: aLongHistory() })).rejects.toThrow(
    'full',
  );
  expect(disk.keys()).toEqual(['copings', 'sessions']);
  await saveSession(aSession(2));
  expect((await relaunch()).sessions).toEqual([aSession(1), aSession(2)]);
});

describe('a disk that is nearly full', () => {
  const imported = {
    copings: COPINGS.slice(1),
    sessions: aHistory(1000, { fields: { copingIds: [COPINGS[1].id] } }),
  };
  const later = aSession(2, { copingIds: [COPINGS[1].id] });

  test('an import with room for one copy counts, and later writes wait for more room', async () => {
    await launchWith({ copings: COPINGS, sessions: [aSession(1)] });
    disk.capacity = disk.used + 400_000;
    await replaceSavedData(imported);
    await expect(saveSession(later)).rejects.toThrow('full');
    expect([shownData(), await relaunch()]).toEqual([imported, imported]);
    await expect(saveSession(later)).rejects.toThrow('full');

    disk.capacity = Infinity;
    await saveSession(later);
    expect(disk.keys()).toEqual(['copings', 'sessions']);
    expect((await relaunch()).sessions).toEqual([...imported.sessions, later]);
  });

  test('a Replace that has reached the next keys is never reported as failed', async () => {
    await launchWith({ copings: COPINGS, sessions: [aSession(1)] });
    disk.fault = ({ method, key, length }) =>
      (method === 'removeItem' || (key === 'sessions' && length > 10_000)) && 'before';
    await replaceSavedData(imported);
    expect([shownData(), await relaunch()]).toEqual([imported, imported]);
  });

  test.each([20, 2700])(
    'with no room, a delete among %i fails and loses nothing',
    async (count) => {
      const sessions = aLongHistory(1, count);
      await launchWith({ copings: COPINGS, sessions });
      const stored = disk.snapshot();
      disk.capacity = disk.used;
      const error = await removeSession(sessions[5].id).catch((reason) => reason);
      expect(failureOf(error).detail).toBe('Storage on this device may be full.');
      expect([shownData().sessions, disk.snapshot()]).toEqual([sessions, stored]);
    },
  );
});

test('a row that a launch would refuse is never written', async () => {
  await launchWith({ copings: COPINGS, sessions: [aSession(1)] });
  await expect(saveSession(aSession(2, { after: NaN }))).rejects.toThrow('after must be a number');
  await expect(annotateSession(aSession(1).id, { note: 'x'.repeat(101) })).rejects.toThrow('note');
  await expect(saveCoping({ ...COPINGS[0], guideType: 'juggle' })).rejects.toThrow('guideType');
  expect(disk.writes).toEqual([]);
});

test('a wipe leaves only the notice flag', async () => {
  await launchWith({ copings: COPINGS, sessions: aLongHistory() });
  disk.reset({
    ...disk.snapshot(),
    noticeSeen: 'true',
    'setAside.x': '{',
    'sessions.page.old': '[]',
    stray: '1',
  });
  await wipeSavedData();
  expect(disk.keys()).toEqual(['noticeSeen']);
  expect(shownData()).toEqual({ copings: [], sessions: [] });
});
