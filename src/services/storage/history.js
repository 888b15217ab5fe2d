// Gathers the sessions from a `sessions` value and the pages behind it.
import { readList } from './lists';
import { listedPages, toPage } from './pages';
import { forEachPaced } from '../../rules/pacing';
import { SESSION } from '../../rules/schema';

/** Of two copies of a row the first is kept, so pages that a damaged index still names go first. */
function bestFirst(pages, indexText) {
  const positionOf = ({ key }) =>
    indexText?.includes(key) ? indexText.indexOf(key) : Number.MAX_SAFE_INTEGER;
  const startOf = ({ rows }) => Date.parse(rows[0]?.startedAt) || 0;
  return pages.sort((a, b) => positionOf(a) - positionOf(b) || startOf(a) - startOf(b));
}

/**
 * A damaged index, or one that names a damaged page, hides nothing: then every page is read.
 * @param {import('./lists').List} head The `sessions` value.
 * @param {string[]} pageKeys Every page in storage.
 * @returns The `rows`, the `wholePages` that can stay as they are, the `readKeys` of all the
 *   pages that were read, and the `damaged` lists.
 */
export async function readHistory(head, pageKeys) {
  if (Array.isArray(head.parsed))
    return { rows: head.rows, wholePages: [], readKeys: [], damaged: head.isWhole ? [] : [head] };

  const listed = listedPages(head.parsed);
  const lists = [];
  const ids = new Set();
  const rows = [];
  const wholePages = [];

  const read = async (keys) => {
    const pages = [];
    for (const key of keys) pages.push(await readList(key, SESSION));
    lists.push(...pages);
    return pages;
  };
  const take = (page) => {
    const fresh = page.rows.filter(({ id }) => !ids.has(id));
    fresh.forEach(({ id }) => ids.add(id));
    rows.push(...fresh);
    if (page.isWhole && fresh.length === page.rows.length)
      wholePages.push(toPage(page.rows, page.key));
  };

  await forEachPaced(await read(listed ?? []), take, 1);
  const isSound = listed?.length === wholePages.length;
  if (!isSound) {
    const others = await read(pageKeys.filter((key) => !listed?.includes(key)));
    await forEachPaced(bestFirst(others, head.text), take, 1);
  }

  const damaged = lists.filter(({ isWhole }) => !isWhole);
  // An index that could be read has no text worth setting aside.
  if (!listed) damaged.push(head);
  else if (!isSound) damaged.push({ ...head, unread: null });
  return { rows, wholePages, readKeys: lists.map(({ key }) => key), damaged };
}
