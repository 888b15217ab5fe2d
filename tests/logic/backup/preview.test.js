import { requireFileSize } from '../../../src/rules/backup/file';
import { planMerge, planReplace } from '../../../src/rules/backup/plans';
import { previewImport } from '../../../src/rules/backup/preview';
import { importedText, previewText } from '../../../src/rules/backup/wording';
import { activeCopings, moveCoping } from '../../../src/rules/copings/list';
import { withPlaceholders } from '../../../src/rules/copings/placeholders';
import { previewBackup, storeMerge } from '../../../src/stores/backups';
import { saveSession } from '../../../src/stores/savedSessions';
import { fixtureJson } from '../../support/fixtures';
import { COPINGS, aBackup, aCoping, aHistory, aSession } from '../../support/histories';
import { aLongHistory, launchWith, relaunch } from '../../support/launch';

const dataOf = ({ copings, sessions }) => ({ copings, sessions });
const merged = async (local, backup) => dataOf(await planMerge(local, backup));
const previewOf = async (local, backup) =>
  previewText(backup, await previewImport(local, backup)).split('\n\n');
const inUpperCase = (data) =>
  JSON.parse(JSON.stringify(data).replace(/\w{8}(-\w{4}){3}-\w{12}/g, (id) => id.toUpperCase()));

const OLD_PHONE = aBackup({ sessions: aHistory(30) });

test('the preview counts the names that Merge brings back, and the copings that it joins', async () => {
  const local = { copings: withPlaceholders([], OLD_PHONE.sessions), sessions: OLD_PHONE.sessions };
  expect((await previewOf(local, OLD_PHONE))[1]).toBe(
    'Merge keeps what you have. It would add nothing. It would bring back the names of 7 copings.',
  );
  local.copings.push(aCoping(70, { name: 'Walk' }));
  expect((await previewOf(local, OLD_PHONE))[1]).toMatch(
    /names of 7 copings\. It would join 1 coping to yours of the same name\.$/,
  );
});

test('an id in upper case is the same id', async () => {
  const upper = inUpperCase(OLD_PHONE);
  expect(await merged(OLD_PHONE, upper)).toEqual(dataOf(OLD_PHONE));
  expect(await merged(upper, OLD_PHONE)).toEqual(dataOf(upper));
  expect((await previewOf(OLD_PHONE, upper))[2]).toMatch('remove or change nothing');
  const mixed = await planReplace({ copings: upper.copings, sessions: OLD_PHONE.sessions });
  expect(mixed.copings).toEqual(upper.copings);
});

test('an unknown coping gets an archived placeholder', async () => {
  const idsOf = (rows) => rows.map(({ id }) => id).sort();
  const { copings } = await planReplace(fixtureJson('backups/accept/unknown-coping.json'));
  expect(idsOf(copings)).toEqual(idsOf(fixtureJson('backups/accept/small.json').copings));
  expect(copings.at(-1)).toMatchObject({ name: 'Unknown coping', archived: true });
});

test("copings over the limit are the file's last ones, and the preview and the message say so", async () => {
  const many = Array.from({ length: 25 }, (_, number) => aCoping(100 + number));
  const plan = await planMerge({ copings: COPINGS, sessions: [] }, { copings: many, sessions: [] });
  expect(activeCopings(plan.copings).map(({ id }) => id)).toEqual(
    [...COPINGS, ...many.slice(0, 23)].map(({ id }) => id),
  );
  expect(importedText(plan)).toBe(
    'You now have 0 records and 32 copings. 2 copings over the limit of 30 were archived.',
  );
  const file = aBackup({ copings: [...COPINGS.slice(1), ...many] });
  const [, merge, replace] = await previewOf({ copings: COPINGS, sessions: [] }, file);
  expect(merge).toMatch('It would archive 2 copings over the limit of 30.');
  expect(replace).toMatch(
    'It would archive 1 coping over the limit of 30. It would remove 1 coping.',
  );
});

test("the preview gives the file's date, what Merge adds and what Replace removes or changes", async () => {
  const [a, b, c] = aHistory(3);
  const local = {
    copings: [{ ...COPINGS[0], name: 'Box breathing' }, ...COPINGS.slice(1)],
    sessions: [a, { ...b, note: 'Added since' }],
  };
  expect(await previewOf(local, aBackup({ sessions: [b, c] }))).toEqual([
    'The file is from 6 January 2027, and has 2 records and 7 copings.',
    'Merge keeps what you have. It would add 1 record.',
    'Replace keeps only what is in the file. It would change 1 record and 1 coping to match the file, and remove 1 record.',
  ]);
});

test('the preview says when Replace would reset the order, and not for new numbers alone', async () => {
  const replaceText = async (copings) => (await previewOf({ copings, sessions: [] }, aBackup()))[2];
  expect(await replaceText(moveCoping(COPINGS, COPINGS[0].id, 1))).toMatch(
    /It would put your copings in the file's order\.$/,
  );
  const spread = COPINGS.map((coping) => ({ ...coping, order: 10 * coping.order }));
  expect(await replaceText(spread)).toMatch('remove or change nothing');
});

test('with unreadable data, the preview says that Replace removes all of it', async () => {
  expect((await previewOf(null, OLD_PHONE)).slice(1)).toEqual([
    "Your saved data can't be read right now, so Merge won't work.",
    'Replace keeps only what is in the file. It would remove all your saved data.',
  ]);
});

test('the limit of 40 MB is exact, and the preview says which way it rules out', async () => {
  const sessions = aLongHistory(1, 70_000);
  const sizeOf = (rows) => Buffer.byteLength(JSON.stringify(aBackup({ sessions: rows })));
  let excess = sizeOf(sessions) - 40_000_000;
  for (const session of sessions) {
    // In place of a three-byte character, 'é' saves one byte.
    const count = Math.min(100, excess);
    session.note = 'é'.repeat(count) + session.note.slice(count);
    excess -= count;
  }
  expect(sizeOf(sessions)).toBe(40_000_000);

  const local = { copings: COPINGS, sessions: aHistory(1, { seed: 2 }) };
  expect((await previewOf(local, aBackup({ sessions }))).slice(1)).toEqual([
    "Merge isn't possible: it would bring your data past 40 MB.",
    'Replace keeps only what is in the file. It would remove 1 record.',
  ]);
  sessions[0].note = `長${sessions[0].note.slice(1)}`;
  await expect(previewOf(local, aBackup({ sessions }))).rejects.toThrow(
    'It would bring your data past 40 MB',
  );
});

test('the limits on the file and on the copings', async () => {
  const copings = Array.from({ length: 10_000 }, (_, number) => aCoping(number));
  expect(() => requireFileSize(50_000_000)).not.toThrow();
  expect(() => requireFileSize(50_000_001)).toThrow('It is larger than 50 MB');
  await expect(previewImport(OLD_PHONE, { copings, sessions: [] })).rejects.toThrow('past 1.5 MB');
});

test('the preview speaks of a join only while it would move a record', async () => {
  const file = aBackup({ sessions: [aSession(1)] });
  const own = COPINGS.map(({ name }, number) => aCoping(70 + number, { name }));
  const local = { copings: own, sessions: [] };
  expect((await previewOf(local, file))[1]).toMatch('add 1 record. It would join 1 coping to');
  expect((await previewOf(await merged(local, file), file))[1]).toBe(
    'Merge keeps what you have. It would add nothing.',
  );
});

test('the preview says that a coping whose name is in use comes in archived', async () => {
  const local = { copings: [{ ...COPINGS[0], name: 'Walk' }], sessions: [] };
  expect((await previewOf(local, aBackup()))[1]).toMatch(
    'add 6 copings. It would archive 1 coping whose name is in use.',
  );
});

test('a Merge that was planned before a save is refused, and loses nothing', async () => {
  await launchWith({ copings: COPINGS, sessions: [] });
  const { merge } = await previewBackup(OLD_PHONE);
  await saveSession(aSession(1));
  await expect(storeMerge(merge)).rejects.toThrow('import the file again');
  expect((await relaunch()).sessions).toEqual([aSession(1)]);
});
