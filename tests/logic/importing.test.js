import * as fc from 'fast-check';

import { requireFileSize } from '../../src/rules/backup/file';
import { planMerge, planReplace } from '../../src/rules/backup/plans';
import { previewImport } from '../../src/rules/backup/preview';
import { importedText, previewText } from '../../src/rules/backup/wording';
import { activeCopings } from '../../src/rules/copings/list';
import { withPlaceholders } from '../../src/rules/copings/placeholders';
import { summarize } from '../../src/rules/stats';
import { mergeBackup, replaceWithBackup } from '../../src/stores/backups';
import { SEEDED, anySavedData } from '../support/arbitraries';
import { fixtureJson } from '../support/fixtures';
import { COPINGS, aBackup, aCoping, aHistory, aSession } from '../support/histories';
import { aLongHistory, launchWith } from '../support/launch';
import { disk } from '../support/memoryStorage';

const dataOf = ({ copings, sessions }) => ({ copings, sessions });
const merged = async (local, backup) => dataOf(await planMerge(local, backup));
const previewOf = async (local, backup) =>
  previewText(backup, await previewImport(local, backup)).split('\n\n');
const inUpperCase = (data) =>
  JSON.parse(JSON.stringify(data).replace(/\w{8}(-\w{4}){3}-\w{12}/g, (id) => id.toUpperCase()));

const OLD_PHONE = aBackup({ sessions: aHistory(30) });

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

test('an idea taken on a new phone is the same coping as on the old one', async () => {
  const idea = aCoping(70, { name: 'deep BREATH', guideType: 'breathe' });
  const local = { copings: [idea], sessions: [aSession(1, { copingIds: [idea.id] })] };
  const backup = aBackup({ sessions: [aSession(2), aSession(3)] });
  const once = await merged(local, backup);

  expect(once.copings.map(({ name }) => name)).toEqual(
    [idea, ...COPINGS.slice(1)].map(({ name }) => name),
  );
  expect(summarize(once.sessions, new Date()).ranking).toMatchObject([
    { copingId: idea.id, uses: 3 },
  ]);
  expect(await merged(once, backup)).toEqual(once);
});

test('another guide, or a placeholder, is another coping', async () => {
  const local = withPlaceholders(
    [aCoping(70, { name: 'Walk' })],
    [aSession(1, { copingIds: [aCoping(71).id] })],
  );
  const incoming = withPlaceholders([COPINGS[2]], [aSession(1, { copingIds: [aCoping(72).id] })]);
  expect(
    (await merged({ copings: local, sessions: [] }, { copings: incoming, sessions: [] })).copings,
  ).toHaveLength(4);
});

test('after damage to the copings, Merge brings their names back', async () => {
  const local = { copings: withPlaceholders([], OLD_PHONE.sessions), sessions: OLD_PHONE.sessions };
  expect(await merged(local, OLD_PHONE)).toEqual(dataOf(OLD_PHONE));
  expect((await previewOf(local, OLD_PHONE))[1]).toBe(
    'Merge would add nothing. It would bring back the names of 7 copings.',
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

test("copings over the limit are the file's last ones, and the message says so", async () => {
  const many = Array.from({ length: 25 }, (_, number) => aCoping(100 + number));
  const plan = await planMerge({ copings: COPINGS, sessions: [] }, { copings: many, sessions: [] });
  expect(activeCopings(plan.copings).map(({ id }) => id)).toEqual(
    [...COPINGS, ...many.slice(0, 23)].map(({ id }) => id),
  );
  expect(importedText(plan)).toBe(
    'You now have 0 records and 32 copings. 2 copings over the limit of 30 were archived.',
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
    'Merge would add 1 record.',
    'Replace keeps only what is in the file. It would remove 1 record, and change 1 record and 1 coping to match the file.',
  ]);
});

test('past a size limit, nothing is written', async () => {
  const copings = Array.from({ length: 10_000 }, (_, number) => aCoping(number));
  await launchWith({ copings: COPINGS, sessions: [] });
  expect(() => requireFileSize(50_000_000)).not.toThrow();
  expect(() => requireFileSize(50_000_001)).toThrow('It is larger than 50 MB');
  await expect(
    replaceWithBackup({ copings: COPINGS, sessions: aLongHistory(1, 75_000) }),
  ).rejects.toThrow('past 40 MB');
  await expect(mergeBackup({ copings, sessions: [] })).rejects.toThrow('past 1.5 MB');
  expect(disk.writes).toEqual([]);
});
