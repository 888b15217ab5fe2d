import AsyncStorage from '@react-native-async-storage/async-storage';

import { withPlaceholders } from '../../rules/copings/list';
import { COPING, SESSION, createRowReader } from '../../rules/schema';
import { forEachPaced } from '../pacing';
import { COPINGS, NEXT_COPINGS, NEXT_SESSIONS, SESSIONS, isPageKey, isSetAsideKey } from './keys';
import { listedPages, toPage } from './pages';
import { setAsideEntries } from './setAside';

/** What load() finds in empty storage. */
export const NOTHING_STORED = {
  data: { copings: [], sessions: [] },
  isDamaged: false,
  hasSetAside: false,
  unwrittenSetAside: [],
  values: { [COPINGS]: '[]', [SESSIONS]: '[]' },
  pages: [],
  isUnfinished: false,
  leftovers: [],
};

/** For writing over storage that could not be read: no value is known, so each is replaced. */
export const UNKNOWN_CONTENTS = { ...NOTHING_STORED, values: {} };

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function readValue(key) {
  const text = await AsyncStorage.getItem(key);
  return { key, text, parsed: parse(text) };
}

/** The valid rows of a value, and whether that is all of it. */
async function salvage({ parsed }, readRow) {
  if (!Array.isArray(parsed)) return { rows: [], isWhole: false };
  const rows = [];
  await forEachPaced(parsed, (input) => {
    const { row } = readRow(input);
    if (row) rows.push(row);
  });
  return { rows, isWhole: rows.length === parsed.length };
}

// A key that exists and has no value is damage, not an empty list: iOS has lost its file.
async function readList(key, keys) {
  const value = await readValue(key);
  return value.text === null && !keys.includes(key) ? { key, text: '[]', parsed: [] } : value;
}

async function loadCopings(key, keys) {
  const value = await readList(key, keys);
  const { rows, isWhole } = await salvage(value, createRowReader(COPING));
  return { rows, text: value.text, damaged: isWhole ? [] : [value] };
}

async function loadSessions(key, keys) {
  const value = await readList(key, keys);
  const readRow = createRowReader(SESSION);
  const pageKeys = listedPages(value.parsed);
  if (!pageKeys) {
    const { rows, isWhole } = await salvage(value, readRow);
    return { rows, text: value.text, pages: [], damaged: isWhole ? [] : [value] };
  }

  const rowLists = [];
  const pages = [];
  const damaged = [];
  for (const pageKey of pageKeys) {
    const page = await readValue(pageKey);
    const { rows, isWhole } = await salvage(page, readRow);
    rowLists.push(rows);
    if (isWhole) pages.push(toPage(pageKey, rows, page.text));
    else damaged.push(page);
  }
  return { rows: rowLists.flat(), text: value.text, pages, damaged };
}

/** Reads everything and writes nothing. Throws if any read throws. */
export async function load() {
  const keys = await AsyncStorage.getAllKeys();
  const isUnfinished = keys.includes(NEXT_SESSIONS);
  const copings = await loadCopings(isUnfinished ? NEXT_COPINGS : COPINGS, keys);
  const sessions = await loadSessions(isUnfinished ? NEXT_SESSIONS : SESSIONS, keys);

  const wholePages = new Set(sessions.pages.map(({ key }) => key));
  const otherPages = keys.filter((key) => isPageKey(key) && !wholePages.has(key));

  // A damaged index may no longer list pages that hold records, so those are set aside too.
  const damaged = new Map(
    [...copings.damaged, ...sessions.damaged].map(({ key, text }) => [key, text]),
  );
  for (const key of sessions.damaged.length > 0 ? otherPages : []) {
    if (!damaged.has(key)) damaged.set(key, await AsyncStorage.getItem(key));
  }
  const unwrittenSetAside = [...damaged].flatMap(([key, text]) =>
    text === null ? [] : setAsideEntries(key, text),
  );

  const namedCopings = withPlaceholders(copings.rows, sessions.rows);
  const isDamaged = damaged.size > 0 || namedCopings !== copings.rows;
  const journalKeys = [NEXT_SESSIONS, NEXT_COPINGS].filter((key) => keys.includes(key));
  return {
    data: { copings: namedCopings, sessions: sessions.rows },
    isDamaged,
    hasSetAside: unwrittenSetAside.length > 0 || keys.some(isSetAsideKey),
    unwrittenSetAside,
    values: { [COPINGS]: copings.text ?? '[]', [SESSIONS]: sessions.text ?? '[]' },
    pages: sessions.pages,
    isUnfinished,
    leftovers: isDamaged ? journalKeys : [...journalKeys, ...otherPages],
  };
}
