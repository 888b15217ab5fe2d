// Moves storage from one whole state to the next:
//
// 1. Set damaged text aside, and bring storage to the state that the app is showing.
// 2. Write the new pages. Nothing lists them yet, so a launch would not see them.
// 3. If both lists change, write the two `next` keys. Once both are there, they are the data.
// 4. Write `copings` and `sessions`. If step 2, 3 or 4 fails, go back to the state of step 1.
// 5. Remove the `next` keys, and then the pages that nothing lists.
//
// A kill at any point leaves the whole old state or the whole new one.
import { COPINGS, NEXT_COPINGS, NEXT_SESSIONS, SESSIONS, isPageKey } from './keys';
import { createLedger } from './ledger';
import { joinedSize, layOut, paginate } from './pages';
import { MAX_VALUE_BYTES } from '../../data/limits';
import { utf8Size } from '../../rules/text';

const MAIN = { copings: COPINGS, sessions: SESSIONS };
const NEXT = { copings: NEXT_COPINGS, sessions: NEXT_SESSIONS };

const storedPagesOf = (layout) => (layout?.isPaged ? layout.pages : []);
const changesBoth = (from, to) => from?.copings !== to.copings && from?.sessions !== to.sessions;
const succeeds = (promise) =>
  promise.then(
    () => true,
    () => false,
  );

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
  // A disk with no room for step 4 leaves the data in the `next` keys. Changes then go there.
  let isInNext = found.isInNext;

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

  async function dropNext() {
    isInNext = false;
    await ledger.drop(NEXT_SESSIONS);
    await ledger.drop(NEXT_COPINGS);
  }

  async function dropUnlistedPages() {
    const listed = new Set(storedPagesOf(current).map(({ key }) => key));
    for (const key of ledger.keys()) if (isPageKey(key) && !listed.has(key)) await ledger.drop(key);
  }

  /** Makes storage hold `current` and nothing else. */
  async function settle() {
    if (current) {
      await putPages(current);
      if (isInNext) await putLists(NEXT, current);
      await putLists(MAIN, current);
    }
    needsRepair = false;
    await dropNext();
    await dropUnlistedPages();
  }

  async function prepare() {
    for (const [key, text] of found.toSetAside) await ledger.put(key, text);
    try {
      await settle();
    } catch (error) {
      // Any other leftover is overwritten by the change, or does no harm beside it.
      if (needsRepair || (!isInNext && ledger.has(NEXT_SESSIONS))) throw error;
    }
  }

  async function commit(next) {
    await putPages(next);
    if (isInNext) {
      if (changesBoth(current, next)) throw new Error('There is no room to change both lists.');
      return putLists(NEXT, next);
    }
    if (!changesBoth(current, next)) return putLists(MAIN, next);

    await putLists(NEXT, next);
    try {
      await putLists(MAIN, next);
    } catch (error) {
      if (current && (await succeeds(putLists(MAIN, current)))) throw error;
      // There is no way back, and the `next` keys hold the whole change.
      isInNext = true;
    }
    return undefined;
  }

  /** A full disk has no room for a second copy of a page, so one that shrinks is overwritten. */
  async function shrinkInPlace(next) {
    const [old, ...otherOld] = storedPagesOf(current).filter((page) => !next.pages.includes(page));
    const [fresh, ...otherFresh] = next.pages.filter((page) => !current.pages.includes(page));
    const isOnePage = old && fresh && otherOld.length + otherFresh.length === 0;
    if (!isOnePage || fresh.bytes >= old.bytes || next.copings !== current.copings) return null;

    await settle();
    await ledger.put(old.key, fresh.text);
    return {
      ...current,
      pages: current.pages.map((page) => (page === old ? { ...fresh, key: old.key } : page)),
    };
  }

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
   * @param {(copings: object[], sessionBytes: number) => void} [check] May throw, to refuse the data.
   */
  async function write(data, check) {
    const next = await layOutChange(data);
    check?.(data.copings, joinedSize(next.pages));
    if (utf8Size(next.copings) > MAX_VALUE_BYTES) throw new Error('The copings are too large.');

    await prepare();
    try {
      await commit(next);
      current = next;
    } catch (error) {
      const shrunk = current && (await shrinkInPlace(next));
      if (!shrunk) throw error;
      current = shrunk;
    } finally {
      await tidy();
    }
    currentData = data;
  }

  /** Whatever fails here is tried again before the next write, or at the next launch. */
  const tidy = () => succeeds(settle());

  return { write, tidy, currentPages: () => current.pages, toSetAside: found.toSetAside };
}
