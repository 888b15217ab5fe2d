import { createContext, useContext } from 'react';

import { DAY } from '../theme/colors';

export const ToneContext = createContext(DAY);

/** @returns {import('../theme/colors').Tone} The colours of the screen around a component. */
export default function useTone() {
  return useContext(ToneContext);
}
