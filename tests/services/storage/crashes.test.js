// Fails, and kills the app at, every single storage call of every kind of change.
import { savedData, wipeSavedData } from '../../../src/stores/savedData';
import { annotateSession, removeSession, saveSession } from '../../../src/stores/savedSessions';
import { COPINGS, aCoping, aHistory, aSession } from '../../support/histories';
import {
  aLongHistory,
  launchWith,
  mergeBackup,
  relaunch,
  replaceWithBackup,
  shownData,
} from '../../support/launch';
import { disk } from '../../support/memoryStorage';

const NEW_COPING = aCoping(50);
const RENAMED = COPINGS.map((coping) => ({ ...coping, name: `New ${coping.name}` }));
const SIZES = { plain: (seed) => aHistory(20, { seed }), paged: aLongHistory };
const withNewCoping = (sessions) => ({
  copings: [...RENAMED, NEW_COPING],
  sessions: [...sessions, aSession(7, { copingIds: [NEW_COPING.id] })],
});

const CHANGES = {
  save: () => saveSession(aSession(1)),
  edit: ({ id }) => annotateSession(id, { triggerId: 'work', note: 'Edited' }),
  delete: ({ id }) => removeSession(id),
  'Merge of a few': () => mergeBackup(withNewCoping(SIZES.plain(2))),
  'Merge of many': () => mergeBackup(withNewCoping(SIZES.paged(2))),
  'Replace with a few': () => replaceWithBackup(withNewCoping(SIZES.plain(2))),
  'Replace with many': () => replaceWithBackup(withNewCoping(SIZES.paged(2))),
};

const FAULTS = {
  fails: (at) => (call, number) => number === at && 'before',
  'lands but reports failure': (at) => (call, number) => number === at && 'after',
  'is where the app is killed': (at) => (call, number) => number >= at && 'before',
  'is cut in half by a kill on iOS': (at) => (call, number) =>
    number >= at && (number === at ? 'inside' : 'before'),
};

const fingerprint = JSON.stringify;
const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

/** Runs `change` once without a fault, then once with the fault at each of its calls. */
async function atEveryCall(sessions, change, fault, check) {
  await launchWith({ copings: COPINGS, sessions });
  const snapshot = disk.snapshot();
  const before = fingerprint(shownData());
  await change(sessions[10]);
  const after = fingerprint(shownData());
  const callCount = disk.calls.length;
  expect(after).not.toBe(before);

  const nameOf = (data) => ({ [before]: 'old', [after]: 'new' })[fingerprint(data)] ?? 'a mixture';
  for (let at = 0; at < callCount; at += 1) {
    disk.reset(snapshot);
    await relaunch();
    disk.heal();
    disk.fault = FAULTS[fault](at);
    await check(await succeeds(change(sessions[10])), nameOf);
  }
}

describe.each(Object.keys(SIZES))('on a %s history', (size) => {
  describe.each(Object.keys(FAULTS))('when any one call %s', (fault) => {
    test.each(Object.keys(CHANGES))('%s shows what the next launch finds, whole', (name) =>
      atEveryCall(SIZES[size](1), CHANGES[name], fault, async (hasWorked, nameOf) => {
        const expected = hasWorked ? 'new' : 'old';
        expect(nameOf(shownData())).toBe(expected);
        expect(nameOf(await relaunch())).toBe(expected);
        expect(savedData.getState().problem).toBeNull();
        expect(disk.keys()).toEqual(
          ['copings', 'sessions', ...(disk.read('sessions').pages ?? [])].sort(),
        );
      }),
    );

    test('a wipe leaves the whole history or none', () =>
      atEveryCall(SIZES[size](1), wipeSavedData, fault, async (hasWorked, nameOf) => {
        const data = await relaunch();
        expect(hasWorked).toBe(false);
        if (data.sessions.length > 0) expect(nameOf(data)).toBe('old');
        // A key that has lost its value is reported, whoever was removing it.
        const isValueLost = [...disk.values.values()].includes(null);
        expect(savedData.getState().problem).toBe(isValueLost ? 'damaged' : null);
      }));
  });

  test.each(['save', 'Replace with a few'])('%s can be tried again once the disk is back', (name) =>
    atEveryCall(
      SIZES[size](1),
      CHANGES[name],
      'is where the app is killed',
      async (hasWorked, nameOf) => {
        disk.heal();
        await CHANGES[name]();
        expect(nameOf(await relaunch())).toBe('new');
      },
    ),
  );
});

test('a kill on iOS inside a delete that leaves a short list loses no record', async () => {
  const sessions = aHistory(4);
  await launchWith({ copings: COPINGS, sessions });
  disk.fault = FAULTS['is cut in half by a kill on iOS'](0);
  await succeeds(removeSession(sessions[0].id));
  expect((await relaunch()).sessions).toEqual(sessions);
});

test('a first import that is killed shows none of its pages', async () => {
  disk.reset();
  await relaunch();
  disk.heal();
  disk.fault = FAULTS['is where the app is killed'](5);
  await succeeds(replaceWithBackup({ copings: COPINGS, sessions: aLongHistory() }));
  expect([await relaunch(), savedData.getState().problem]).toEqual([
    { copings: [], sessions: [] },
    null,
  ]);
});

test('a wipe that is cut short never uncovers the history that a Replace left behind', async () => {
  const replaced = [aSession(2)];
  for (let at = 0; at < 6; at += 1) {
    await launchWith({ copings: COPINGS, sessions: [aSession(1)] });
    disk.failOn('setItem', 'copings');
    await replaceWithBackup({ copings: RENAMED, sessions: replaced });
    disk.heal();
    disk.fault = FAULTS['is where the app is killed'](at);
    await succeeds(wipeSavedData());
    expect([replaced, []]).toContainEqual((await relaunch()).sessions);
  }
});
