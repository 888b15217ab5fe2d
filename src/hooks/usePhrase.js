import { useMemo } from 'react';

import useVisit from './useVisit';
import { pickPhrase } from '../rules/session/phrases';

const lastDrawn = {};

function drawPhrase(context) {
  lastDrawn[context] = pickPhrase(context, lastDrawn[context], Math.random());
  return lastDrawn[context].text;
}

/** A phrase that stays for one visit to the screen. */
export default function usePhrase(context) {
  const visit = useVisit();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Each visit draws a new one.
  return useMemo(() => drawPhrase(context), [context, visit]);
}
