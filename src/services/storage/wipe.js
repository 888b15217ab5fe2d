import AsyncStorage from '@react-native-async-storage/async-storage';

import { NEXT_SESSIONS, NOTICE_SEEN, SESSIONS, isSetAsideKey } from './keys';

/** Removes every key but the notice flag. Cut short, it leaves the whole history or none of it. */
export async function wipe() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key !== NOTICE_SEEN);

  // NEXT_SESSIONS hides an older SESSIONS, so that one goes first. Pages go once nothing lists them.
  const first = [...keys.filter(isSetAsideKey), SESSIONS, NEXT_SESSIONS];
  for (const key of new Set([...first, ...keys])) await AsyncStorage.removeItem(key);
}
