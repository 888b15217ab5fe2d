import { useMemo } from 'react';

import { pickPhrase } from '../rules/session/phrases';

const lastDrawn = {};

function drawPhrase(context) {
  lastDrawn[context] = pickPhrase(context, lastDrawn[context], Math.random());
  return lastDrawn[context].text;
}

/**
 * A phrase that stays while the screen is mounted, or until `key` changes. A new one on each return
 * would change in view: after an iOS swipe, a screen hears that it is back only on landing.
 */
export default function usePhrase(context, key) {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Each key draws a new one.
  return useMemo(() => drawPhrase(context), [context, key]);
}
