// Lays a history out as values that Android can read back.
import { PAGE_PREFIX, isPageKey } from './keys';
import { MAX_VALUE_BYTES } from '../../data/limits';
import { forEachPaced } from '../../rules/pacing';
import { utf8Size } from '../../rules/text';
import { newId } from '../ids';

const PAGE_ROWS = 250;

/**
 * @typedef {object} Page A run of sessions. A short history has pages too, in memory only, so that
 *   a change turns just one of them into text.
 * @property {string} key
 * @property {import('../../rules/schema').Session[]} rows
 * @property {string} text The rows as a JSON array.
 * @property {number} bytes
 */

/** @returns {Page} */
export function toPage(rows, key = PAGE_PREFIX + newId()) {
  const text = JSON.stringify(rows);
  return { key, rows, text, bytes: utf8Size(text) };
}

/** The page keys that a parsed `sessions` value lists, or null if it is no index. */
export const listedPages = (value) =>
  Array.isArray(value?.pages) && value.pages.length > 0 && value.pages.every(isPageKey)
    ? value.pages
    : null;

// Rows never change in place, so a page whose rows are the same objects can stay as it is.
// Only the last one grows, so that an edit or a delete rewrites one page.
function split(sessions, oldPages) {
  const pageStartingWith = new Map(oldPages.map((page) => [page.rows[0], page]));

  const reusableAt = (start) => {
    const page = pageStartingWith.get(sessions[start]);
    if (!page?.rows.every((row, index) => row === sessions[start + index])) return null;
    const { length } = page.rows;
    const shouldGrow =
      page === oldPages.at(-1) && length < PAGE_ROWS && start + length < sessions.length;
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

/** @returns {Promise<Page[]>} The sessions as pages, with every old page that still fits. */
export async function paginate(sessions, oldPages) {
  const pages = split(sessions, oldPages);
  await forEachPaced(
    pages,
    (page, index) => (pages[index] = page.key ? page : toPage(page.rows)),
    1,
  );
  return pages;
}

// Joined into one array, each page gives up its two brackets for one comma.
const joinedSize = (pages) => pages.reduce((sum, { bytes }) => sum + bytes - 1, 1);
const joinPages = (pages) =>
  `[${pages
    .map(({ text }) => text.slice(1, -1))
    .filter(Boolean)
    .join(',')}]`;

/**
 * @typedef {object} Layout One whole state of storage.
 * @property {string} copings The value of that key.
 * @property {string} sessions The value of that key: an array, or an index of `pages`.
 * @property {Page[]} pages
 * @property {boolean} isPaged Whether the pages have keys of their own in storage.
 */

/** @returns {Layout} `copings` is that key's text. */
export function layOut(copings, pages) {
  const isPaged = joinedSize(pages) > MAX_VALUE_BYTES;
  const sessions = isPaged
    ? JSON.stringify({ pages: pages.map(({ key }) => key) })
    : joinPages(pages);
  return { copings, sessions, pages, isPaged };
}
