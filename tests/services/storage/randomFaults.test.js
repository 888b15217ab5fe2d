// Random use of the whole store, with kills, a full disk and damage, against a list of what the
// user has been told is saved.
import * as fc from 'fast-check';

import { storageProblemText } from '../../../src/rules/backup/wording';
import { saveCoping } from '../../../src/stores/savedCopings';
import { readSetAsideText, savedData, wipeSavedData } from '../../../src/stores/savedData';
import { annotateSession, removeSession, saveSession } from '../../../src/stores/savedSessions';
import { SEEDED } from '../../support/arbitraries';
import { COPINGS, aCoping, aHistory, aSession } from '../../support/histories';
import {
  launchWith,
  mergeBackup,
  relaunch,
  replaceWithBackup,
  shownData,
} from '../../support/launch';
import { disk } from '../../support/memoryStorage';

// With a small limit, 300 sessions need pages and the test stays quick.
jest.mock('../../../src/data/limits', () => ({
  ...jest.requireActual('../../../src/data/limits'),
  MAX_VALUE_BYTES: 80_000,
}));

const SIZES = [0, 4, 40, 280, 300, 600];

const backupOf = (pick, serial) => ({
  copings: [...COPINGS, aCoping(100 + serial)],
  sessions: aHistory(SIZES[pick % SIZES.length], { seed: 2 + serial }),
});

// Each gives the action, and the records that the user expects if it works.
const OPERATIONS = {
  save(rows, pick, serial) {
    const [coping] = shownData().copings;
    if (!coping) return OPERATIONS.addCoping(rows, pick, serial);
    const session = aSession(serial, { copingIds: [coping.id] });
    return [() => saveSession(session), [...rows, session]];
  },
  edit(rows, pick, serial) {
    const target = rows[pick % rows.length];
    const edits = { triggerId: 'work', note: `Edit ${serial}` };
    return [
      () => annotateSession(target?.id, edits),
      rows.map((row) => (row === target ? { ...row, ...edits } : row)),
    ];
  },
  delete(rows, pick) {
    const target = rows[pick % rows.length];
    return [() => removeSession(target?.id), rows.filter((row) => row !== target)];
  },
  addCoping: (rows, pick, serial) => [() => saveCoping(aCoping(500 + serial)), rows],
  merge(rows, pick, serial) {
    const backup = backupOf(pick, serial);
    return [() => mergeBackup(backup), [...rows, ...backup.sessions]];
  },
  replace(rows, pick, serial) {
    const backup = backupOf(pick, serial);
    return [() => replaceWithBackup(backup), backup.sessions];
  },
  wipe: () => [wipeSavedData, []],
};

const DAMAGES = {
  empty: (key) => disk.values.set(key, ''),
  loseValue: (key) => disk.values.set(key, null),
  cut: (key, pick) =>
    disk.values.set(
      key,
      disk.values
        .get(key)
        ?.trim()
        .slice(0, -1 - (pick % 90)) ?? null,
    ),
  remove: (key) => disk.values.delete(key),
};

const steps = fc.array(
  fc.noBias(
    fc.record({
      operation: fc.constantFrom(...Object.keys(OPERATIONS), 'save', 'delete', 'merge'),
      pick: fc.nat(9999),
      freeSpace: fc.constantFrom(Infinity, Infinity, Infinity, 0, 2000, 100_000),
      kill: fc.option(
        fc.record({ at: fc.nat(9), how: fc.constantFrom('before', 'after', 'inside') }),
        { freq: 2 },
      ),
      damage: fc.constantFrom(null, null, null, null, ...Object.keys(DAMAGES)),
    }),
  ),
  { minLength: 10, maxLength: 10 },
);

const textsOf = (rows) => rows.map((row) => JSON.stringify(row)).sort();
const isSame = (a, b) => textsOf(a).join() === textsOf(b).join();

/** The text of every session in a key that still parses. */
function wholeTexts(isCounted) {
  const rowsOf = (key) => {
    try {
      return [disk.read(key)].flat();
    } catch {
      return [];
    }
  };
  return new Set(textsOf(disk.keys().filter(isCounted).flatMap(rowsOf)));
}

/** Runs one operation. Returns every history that the user could fairly find afterwards. */
async function operate({ operation, pick, freeSpace, kill }, serial) {
  const before = shownData().sessions;
  const [act, after] = OPERATIONS[operation](before, pick, serial);
  disk.heal();
  disk.capacity = disk.used + freeSpace;
  disk.fault = (call, number) =>
    kill && number >= kill.at && (number === kill.at ? kill.how : 'before');
  const hasWorked = await act().then(
    () => true,
    () => false,
  );

  if (kill && disk.calls.length > kill.at) return [before, after];
  disk.heal();
  expect(hasWorked || freeSpace < Infinity).toBe(true);
  expect(isSame(shownData().sessions, hasWorked ? after : before)).toBe(true);
  return [hasWorked ? after : before];
}

async function checkNotice() {
  const { problem, hasSetAside, sessions, copings } = savedData.getState();
  expect(problem).not.toBe('unreadable');
  expect(hasSetAside).toBe((await readSetAsideText()) !== '');
  expect(new Set(sessions.map(({ id }) => id)).size).toBe(sessions.length);
  const copingIds = new Set(copings.map(({ id }) => id));
  expect(sessions.every((session) => session.copingIds.every((id) => copingIds.has(id)))).toBe(
    true,
  );
  if (!problem) return;

  const { detail } = storageProblemText({ problem, hasSetAside, recordCount: sessions.length });
  expect([parseInt(detail.replace(',', ''), 10) || 0, detail.includes('export')]).toEqual([
    sessions.length,
    hasSetAside,
  ]);
}

async function checkAfterDamage({ damage, pick }, histories) {
  const keys = disk.keys().filter((key) => !key.startsWith('setAside.'));
  const key = keys[pick % keys.length];
  DAMAGES[damage](key, pick);
  const whole = wholeTexts((name) => name.includes('sessions') && !name.startsWith('setAside.'));
  // Where the `next` keys stop counting, what only they hold is set aside.
  const hadNext = disk.keys().includes('next.sessions');

  const shown = new Set(textsOf((await relaunch()).sessions));
  const setAside = await readSetAsideText();
  const isKept = (text) =>
    shown.has(text) || !whole.has(text) || (hadNext && setAside.includes(text));
  expect(histories.some((rows) => textsOf(rows).every(isKept))).toBe(true);

  // A key that is removed, or a `next` key that is emptied, leaves no trace to report.
  const isTraceless = damage === 'remove' || key.startsWith('next.');
  const hasLoss = !histories.some((rows) => textsOf(rows).every((text) => shown.has(text)));
  if (hasLoss && !isTraceless) expect(savedData.getState().problem).toBe('damaged');
  return hasLoss;
}

test('every whole record that was not deleted is shown, and every notice is true', async () => {
  const seen = { kills: 0, losses: 0, rebuilds: 0 };

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...SIZES), steps, async (size, walk) => {
      await launchWith({ copings: COPINGS, sessions: aHistory(size) });
      for (const [serial, step] of walk.entries()) {
        const wasDamaged = savedData.getState().problem !== null;
        const histories = await operate(step, serial);
        const wasKilled = histories.length > 1;
        seen.kills += wasKilled;

        if (
          step.damage &&
          disk.keys().some((key) => !key.startsWith('setAside.')) &&
          !(wasKilled && wasDamaged)
        ) {
          const wasPaged = disk.values.get('sessions')?.startsWith('{');
          seen.losses += await checkAfterDamage(step, histories);
          seen.rebuilds += Boolean(wasPaged && !disk.values.get('sessions')?.endsWith('}'));
        } else if (wasKilled || step.pick % 2 === 0) {
          const { sessions } = await relaunch();
          expect(histories.some((rows) => isSame(rows, sessions))).toBe(true);
          if (!wasDamaged && step.operation !== 'wipe')
            expect(savedData.getState().problem).toBeNull();
        }
        await checkNotice();
      }
    }),
    { ...SEEDED, numRuns: 150, endOnFailure: true },
  );

  expect(Math.min(...Object.values(seen))).toBeGreaterThan(20);
});
