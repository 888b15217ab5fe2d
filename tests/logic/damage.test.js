import { mergeBackup } from '../../src/stores/backups';
import {
  dismissMedicalNotice,
  savedData,
  openSavedData,
  readSavedData,
  readSetAsideText,
  replaceSavedData,
  wipeSavedData,
} from '../../src/stores/savedData';
import { saveSession } from '../../src/stores/savedSessions';
import { COPINGS, aSession } from '../support/histories';
import { aLongHistory, launchWith, relaunch, shownData } from '../support/launch';
import { disk } from '../support/memoryStorage';

const state = savedData.getState;
const setAside = () =>
  disk
    .keys()
    .filter((key) => key.startsWith('setAside.'))
    .map((key) => disk.values.get(key));

describe('corrupt data', () => {
  test.each(['[{"id":', '{"a":1}', 'null', ''])(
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

  test.each(['{"pages":["sess', null])(
    'the pages of the index %j are set aside before any sweep',
    async (index) => {
      const sessions = aLongHistory();
      await launchWith({ copings: COPINGS, sessions });
      disk.values.set('sessions', index);
      await relaunch();
      await saveSession(aSession(1));
      await relaunch();
      const text = await readSetAsideText();
      expect(sessions.filter(({ id }) => !text.includes(id))).toEqual([]);
    },
  );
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
    await expect(mergeBackup(stored)).rejects.toThrow('restart the app');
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
