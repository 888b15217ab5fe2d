// What an import would store.
import { emptyBackup } from './file';
import { createIdIndex, indexById } from './ids';
import { mergeCopings } from './mergeCopings';
import { MAX_ACTIVE_COPINGS, MAX_EXPORT_BYTES, MAX_VALUE_BYTES, MB } from '../../data/limits';
import { activeCopings } from '../copings/list';
import { withPlaceholders } from '../copings/placeholders';
import { forEachPaced, forEachRunPaced } from '../pacing';
import { utf8Size } from '../text';

/**
 * @typedef {object} Plan
 * @property {import('../schema').Coping[]} copings
 * @property {import('../schema').Session[]} sessions
 * @property {number} joined How many of the file's copings bring records to a local one of their name.
 * @property {number} namesakes How many come in archived, as an active one has their name.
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
async function toPlan({ copings: listed, idOf, joined = 0, namesakes = 0 }, rows) {
  const sessions = [];
  await forEachPaced(rows, (session) => sessions.push(repointed(session, idOf)));

  const overLimit = new Set(activeCopings(listed).slice(MAX_ACTIVE_COPINGS));
  const copings = withPlaceholders(
    listed.map((coping) => (overLimit.has(coping) ? { ...coping, archived: true } : coping)),
    sessions,
  );
  const tooLarge = await limitPassedBy(copings, sessions);
  return { copings, sessions, joined, namesakes, archivedOverLimit: overLimit.size, tooLarge };
}

/** A join that moves no record changes nothing, and may have been made long ago. */
async function countUsed(ids, sessions) {
  const unseen = new Set(ids.map((id) => id.toLowerCase()));
  if (unseen.size > 0)
    await forEachPaced(sessions, ({ copingIds }) =>
      copingIds.forEach((id) => unseen.delete(id.toLowerCase())),
    );
  return ids.length - unseen.size;
}

export async function planMerge(local, backup) {
  const known = await indexById(local.sessions);
  const arrived = createIdIndex();
  const [shared, newSessions] = [[], []];
  await forEachPaced(backup.sessions, (session) => {
    const here = known.find(session.id);
    if (here) shared.push([here, session]);
    else if (!arrived.find(session.id)) {
      arrived.add(session);
      newSessions.push(session);
    }
  });

  const merged = await mergeCopings(local.copings, backup.copings, shared);
  const sessions = local.sessions.concat(newSessions);
  return toPlan({ ...merged, joined: await countUsed(merged.joined, sessions) }, sessions);
}

export async function planReplace({ copings, sessions }) {
  const known = await indexById(copings);
  return toPlan({ copings, idOf: (id) => known.find(id)?.id ?? id }, sessions);
}
