// What an import would store.
import { emptyBackup } from './file';
import { indexById } from './ids';
import { MAX_ACTIVE_COPINGS, MAX_EXPORT_BYTES, MAX_VALUE_BYTES, MB } from '../../data/limits';
import { activeCopings, appendCopings, inOrder } from '../copings/list';
import { nameKey } from '../copings/names';
import { isPlaceholder, withPlaceholders } from '../copings/placeholders';
import { UnreadableFile } from '../errors';
import { forEachPaced } from '../pacing';
import { utf8Size } from '../text';

/** @typedef {import('../schema').Data & { archivedOverLimit: number }} Plan */

// Every stamp is as long as this one.
const ANY_STAMP = '2027-01-01T00:00:00.000+00:00';

/** @returns {Plan} */
function toPlan(copings, sessions) {
  const overLimit = new Set(activeCopings(copings).slice(MAX_ACTIVE_COPINGS));
  const capped = copings.map((coping) =>
    overLimit.has(coping) ? { ...coping, archived: true } : coping,
  );
  return {
    copings: withPlaceholders(capped, sessions),
    sessions,
    archivedOverLimit: overLimit.size,
  };
}

/** The session, with each coping under the id that `idOf` gives for it. */
function repointed(session, idOf) {
  const { copingIds } = session;
  return copingIds.every((id) => idOf(id) === id)
    ? session
    : { ...session, copingIds: copingIds.map(idOf) };
}

const likenessOf = ({ name, guideType }) => `${guideType} ${nameKey(name)}`;

/** The local copings and the file's as one list, and the id there of each id in the file. */
async function mergeCopings(local, incoming) {
  const known = await indexById(local);
  const real = local.filter((coping) => !isPlaceholder(coping));
  // The last entry wins, so an active coping wins over an archived one.
  const byLikeness = new Map(
    [...real, ...activeCopings(real).reverse()].map((coping) => [likenessOf(coping), coping]),
  );
  const placeholders = new Set(local.filter(isPlaceholder));
  const replaced = new Set();
  const added = [];

  await forEachPaced(inOrder(incoming), (coping) => {
    const same = known.find(coping.id);
    const alike = !isPlaceholder(coping) && byLikeness.get(likenessOf(coping));
    if (same) {
      if (isPlaceholder(coping) || !placeholders.delete(same)) return;
      replaced.add(same);
      added.push({ ...coping, id: same.id });
    } else if (alike) {
      known.add({ id: coping.id, joinedTo: alike.id });
    } else {
      known.add(coping);
      added.push(coping);
    }
  });

  const idOf = (id) => {
    const coping = known.find(id);
    return coping?.joinedTo ?? coping?.id ?? id;
  };
  return {
    copings: appendCopings(
      replaced.size > 0 ? local.filter((coping) => !replaced.has(coping)) : local,
      added,
    ),
    idOf,
  };
}

export async function planMerge(local, backup) {
  const { copings, idOf } = await mergeCopings(local.copings, backup.copings);
  const known = await indexById(local.sessions);
  const sessions = local.sessions.slice();
  await forEachPaced(backup.sessions, (session) => {
    if (known.find(session.id)) return;
    known.add(session);
    sessions.push(repointed(session, idOf));
  });
  return toPlan(copings, sessions);
}

export async function planReplace(backup) {
  const known = await indexById(backup.copings);
  const idOf = (id) => known.find(id)?.id ?? id;
  const sessions = [];
  await forEachPaced(backup.sessions, (session) => sessions.push(repointed(session, idOf)));
  return toPlan(backup.copings, sessions);
}

/** `sessionBytes` is the size of the plan's sessions as a JSON array. */
export function requireWithinLimits(copings, sessionBytes) {
  if (utf8Size(JSON.stringify(copings)) > MAX_VALUE_BYTES) {
    throw new UnreadableFile(`It would bring your copings past ${MAX_VALUE_BYTES / MB} MB`);
  }
  if (utf8Size(emptyBackup(copings, ANY_STAMP)) - '[]'.length + sessionBytes > MAX_EXPORT_BYTES) {
    throw new UnreadableFile(`It would bring your data past ${MAX_EXPORT_BYTES / MB} MB`);
  }
}
