import * as fc from 'fast-check';

import { SUGGESTIONS } from '../../../src/data/suggestions';
import { planMerge } from '../../../src/rules/backup/plans';
import { activeCopings } from '../../../src/rules/copings/list';
import { nameKey } from '../../../src/rules/copings/names';
import { isPlaceholder, withPlaceholders } from '../../../src/rules/copings/placeholders';
import { summarize } from '../../../src/rules/stats';
import { acceptSuggestions } from '../../../src/stores/savedCopings';
import { savedData } from '../../../src/stores/savedData';
import { SEEDED, anySavedData, dataWithNamesakes, slotOf } from '../../support/arbitraries';
import { COPINGS, aBackup, aCoping, aHistory, aSession } from '../../support/histories';
import { mergeBackup, relaunch, shownData } from '../../support/launch';
import { disk } from '../../support/memoryStorage';

const dataOf = ({ copings, sessions }) => ({ copings, sessions });
const merged = async (local, backup) => dataOf(await planMerge(local, backup));
const using = (coping, number) => aSession(number, { copingIds: [coping.id] });
const OLD_PHONE = aBackup({ sessions: aHistory(30) });
const WALK = COPINGS[2];

test('Merge twice equals Merge once, and every local row stays as it was', () =>
  fc.assert(
    fc.asyncProperty(anySavedData, anySavedData, fc.nat(5), async (local, other, kept) => {
      const backup = { ...other, copings: other.copings.slice(kept) };
      const once = await merged(local, backup);
      expect(await merged(once, backup)).toEqual(once);
      expect(once.sessions.slice(0, local.sessions.length)).toEqual(local.sessions);
      expect(once.copings).toEqual(local.copings);
    }),
    SEEDED,
  ));

describe('among copings that share ids and names', () => {
  const realOf = ({ copings }) => copings.filter((coping) => !isPlaceholder(coping));
  const hasReal = (data, { id }) => realOf(data).some((coping) => coping.id === id);
  const always = (check) =>
    fc.assert(
      fc.asyncProperty(dataWithNamesakes, dataWithNamesakes, async (local, backup) =>
        check(local, backup, await merged(local, backup)),
      ),
      { ...SEEDED, numRuns: 1000 },
    );

  test('no Merge adds a namesake, unless the file has both', async () => {
    let exceptions = 0;
    await always((local, backup, result) => {
      for (const added of realOf(result).filter((coping) => !hasReal(local, coping))) {
        const namesakes = realOf(result).filter(
          (other) => other !== added && nameKey(other.name) === nameKey(added.name),
        );
        const slotsInFile = realOf(backup).map(slotOf);
        expect(namesakes.filter((other) => !slotsInFile.includes(slotOf(other)))).toEqual([]);
        exceptions += namesakes.length;
      }
    });
    expect(exceptions).toBeGreaterThan(20);
  });

  test('no Merge makes a second active coping of one name', () =>
    always((local, backup, result) => {
      const twinsIn = ({ copings }) => {
        const keys = activeCopings(copings).map(({ name }) => nameKey(name));
        return keys.length - new Set(keys).size;
      };
      expect(twinsIn(result)).toBe(twinsIn(local));
    }));

  test('no record or named coping is lost, and a second Merge changes nothing', () =>
    always(async (local, backup, result) => {
      const idsOf = (...lists) => new Set(lists.flat().map(({ id }) => id));
      expect(idsOf(result.sessions)).toEqual(idsOf(local.sessions, backup.sessions));
      expect(realOf(local).filter((coping) => !hasReal(result, coping))).toEqual([]);
      expect(withPlaceholders(result.copings, result.sessions)).toBe(result.copings);
      expect(await merged(result, backup)).toEqual(result);
    }));
});

test('a coping typed by hand joins the one of its name in the file, whatever its guide', async () => {
  const typed = aCoping(70, { name: 'wALK', guideType: 'generic' });
  const local = { copings: [typed], sessions: [using(typed, 1)] };
  const { copings, sessions } = await merged(local, {
    copings: [WALK],
    sessions: [using(WALK, 2), using(WALK, 3)],
  });
  expect(copings).toEqual([typed]);
  expect(summarize(sessions, new Date()).ranking).toMatchObject([{ copingId: typed.id, uses: 3 }]);
});

test('two copings of one name that the file keeps apart stay apart', async () => {
  const twin = aCoping(70, { name: 'Walk' });
  const backup = { copings: [WALK, twin], sessions: [using(twin, 1)] };
  const { copings, sessions } = await merged({ copings: [WALK], sessions: [] }, backup);
  expect([copings.map(({ id }) => id), sessions]).toEqual([[WALK.id, twin.id], backup.sessions]);
});

test('placeholders do not join each other', async () => {
  const unknown = (number) => {
    const sessions = [using(aCoping(number), number)];
    return { copings: withPlaceholders([], sessions), sessions };
  };
  expect((await merged(unknown(71), unknown(72))).copings).toHaveLength(2);
});

describe('once a Merge has joined two copings', () => {
  const own = aCoping(70, { name: 'Walk' });
  const backup = { copings: [WALK], sessions: [using(WALK, 1), using(WALK, 2)] };
  const sessions = [using(own, 1), using(own, 2)];

  test('a rename and a deleted record bring back no twin under the old name', async () => {
    const copings = [{ ...own, name: 'Stroll' }];
    expect(await merged({ copings, sessions: sessions.slice(0, 1) }, backup)).toEqual({
      copings,
      sessions,
    });
  });

  test('the same file brings the name back after damage to the copings', async () => {
    const result = await merged({ copings: withPlaceholders([], sessions), sessions }, backup);
    expect(result).toEqual({ copings: [{ ...WALK, id: own.id, order: 0 }], sessions });
  });

  test('a session that lists another number of copings is no trace of it', async () => {
    const copings = [{ ...own, name: 'Stroll' }];
    const twice = aSession(1, { copingIds: [own.id, own.id] });
    expect((await merged({ copings, sessions: [twice] }, backup)).copings).toHaveLength(2);
  });
});

test('a deleted coping comes back archived, if another has taken its name', async () => {
  const [first, second] = COPINGS;
  const renamed = { ...first, name: second.name };
  expect(
    await merged({ copings: [renamed], sessions: [] }, { copings: [first, second], sessions: [] }),
  ).toEqual({ copings: [renamed, { ...second, archived: true }], sessions: [] });
});

test.each([
  ['an active one before an archived one', [false, true], 0],
  ['also when the archived one is first', [true, false], 1],
  ['the first of two active ones', [false, false], 0],
])('of two local namesakes, a coping joins %s', async (_, areArchived, place) => {
  const copings = areArchived.map((archived, at) => aCoping(70 + at, { name: 'Walk', archived }));
  const file = { copings: [WALK], sessions: [using(WALK, 1)] };
  expect((await merged({ copings, sessions: [] }, file)).sessions).toEqual([
    using(copings[place], 1),
  ]);
});

describe('after damage to the copings', () => {
  beforeEach(() => {
    disk.reset({ copings: '[{"cut', sessions: OLD_PHONE.sessions });
    return relaunch();
  });

  test('Merge brings their names back, and ends the notice', async () => {
    await mergeBackup(OLD_PHONE);
    expect(shownData()).toEqual(dataOf(OLD_PHONE));
    expect(savedData.getState()).toMatchObject({ problem: null, hasSetAside: true });
  });

  test('the notice stays after a Merge that brings nothing back', async () => {
    disk.reset({ copings: COPINGS, sessions: '[{"cut' });
    await relaunch();
    await mergeBackup(aBackup());
    expect(savedData.getState().problem).toBe('damaged');
  });

  test('the notice stays while a coping still has no name', async () => {
    await mergeBackup({ copings: COPINGS.slice(1), sessions: [] });
    expect(savedData.getState().problem).toBe('damaged');
  });

  test('ideas that were taken again get their old records, and are not doubled', async () => {
    const namesIn = ({ copings, sessions }) =>
      sessions.map(({ copingIds }) => copingIds.map((id) => copings.find((c) => c.id === id).name));
    await acceptSuggestions(SUGGESTIONS);
    const ideas = shownData().copings.filter((coping) => !isPlaceholder(coping));
    await mergeBackup(OLD_PHONE);
    const data = await relaunch();
    expect(data.copings.map(({ id }) => id)).toEqual(ideas.map(({ id }) => id));
    expect(namesIn(data)).toEqual(namesIn(OLD_PHONE));
  });
});
