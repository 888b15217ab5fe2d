import { previewBackup } from '../../../src/stores/backups';
import {
  dismissMedicalNotice,
  openSavedData,
  readSavedData,
  readSetAsideText,
  replaceSavedData,
  savedData,
  wipeSavedData,
} from '../../../src/stores/savedData';
import { annotateSession, removeSession, saveSession } from '../../../src/stores/savedSessions';
import { COPINGS, aCoping, aHistory, aSession } from '../../support/histories';
import { aLongHistory, launchWith, mergeBackup, relaunch, shownData } from '../../support/launch';
import { disk } from '../../support/memoryStorage';

const state = savedData.getState;
const setAside = () =>
  disk
    .keys()
    .filter((key) => key.startsWith('setAside.'))
    .map((key) => disk.values.get(key));

describe('corrupt data', () => {
  test.each(['[{"id":', '{"a":1}', 'null'])(
    '%j opens as empty, and is copied before the first write',
    async (text) => {
      disk.reset({ copings: COPINGS, sessions: text });
      expect(await relaunch()).toEqual({ copings: COPINGS, sessions: [] });
      expect(state()).toMatchObject({ problem: 'damaged', hasSetAside: true });
      expect(disk.writes).toEqual([]);

      await saveSession(aSession(1));
      expect(disk.writes[0].key).toMatch(/^setAside\.sessions/);
      expect((await relaunch()).sessions).toEqual([aSession(1)]);
      expect(state()).toMatchObject({ problem: null, hasSetAside: true });
      expect(setAside()).toEqual([text]);
    },
  );

  test('valid rows are kept, and unknown copings get placeholders', async () => {
    disk.reset({
      copings: 'oops',
      sessions: [aSession(1), aSession(2, { before: 500 }), aSession(1), aSession(3)],
    });
    const { copings, sessions } = await relaunch();
    expect(sessions).toEqual([aSession(1), aSession(3)]);
    expect(copings).toMatchObject([{ id: COPINGS[0].id, name: 'Unknown coping', archived: true }]);
    expect(await readSetAsideText()).toMatch(/oops[^]*"before":500/);
  });

  test('nothing is overwritten while the copy cannot be made', async () => {
    disk.reset({ copings: COPINGS, sessions: '[oops' });
    await relaunch();
    disk.fault = ({ key }) => key?.startsWith('setAside.') && 'before';
    await expect(saveSession(aSession(1))).rejects.toThrow();
    expect(disk.values.get('sessions')).toBe('[oops');
  });

  test('a long corrupt value is copied whole, in pieces that Android can read', async () => {
    const text = `[${'😀'.repeat(450_000)}`;
    disk.reset({ sessions: text });
    await relaunch();
    await dismissMedicalNotice();
    expect(
      setAside().map((piece) => Buffer.byteLength(piece) <= 1_500_000 && piece.isWellFormed()),
    ).toEqual([true, true]);
    expect(setAside().join('') === text).toBe(true);
  });

  test('a corrupt page costs only its own rows', async () => {
    await launchWith({ copings: COPINGS, sessions: aLongHistory() });
    disk.values.set(disk.read('sessions').pages[3], '[{"cut');
    expect((await relaunch()).sessions).toHaveLength(2450);
    await saveSession(aSession(1));
    expect((await relaunch()).sessions).toHaveLength(2451);
    expect(setAside()).toEqual(['[{"cut']);
  });

  test('only a bad row is set aside, so a note that is deleted later leaves the device', async () => {
    const secret = aSession(1, { note: 'My secret' });
    disk.reset({ copings: COPINGS, sessions: [secret, aSession(2, { before: 500 }), secret] });
    await relaunch();
    await removeSession(secret.id);
    expect(setAside().map(JSON.parse)).toEqual([[aSession(2, { before: 500 })]]);
    expect(JSON.stringify(disk.snapshot())).not.toContain('secret');
  });

  test('text that is already set aside is not copied again', async () => {
    disk.reset({ copings: COPINGS, sessions: '[oops', 'setAside.sessions.a.001': '[oops' });
    await relaunch();
    await saveSession(aSession(1));
    expect(setAside()).toEqual(['[oops']);
  });
});

describe('a damaged pointer hides nothing', () => {
  test.each(
    Object.entries({
      'cut short': (text) => disk.values.set('sessions', text.slice(0, -1)),
      emptied: () => disk.values.set('sessions', ''),
      'with no value': () => disk.values.set('sessions', null),
      removed: () => disk.values.delete('sessions'),
      'that lists nothing': () => disk.values.set('sessions', '{"pages":[]}'),
      'with a wrong letter': (text) =>
        disk.values.set('sessions', text.replace('-4000-', '-4001-')),
    }),
  )('an index %s is rebuilt from its pages', async (name, damage) => {
    const sessions = aLongHistory();
    const idsOf = (rows) => rows.map(({ id }) => id).sort();
    await launchWith({ copings: COPINGS, sessions });
    damage(disk.values.get('sessions'));
    expect(idsOf((await relaunch()).sessions)).toEqual(idsOf(sessions));
    expect([state().problem, disk.writes]).toEqual(['damaged', []]);

    await saveSession(aSession(1));
    expect(idsOf((await relaunch()).sessions)).toEqual(idsOf([...sessions, aSession(1)]));
    expect(state().problem).toBeNull();
    expect(setAside().join()).not.toContain(sessions[0].id);
  });

  test('a damaged page of an unfinished Merge hides none of the old records', async () => {
    const sessions = aHistory(3);
    await launchWith({ copings: COPINGS, sessions });
    disk.failOn('setItem', 'copings');
    await mergeBackup({ copings: [aCoping(50)], sessions: aLongHistory(2) });
    disk.values.set(disk.read('next.sessions').pages[0], '');
    expect((await relaunch()).sessions).toEqual(sessions);
  });

  test('of two copies of a page, the one that the cut index names is shown', async () => {
    const sessions = aLongHistory();
    await launchWith({ copings: COPINGS, sessions });
    disk.failOn('removeItem');
    await annotateSession(sessions[0].id, { triggerId: null, note: 'Edited' });
    disk.values.set('sessions', disk.values.get('sessions').slice(0, -1));
    const shown = (await relaunch()).sessions;
    expect([shown.length, shown[0].note]).toEqual([2700, 'Edited']);
  });

  test.each([
    [{ 'next.copings': COPINGS, 'next.sessions': '' }, null],
    [{ 'next.copings': COPINGS, 'next.sessions': null }, null],
    [{ 'next.sessions': null }, null],
    [{ 'next.copings': COPINGS, 'next.sessions': '[{"cut' }, '[{"cut'],
    [{ 'next.copings': null, 'next.sessions': [aSession(9)] }, JSON.stringify([aSession(9)])],
  ])('next keys that do not both read whole do not count (%#)', async (next, kept) => {
    const sessions = aHistory(1000);
    disk.reset({ copings: COPINGS, sessions, ...next });
    await relaunch();
    expect(state().problem).toBe(kept && 'damaged');
    await saveSession(aSession(1));
    expect(await relaunch()).toEqual({ copings: COPINGS, sessions: [...sessions, aSession(1)] });
    expect(setAside()).toEqual(kept ? [kept] : []);
  });
});

describe.each([
  ['getAllKeys', undefined],
  ['getItem', 'noticeSeen'],
  ['getItem', 'copings'],
  ['getItem', 'sessions'],
])('after %s(%s) throws', (method, key) => {
  const stored = { copings: COPINGS, sessions: [aSession(1)] };

  beforeEach(async () => {
    disk.reset(stored);
    disk.failOn(method, key);
    await openSavedData();
    disk.heal();
  });

  test('nothing is written until the next launch', async () => {
    expect(state()).toMatchObject({
      copings: [],
      sessions: [],
      problem: 'unreadable',
      isLoaded: true,
    });
    await expect(saveSession(aSession(2))).rejects.toThrow();
    await expect(readSavedData()).rejects.toThrow('restart the app');
    expect((await previewBackup(stored)).merge).toBeNull();
    await dismissMedicalNotice();
    expect(disk.writes).toEqual([]);
    expect(await relaunch()).toEqual(stored);
  });

  test('Replace overrides that', async () => {
    await replaceSavedData({ copings: COPINGS, sessions: [] });
    await saveSession(aSession(2));
    expect(state().problem).toBeNull();
    expect((await relaunch()).sessions).toEqual([aSession(2)]);
  });

  test('a wipe overrides that', async () => {
    await wipeSavedData();
    await saveSession(aSession(2));
    expect(shownData().sessions).toEqual([aSession(2)]);
    expect(disk.keys()).toEqual(['sessions']);
  });
});
