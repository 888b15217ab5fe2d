// Reads one key as a list of rows.

import { readKey } from './device';
import { forEachPaced } from '../../rules/pacing';
import { readRow } from '../../rules/schema';
import { isBadJson } from '../../rules/text';

/**
 * @typedef {object} List What one key holds.
 * @property {string} key
 * @property {string | null} text Null if the key has no value.
 * @property {unknown} parsed Null if the text is not JSON.
 * @property {object[]} rows The valid ones.
 * @property {boolean} isWhole Whether it is an array, and `rows` is all of it.
 * @property {string | null} unread What could not be read: all of `text`, or only its bad rows.
 */

function parse(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (isBadJson(error)) return null;
    throw error;
  }
}

/** @returns {Promise<List>} `kind` is COPING or SESSION. */
export async function readList(key, kind) {
  const text = await readKey(key);
  const parsed = parse(text);
  if (!Array.isArray(parsed))
    return { key, text, parsed, rows: [], isWhole: false, unread: text || null };

  const rows = new Map();
  const badRows = [];
  await forEachPaced(parsed, (input) => {
    const { row } = readRow(kind, input);
    const first = row && rows.get(row.id);
    if (row && !first) rows.set(row.id, row);
    // A mere copy of a row is not set aside, where it would outlast that record's deletion.
    else if (!row || JSON.stringify(row) !== JSON.stringify(first)) badRows.push(input);
  });

  const unread = badRows.length > 0 ? JSON.stringify(badRows) : null;
  return { key, text, parsed, rows: [...rows.values()], isWhole: !unread, unread };
}

/** For a key that does not exist. */
export const emptyList = (key) => ({
  key,
  text: '[]',
  parsed: [],
  rows: [],
  isWhole: true,
  unread: null,
});
