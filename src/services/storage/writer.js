import AsyncStorage from '@react-native-async-storage/async-storage';

import { COPINGS, NEXT_COPINGS, NEXT_SESSIONS, SESSIONS } from './keys';
import { layOut } from './pages';
import { MAX_VALUE_BYTES } from '../../data/limits';
import { utf8Size } from '../../rules/text';

const JOURNAL = { [COPINGS]: NEXT_COPINGS, [SESSIONS]: NEXT_SESSIONS };

const keysOf = (pages) => pages.map(({ key }) => key);

/**
 * Moves storage from one whole state to the next. One write decides each change: before it a
 * launch finds the old data, and after it the new. Calls must not overlap.
 *
 * `found` is what load() returned, NOTHING_STORED or UNKNOWN_CONTENTS.
 */
export function createWriter(found) {
  let { values, pages } = found;
  // A damaged history must be laid out afresh, even where its rows are unchanged.
  let sessions = found.isDamaged ? null : found.data.sessions;

  // What is still owed before storage holds `values` and `pages` and nothing else.
  const toSetAside = [...found.unwrittenSetAside];
  const toRewrite = found.isUnfinished ? [COPINGS, SESSIONS] : [];
  const toRemove = [...found.leftovers];

  async function drain(queue, work) {
    for (; queue.length > 0; queue.shift()) await work(queue[0]);
  }

  async function settle() {
    await drain(toSetAside, ([key, text]) => AsyncStorage.setItem(key, text));
    await drain(toRewrite, (key) => AsyncStorage.setItem(key, values[key]));
    await drain(toRemove, (key) => AsyncStorage.removeItem(key));
  }

  // A rejected write may still have landed, so each one first notes how it is undone.
  async function commit(next, pageWrites) {
    for (const [key, text] of pageWrites) {
      toRemove.push(key);
      await AsyncStorage.setItem(key, text);
    }

    const changed = [COPINGS, SESSIONS].filter((key) => next[key] !== values[key]);
    const needsJournal = changed.length > 1;
    for (const key of changed) {
      if (needsJournal) toRemove.unshift(JOURNAL[key]);
      else toRewrite.push(key);
      await AsyncStorage.setItem(needsJournal ? JOURNAL[key] : key, next[key]);
    }

    toRemove.splice(0, Infinity, ...(needsJournal ? [NEXT_SESSIONS, NEXT_COPINGS] : []));
    toRewrite.splice(0, Infinity, ...(needsJournal ? changed : []));
  }

  /** Resolves once the next launch would find `data`. After a rejection it would find the old. */
  async function write(data) {
    await settle();
    const layout =
      data.sessions === sessions
        ? { value: values[SESSIONS], pages, writes: [] }
        : layOut(data.sessions, pages);
    const next = { [COPINGS]: JSON.stringify(data.copings), [SESSIONS]: layout.value };
    if (utf8Size(next[COPINGS]) > MAX_VALUE_BYTES) throw new Error('The copings are too large.');

    try {
      await commit(next, layout.writes);
      const kept = new Set(layout.pages);
      toRemove.push(...keysOf(pages.filter((page) => !kept.has(page))));
      values = next;
      pages = layout.pages;
      sessions = data.sessions;
    } finally {
      await tidy();
    }
  }

  /** Whatever fails here stays owed, and is done before the next write or at the next launch. */
  const tidy = () => settle().catch(() => {});

  return { write, tidy, unwrittenSetAside: () => [...toSetAside] };
}
