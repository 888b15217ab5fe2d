import { indexById } from './ids';
import { activeCopings, appendCopings, inOrder } from '../copings/list';
import { nameKey } from '../copings/names';
import { isPlaceholder } from '../copings/placeholders';
import { forEachPaced } from '../pacing';

const realOf = (copings) => copings.filter((coping) => !isPlaceholder(coping));

/** The file's copings that any of these sessions uses. */
async function usedBy(sessions, inFile) {
  const used = new Set();
  await forEachPaced(sessions, ({ copingIds }) =>
    copingIds.forEach((id) => used.add(inFile.find(id))),
  );
  return used;
}

/** By name, the local copings that one in the file may join: those that the file lacks. */
async function joinableByName(local, incoming) {
  const realInFile = await indexById(realOf(incoming));
  const joinable = realOf(local).filter(({ id }) => !realInFile.find(id));
  // The last entry wins, so an active coping wins over an archived one.
  const ranked = [...joinable, ...activeCopings(joinable).reverse()];
  return new Map(ranked.map((coping) => [nameKey(coping.name), coping]));
}

/**
 * The local copings and the file's as one list.
 * @param {import('../schema').Coping[]} local
 * @param {import('../schema').Data} backup
 * @param {import('../schema').Session[]} newSessions Those in the file that are not here yet.
 * @returns The `copings`, the id there that `idOf` gives for any other, and how many were `joined`.
 */
export async function mergeCopings(local, backup, newSessions) {
  const known = await indexById(local);
  const inFile = await indexById(backup.copings);
  const joinable = await joinableByName(local, backup.copings);
  const used = await usedBy(backup.sessions, inFile);
  const needed = await usedBy(newSessions, inFile);

  const placeholders = new Set(local.filter(isPlaceholder));
  const replaced = new Set();
  const joinedTo = new Map();
  const added = [];

  await forEachPaced(inOrder(backup.copings), (coping) => {
    const same = known.find(coping.id);
    if (same) {
      if (isPlaceholder(coping) || !placeholders.delete(same)) return;
      replaced.add(same);
    } else {
      // Its sessions are all here under another id: an earlier Merge joined it.
      if (used.has(coping) && !needed.has(coping)) return;
      known.add(coping);
    }
    const entry = same ?? coping;
    const namesake = !isPlaceholder(coping) && joinable.get(nameKey(coping.name));
    if (namesake) joinedTo.set(entry, namesake);
    else added.push({ ...coping, id: entry.id });
  });

  const kept = replaced.size > 0 ? local.filter((coping) => !replaced.has(coping)) : local;
  return {
    copings: appendCopings(kept, added),
    joined: joinedTo.size,
    idOf(id) {
      const entry = known.find(id);
      return (joinedTo.get(entry) ?? entry)?.id ?? id;
    },
  };
}
