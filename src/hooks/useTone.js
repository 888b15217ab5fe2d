import { createContext, useContext } from 'react';

import { DAY } from '../theme/colors';

export const ToneContext = createContext(DAY);

/** The colours of the screen around a component: DAY or NIGHT. */
export default function useTone() {
  return useContext(ToneContext);
}
