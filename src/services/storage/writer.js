// Moves storage from one whole state to the next:
//
// 1. Set damaged text aside, and make `copings` and `sessions` hold what the app is showing.
// 2. Write the new pages, under new keys. Nothing lists them yet, so a launch would not see them.
// 3. Write the list that changes or, if both do, the two `next` keys. From here the change counts.
// 4. Copy the `next` keys to `copings` and `sessions`, and remove them and the unlisted pages.
//
// A kill at any point leaves the whole old state or the whole new one. What a full disk leaves of
// step 4 becomes step 1 of the next change, which fails until there is room.
import { COPINGS, NEXT_COPINGS, NEXT_SESSIONS, SESSIONS, isPageKey } from './keys';
import { createLedger } from './ledger';
import { layOut, paginate } from './pages';
import { MAX_VALUE_BYTES } from '../../data/limits';
import { Refusal } from '../../rules/errors';
import { utf8Size } from '../../rules/text';
import { reportIfFault } from '../failures';

const MAIN = { copings: COPINGS, sessions: SESSIONS };
const NEXT = { copings: NEXT_COPINGS, sessions: NEXT_SESSIONS };
const NO_ROOM_FOR_COPINGS = 'There is no room for more copings. Delete some archived ones.';

const storedPagesOf = (layout) => (layout?.isPaged ? layout.pages : []);
const changesBoth = (from, to) => from?.copings !== to.copings && from?.sessions !== to.sessions;

/**
 * Calls must not overlap.
 * @param {import('./load').Found} found
 */
export function createWriter(found) {
  const ledger = createLedger(found.contents);
  // What a launch would find. Null if storage could not be read.
  let current = found.layout;
  let currentData = found.data;
  let needsRepair = found.isDamaged;

  async function putPages(layout) {
    // Pages with no `sessions` key would be taken for a history that has lost its index.
    if (layout.isPaged && !needsRepair && !ledger.has(SESSIONS)) await ledger.put(SESSIONS, '[]');
    for (const { key, text } of storedPagesOf(layout)) await ledger.put(key, text);
  }

  async function putLists(keys, layout) {
    for (const list of ['copings', 'sessions']) {
      const isStillAbsent = keys === MAIN && layout[list] === '[]' && !ledger.has(keys[list]);
      if (!isStillAbsent) await ledger.put(keys[list], layout[list]);
    }
  }

  async function dropUnlistedPages() {
    const listed = new Set(storedPagesOf(current).map(({ key }) => key));
    for (const key of ledger.keys()) if (isPageKey(key) && !listed.has(key)) await ledger.drop(key);
  }

  /** Makes `copings` and `sessions` hold `current`, with no `next` keys to hide them. */
  async function settle() {
    if (current) {
      await putPages(current);
      await putLists(MAIN, current);
    }
    needsRepair = false;
    await ledger.drop(NEXT_SESSIONS);
    await ledger.drop(NEXT_COPINGS);
  }

  /** Whatever fails here is tried again with the next write, or at the next launch. */
  const tidy = () => settle().then(dropUnlistedPages).catch(reportIfFault);

  /** A list that has not changed keeps its text. */
  async function layOutChange(data) {
    const isKept = (list) => current && data[list] === currentData[list];
    const copings = isKept('copings') ? current.copings : JSON.stringify(data.copings);
    if (isKept('sessions')) return { ...current, copings };
    return layOut(copings, await paginate(data.sessions, current?.pages ?? []));
  }

  /**
   * Resolves once the next launch would find `data`. After a rejection it would find the old.
   * @param {import('../../rules/schema').Data} data
   */
  async function write(data) {
    const next = await layOutChange(data);
    if (utf8Size(next.copings) > MAX_VALUE_BYTES) throw new Refusal(NO_ROOM_FOR_COPINGS);

    for (const [key, text] of found.toSetAside) await ledger.put(key, text);
    try {
      await settle();
      await putPages(next);
      await putLists(changesBoth(current, next) ? NEXT : MAIN, next);
      current = next;
      currentData = data;
    } finally {
      await tidy();
    }
  }

  return { write, tidy, currentPages: () => current.pages, toSetAside: found.toSetAside };
}
