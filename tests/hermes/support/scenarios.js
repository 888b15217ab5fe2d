// Each export runs on both engines, with JSON in and JSON out.
import { nameProblem, shownName } from '../../../src/rules/copings/names';
import { listRecords } from '../../../src/rules/recordList';
import { reduceDraft } from '../../../src/rules/session/draft';
import { screensOf } from '../../../src/rules/session/screens';
import { beginPath, followPath } from '../../../src/rules/session/strokes';
import { supportText } from '../../../src/rules/session/wording';
import { summarize } from '../../../src/rules/stats';
import { dayOfDate, shiftDay } from '../../../src/rules/time/days';
import { readStamp, toStamp } from '../../../src/rules/time/stamps';
import { dayHeading } from '../../../src/rules/time/wording';
import { averageText, levelText, numberText, percentText } from '../../../src/rules/wording';
import { exportBackup, openBackup } from '../../../src/stores/backups';
import { deriveAhead, monthsOf } from '../../../src/stores/derived';
import { annotateSession, saveSession } from '../../../src/stores/savedSessions';
import { COPINGS, aBackup, aSession, idOf } from '../../support/histories';
import { aLongHistory, mergeBackup, relaunch, shownData } from '../../support/launch';
import { fileOf, takePieces } from '../../support/memoryFiles';
import { disk } from '../../support/memoryStorage';
import sentencesOf from '../../support/statsSentences';

const upTo = (length) => Array.from({ length }, (_, index) => index);

export const stats = (cases) =>
  cases.map(({ sessions, now }) => summarize(sessions, new Date(now)));

export const statsWithWords = (cases) =>
  cases.map(({ sessions, now }) => [
    summarize(sessions, new Date(now)),
    sessions.length > 0 &&
      [true, false].map((is24Hour) => sentencesOf(sessions, new Date(now), is24Hour)),
  ]);

export async function recordRows(sessions) {
  // A launch would drop the rows that share an id.
  const distinct = sessions.map((session, index) => ({ ...session, id: idOf(index, 1) }));
  disk.reset({ copings: COPINGS, sessions: distinct });
  await relaunch();
  await deriveAhead();
  await saveSession(aSession(1));
  const list = listRecords(monthsOf(shownData().sessions), {
    row: 80,
    heading: 30,
    note: 20,
    tag: 7,
  });
  return upTo(list.count).map(list.rowAt);
}

export const names = (texts) =>
  texts.map((name) => [nameProblem({ name }, COPINGS), shownName({ name })]);

export const draftWalks = (walks) =>
  walks.map((actions) => {
    let draft = null;
    return actions.map((action) => {
      draft = reduceDraft(draft, action);
      return [draft, screensOf(draft)];
    });
  });

export const strokes = (paths) =>
  paths.map(([first, ...others]) => others.reduce(followPath, beginPath(first)).strokes);

export const times = ({ instants, texts }) => ({
  stamps: instants.map((instant) => toStamp(new Date(instant))),
  days: instants.map((instant) => dayOfDate(new Date(instant))),
  read: texts.map(readStamp),
  headings: upTo(800).map((back) => dayHeading(shiftDay(20280305, -back), 20280305)),
});

export const wording = () =>
  upTo(41).map((whole) =>
    upTo(whole + 1).map((part) => [
      percentText(part, whole),
      averageText(part / (whole + 1)),
      levelText(part / 2),
      numberText(part ** 4),
      supportText({ before: 2 * part, after: 100 - 2 * whole }),
    ]),
  );

export async function readFiles(files) {
  const results = [];
  for (const bytes of files)
    results.push(await openBackup(fileOf(new Uint8Array(bytes))).catch(({ message }) => message));
  return results;
}

/** An import that needs pages, a save, an edit, a reload and an export. */
export async function roundTrip() {
  const sessions = aLongHistory();
  disk.reset();
  await relaunch();
  await mergeBackup(
    await openBackup(fileOf(new TextEncoder().encode(JSON.stringify(aBackup({ sessions }))))),
  );
  await saveSession(aSession(1));
  await annotateSession(sessions[300].id, { triggerId: 'work', note: ' 🇯🇵 é ' });
  await relaunch();
  const { exportedAt, ...exported } = JSON.parse((await exportBackup(takePieces)).join(''));
  return { exported, pageSizes: disk.read('sessions').pages.map((key) => disk.read(key).length) };
}
