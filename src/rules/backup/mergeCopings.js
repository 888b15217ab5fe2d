import { indexById } from './ids';
import { activeCopings, appendCopings, inOrder } from '../copings/list';
import { nameKey } from '../copings/names';
import { isPlaceholder } from '../copings/placeholders';
import { forEachPaced } from '../pacing';

const realOf = (copings) => copings.filter((coping) => !isPlaceholder(coping));

/**
 * For each id in the file that is not here, the local coping that stands in its place in a session
 * that both have. That is the trace of an earlier Merge that joined the two.
 */
async function standInsOf(sharedSessions, known) {
  const standIns = new Map();
  await forEachPaced(sharedSessions, ([here, inFile]) => {
    if (here.copingIds.length !== inFile.copingIds.length) return;
    inFile.copingIds.forEach((id, place) => {
      if (!known.find(id) && !standIns.has(id.toLowerCase()))
        standIns.set(id.toLowerCase(), known.find(here.copingIds[place]));
    });
  });
  return standIns;
}

/** By name, the local copings that one in the file may join: those that the file lacks. */
async function joinableByName(local, incoming) {
  const realInFile = await indexById(realOf(incoming));
  const joinable = realOf(local).filter(({ id }) => !realInFile.find(id));
  // The last entry wins, so an active coping wins over an archived one.
  const ranked = [...joinable, ...activeCopings(joinable).reverse()];
  return new Map(ranked.map((coping) => [nameKey(coping.name), coping]));
}

/** No coping comes in active beside an active one of its name. */
function withNamesakesArchived(added, kept) {
  const taken = new Set(activeCopings(kept).map(({ name }) => nameKey(name)));
  return added.map((coping) => {
    if (coping.archived) return coping;
    if (taken.has(nameKey(coping.name))) return { ...coping, archived: true };
    taken.add(nameKey(coping.name));
    return coping;
  });
}

/**
 * The local copings and the file's as one list.
 * @param {import('../schema').Coping[]} local
 * @param {import('../schema').Coping[]} incoming
 * @param {import('../schema').Session[][]} sharedSessions Each is the local row and the file's.
 * @returns The `copings`, the id there that `idOf` gives for any other, the ids that were `joined`
 *   to another by name, and how many `namesakes` came in archived.
 */
export async function mergeCopings(local, incoming, sharedSessions) {
  const known = await indexById(local);
  const standIns = await standInsOf(sharedSessions, known);
  const joinable = await joinableByName(local, incoming);
  const entryOf = (id) => standIns.get(id.toLowerCase()) ?? known.find(id);

  const placeholders = new Set(local.filter(isPlaceholder));
  const replaced = new Set();
  const joinedTo = new Map();
  const added = [];

  await forEachPaced(inOrder(incoming), (coping) => {
    const same = entryOf(coping.id);
    if (same) {
      if (isPlaceholder(coping) || !placeholders.delete(same)) return;
      replaced.add(same);
    } else {
      known.add(coping);
    }
    const entry = same ?? coping;
    const namesake = !isPlaceholder(coping) && joinable.get(nameKey(coping.name));
    if (namesake) joinedTo.set(entry, namesake);
    else added.push({ ...coping, id: entry.id });
  });

  const kept = replaced.size > 0 ? local.filter((coping) => !replaced.has(coping)) : local;
  const arriving = withNamesakesArchived(added, kept);
  return {
    copings: appendCopings(kept, arriving),
    joined: [...joinedTo.keys()].map(({ id }) => id),
    namesakes: arriving.filter((coping, index) => coping !== added[index]).length,
    idOf(id) {
      const entry = entryOf(id);
      return (joinedTo.get(entry) ?? entry)?.id ?? id;
    },
  };
}
