import { useMemo } from 'react';

import { pickPhrase } from '../rules/session/phrases';

const lastDrawn = {};

function drawPhrase(context, session) {
  lastDrawn[context] = pickPhrase(context, lastDrawn[context], Math.random(), session);
  return lastDrawn[context].text;
}

/**
 * A phrase that is true of any `session` given. It stays while the screen is mounted, or until
 * `visit` changes. A new one on each return would change in view: after an iOS swipe, a screen hears
 * that it is back only on landing.
 */
export default function usePhrase(context, { session, visit } = {}) {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Each visit draws a new one.
  return useMemo(() => drawPhrase(context, session), [context, session, visit]);
}
