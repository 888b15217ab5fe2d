import { listKeys, removeKey, writeKey } from './device';
import { NEXT_SESSIONS, NOTICE_SEEN, SESSIONS, isPageKey, isSetAsideKey } from './keys';

async function remove(keys) {
  for (const key of new Set(keys)) await removeKey(key);
}

/** Removes every key but the medical notice's. Cut short, it leaves the whole history or none. */
export async function wipe() {
  const keys = (await listKeys()).filter((key) => key !== NOTICE_SEEN);
  const pages = keys.filter(isPageKey);
  await remove(keys.filter(isSetAsideKey));

  // A launch would rebuild a history from pages with no `sessions` key, so that key outlasts them.
  // And `next.sessions` hides an older `sessions`, so the older one is emptied first.
  if (pages.length > 0) await writeKey(SESSIONS, '[]');
  else await remove([SESSIONS]);
  await remove([NEXT_SESSIONS, ...pages, SESSIONS, ...keys]);
}
