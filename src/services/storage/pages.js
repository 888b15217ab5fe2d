// Lays a history out as values that Android can read back. A page is `{ key, rows, bytes }`.
import { MAX_VALUE_BYTES } from '../../data/limits';
import { utf8Size } from '../../rules/text';
import { newId } from '../ids';
import { PAGE_PREFIX, isPageKey } from './keys';

const PAGE_ROWS = 250;

export const toPage = (key, rows, text) => ({ key, rows, bytes: utf8Size(text) });

/** The page keys that a parsed `sessions` value lists, or null if it is no index. */
export const listedPages = (value) =>
  Array.isArray(value?.pages) && value.pages.every(isPageKey) ? value.pages : null;

// Rows never change in place, so a page whose rows are the same objects need not be written.
function split(sessions, oldPages) {
  const pageStartingWith = new Map(oldPages.map((page) => [page.rows[0], page]));

  const reusableAt = (start) => {
    const page = pageStartingWith.get(sessions[start]);
    if (!page?.rows.every((row, index) => row === sessions[start + index])) return null;
    const end = start + page.rows.length;
    const shouldGrow =
      page.rows.length < PAGE_ROWS && end < sessions.length && !pageStartingWith.has(sessions[end]);
    return shouldGrow ? null : page;
  };

  const newPageAt = (start) => {
    let end = start + 1;
    while (end - start < PAGE_ROWS && end < sessions.length && !reusableAt(end)) end += 1;
    return { rows: sessions.slice(start, end) };
  };

  const pages = [];
  for (let start = 0; start < sessions.length; start += pages.at(-1).rows.length) {
    pages.push(reusableAt(start) ?? newPageAt(start));
  }
  return pages;
}

const asOneArray = (sessions) => ({ value: JSON.stringify(sessions), pages: [], writes: [] });

/** The value for the `sessions` key, its pages, and the `[key, text]` of each page to write. */
export function layOut(sessions, oldPages) {
  if (oldPages.length === 0) {
    const whole = asOneArray(sessions);
    if (utf8Size(whole.value) <= MAX_VALUE_BYTES) return whole;
  }

  const writes = [];
  const pages = split(sessions, oldPages).map((page) => {
    if (page.key) return page;
    const entry = [PAGE_PREFIX + newId(), JSON.stringify(page.rows)];
    writes.push(entry);
    return toPage(entry[0], page.rows, entry[1]);
  });

  // Joined into one array, each page gives up its two brackets for one comma.
  const wholeBytes = pages.reduce((sum, { bytes }) => sum + bytes - 1, 1);
  if (wholeBytes <= MAX_VALUE_BYTES) return asOneArray(sessions);
  return { value: JSON.stringify({ pages: pages.map(({ key }) => key) }), pages, writes };
}
