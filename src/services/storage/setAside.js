// Text that could not be read is kept under keys of its own, for its owner to export.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_VALUE_BYTES } from '../../data/limits';
import { utf8Size } from '../../rules/text';
import { newId } from '../ids';
import { SET_ASIDE_PREFIX, isSetAsideKey } from './keys';

function splitToFit(text) {
  if (utf8Size(text) <= MAX_VALUE_BYTES) return [text];
  const half = Math.floor(text.length / 2);
  const cut = text.codePointAt(half - 1) > 0xffff ? half + 1 : half;
  return [...splitToFit(text.slice(0, cut)), ...splitToFit(text.slice(cut))];
}

/** The `[key, text]` entries that keep the text of the key `source`. */
export function setAsideEntries(source, text) {
  const name = `${SET_ASIDE_PREFIX}${source}.${newId()}`;
  return splitToFit(text).map((part, index) => [
    `${name}.${String(index + 1).padStart(3, '0')}`,
    part,
  ]);
}

/** All such text, each piece under its key's name. `unwritten` are entries still waiting. */
export async function readSetAside(unwritten) {
  const texts = new Map(unwritten);
  for (const key of (await AsyncStorage.getAllKeys()).filter(isSetAsideKey)) {
    texts.set(key, await AsyncStorage.getItem(key));
  }
  return [...texts.keys()]
    .sort()
    .map((key) => `# ${key}\n${texts.get(key)}\n`)
    .join('\n');
}
