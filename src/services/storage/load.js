import { listKeys, readKey } from './device';
import { readHistory } from './history';
import { COPINGS, NEXT_COPINGS, NEXT_SESSIONS, SESSIONS, isPageKey, isSetAsideKey } from './keys';
import { UNKNOWN } from './ledger';
import { emptyList, readList } from './lists';
import { layOut, paginate } from './pages';
import { entriesToSetAside, readSetAside } from './setAside';
import { withPlaceholders } from '../../rules/copings/placeholders';
import { yieldToUi } from '../../rules/pacing';
import { byId } from '../../rules/records';
import { COPING, SESSION } from '../../rules/schema';

/**
 * @typedef {object} Found What a launch found in storage.
 * @property {import('../../rules/schema').Data} data All that could be read.
 * @property {boolean} isDamaged
 * @property {import('./pages').Layout | null} layout How `data` is stored or, after damage, should be.
 * @property {[string, string | symbol][]} contents Each data key that exists, with its text or UNKNOWN.
 * @property {[string, string][]} toSetAside Keys and texts to write before any other.
 * @property {boolean} hasSetAside Whether there is such text, written or not.
 */

/** @type {Found} */
export const NOTHING_STORED = {
  data: { copings: [], sessions: [] },
  isDamaged: false,
  layout: layOut('[]', []),
  contents: [],
  toSetAside: [],
  hasSetAside: false,
};

/** @type {Found} For writing over storage that could not be read. */
export const UNKNOWN_CONTENTS = {
  ...NOTHING_STORED,
  layout: null,
  contents: [COPINGS, SESSIONS].map((key) => [key, UNKNOWN]),
};

/** Reads one pair of lists: `copings` and `sessions`, or the two `next` keys. */
async function readPair(copingsKey, sessionsKey, keys) {
  const pageKeys = keys.filter(isPageKey);
  const copings = keys.includes(copingsKey)
    ? await readList(copingsKey, COPING)
    : emptyList(copingsKey);
  // Pages with no `sessions` key have lost their index.
  const head =
    keys.includes(sessionsKey) || pageKeys.length > 0
      ? await readList(sessionsKey, SESSION)
      : emptyList(sessionsKey);
  const history = await readHistory(head, pageKeys);
  const damaged = copings.isWhole ? history.damaged : [copings, ...history.damaged];
  return { ...history, copings, head, damaged };
}

/** The pair that is the data. What a damaged `next` pair holds beyond that joins its `damaged`. */
async function choosePair(keys) {
  // A kill can leave `next.copings` alone, or `next.sessions` with no value. Neither is damage.
  const hasNext = keys.includes(NEXT_SESSIONS) && (await readKey(NEXT_SESSIONS));
  const next = hasNext && (await readPair(NEXT_COPINGS, NEXT_SESSIONS, keys));
  if (next && next.damaged.length === 0 && keys.includes(NEXT_COPINGS)) return next;

  const main = await readPair(COPINGS, SESSIONS, keys);
  if (!next) return main;
  const shown = byId(main.rows);
  const others = next.rows.filter(({ id }) => !shown.has(id));
  const left = others.length > 0 ? [{ key: NEXT_SESSIONS, unread: JSON.stringify(others) }] : [];
  return { ...main, damaged: [...main.damaged, ...next.damaged, ...left] };
}

function contentsOf({ copings, head, wholePages, readKeys }, keys, isDamaged) {
  const ofLists = [COPINGS, SESSIONS, NEXT_COPINGS, NEXT_SESSIONS].filter((key) =>
    keys.includes(key),
  );
  // After damage, a page that was not read is left alone. A launch that reads cleanly sweeps it.
  const pageKeys = isDamaged ? readKeys : keys.filter(isPageKey);
  const known = [copings, head, ...wholePages].filter(
    ({ key, text }) => keys.includes(key) && text !== null,
  );
  return [
    ...[...ofLists, ...pageKeys].map((key) => [key, UNKNOWN]),
    ...known.map(({ key, text }) => [key, text]),
  ];
}

/**
 * Reads everything and writes nothing. Throws if any read throws.
 * @returns {Promise<Found>}
 */
export async function load() {
  const keys = await listKeys();
  const pair = await choosePair(keys);
  const { copings, head, rows: sessions, wholePages, damaged } = pair;

  const pages = await paginate(sessions, wholePages);
  await yieldToUi();
  const data = { copings: withPlaceholders(copings.rows, sessions), sessions };
  const isDamaged = damaged.length > 0 || data.copings !== copings.rows;
  const isPaged = !Array.isArray(head.parsed);
  const asStored = {
    copings: copings.text,
    sessions: head.text,
    pages: isPaged ? wholePages : pages,
    isPaged,
  };

  const setAside = await readSetAside(keys.filter(isSetAsideKey));
  const toSetAside = entriesToSetAside(damaged, setAside);
  return {
    data,
    isDamaged,
    layout: isDamaged ? layOut(JSON.stringify(data.copings), pages) : asStored,
    contents: contentsOf(pair, keys, isDamaged),
    toSetAside,
    hasSetAside: setAside.length + toSetAside.length > 0,
  };
}
