// Text that could not be read is kept under keys of its own, for its owner to export.

import { MAX_VALUE_BYTES } from '../../data/limits';
import { utf8Size } from '../../rules/text';
import { newId } from '../ids';
import { listKeys, readKey } from './device';
import { SET_ASIDE_PREFIX, isSetAsideKey } from './keys';

function splitToFit(text) {
  if (utf8Size(text) <= MAX_VALUE_BYTES) return [text];
  const half = Math.floor(text.length / 2);
  const cut = text.codePointAt(half - 1) > 0xffff ? half + 1 : half;
  return [...splitToFit(text.slice(0, cut)), ...splitToFit(text.slice(cut))];
}

/** The `[key, text]` of each of these keys that has any text. */
export async function readSetAside(keys) {
  const entries = [];
  for (const key of keys) entries.push([key, await readKey(key)]);
  return entries.filter(([, text]) => text);
}

/** New `[key, text]` entries for what `damaged` lists left unread, unless it is among `existing`. */
export function entriesToSetAside(damaged, existing) {
  const kept = new Set(existing.map(([, text]) => text));
  const sourceOfText = new Map(
    damaged.filter(({ unread }) => unread).map(({ key, unread }) => [unread, key]),
  );

  return [...sourceOfText].flatMap(([unread, source]) => {
    const parts = splitToFit(unread);
    if (parts.every((part) => kept.has(part))) return [];
    const name = `${SET_ASIDE_PREFIX}${source}.${newId()}`;
    return parts.map((part, index) => [`${name}.${String(index + 1).padStart(3, '0')}`, part]);
  });
}

/** All such text, each piece under its key's name. `pending` entries may not be written yet. */
export async function setAsideAsText(pending) {
  const stored = await readSetAside((await listKeys()).filter(isSetAsideKey));
  const texts = new Map([...stored, ...pending]);
  return [...texts.keys()]
    .sort()
    .map((key) => `# ${key}\n${texts.get(key)}\n`)
    .join('\n');
}
