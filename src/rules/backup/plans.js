// What an import would store.
import { emptyBackup } from './file';
import { indexById } from './ids';
import { mergeCopings } from './mergeCopings';
import { MAX_ACTIVE_COPINGS, MAX_EXPORT_BYTES, MAX_VALUE_BYTES, MB } from '../../data/limits';
import { activeCopings } from '../copings/list';
import { withPlaceholders } from '../copings/placeholders';
import { UnreadableFile } from '../errors';
import { forEachPaced, forEachRunPaced } from '../pacing';
import { utf8Size } from '../text';

/**
 * @typedef {object} Plan
 * @property {import('../schema').Coping[]} copings
 * @property {import('../schema').Session[]} sessions
 * @property {number} joined How many of the file's copings became a local one of their name.
 * @property {number} archivedOverLimit
 * @property {string | null} tooLarge The size limit that it passes, as "your data past 40 MB".
 */

// Every stamp is as long as this one.
const ANY_STAMP = '2027-01-01T00:00:00.000+00:00';

async function limitPassedBy(copings, sessions) {
  if (utf8Size(JSON.stringify(copings)) > MAX_VALUE_BYTES)
    return `your copings past ${MAX_VALUE_BYTES / MB} MB`;

  // In the file, each run gives up its two brackets for one comma, and the last needs none.
  let bytes = utf8Size(emptyBackup(copings, ANY_STAMP)) - 1;
  await forEachRunPaced(sessions, (run) => (bytes += utf8Size(JSON.stringify(run)) - 1));
  return bytes > MAX_EXPORT_BYTES ? `your data past ${MAX_EXPORT_BYTES / MB} MB` : null;
}

/** The session, with each coping under the id that `idOf` gives for it. */
function repointed(session, idOf) {
  const { copingIds } = session;
  return copingIds.every((id) => idOf(id) === id)
    ? session
    : { ...session, copingIds: copingIds.map(idOf) };
}

/** @returns {Promise<Plan>} */
async function toPlan({ copings: listed, idOf, joined = 0 }, rows) {
  const sessions = [];
  await forEachPaced(rows, (session) => sessions.push(repointed(session, idOf)));

  const overLimit = new Set(activeCopings(listed).slice(MAX_ACTIVE_COPINGS));
  const copings = withPlaceholders(
    listed.map((coping) => (overLimit.has(coping) ? { ...coping, archived: true } : coping)),
    sessions,
  );
  const tooLarge = await limitPassedBy(copings, sessions);
  return { copings, sessions, joined, archivedOverLimit: overLimit.size, tooLarge };
}

export async function planMerge(local, backup) {
  const known = await indexById(local.sessions);
  const newSessions = [];
  await forEachPaced(backup.sessions, (session) => {
    if (known.find(session.id)) return;
    known.add(session);
    newSessions.push(session);
  });
  const merged = await mergeCopings(local.copings, backup, newSessions);
  return toPlan(merged, local.sessions.concat(newSessions));
}

export async function planReplace({ copings, sessions }) {
  const known = await indexById(copings);
  return toPlan({ copings, idOf: (id) => known.find(id)?.id ?? id }, sessions);
}

/** The plan, unless it passes a size limit. */
export function withinLimits(plan) {
  if (plan.tooLarge) throw new UnreadableFile(`It would bring ${plan.tooLarge}`);
  return plan;
}
