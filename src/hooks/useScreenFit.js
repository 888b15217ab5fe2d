import { createContext, useContext } from 'react';

/**
 * @typedef {object} Fit How tight the screen is, for the few layouts that flexbox can't adapt.
 * @property {{ top: number, right: number, bottom: number, left: number }} insets The system's bars.
 * @property {number} width The app's column, which lies between the side insets.
 * @property {number} textScale
 * @property {boolean} isCramped Half of a split screen.
 * @property {boolean} isShort
 * @property {boolean} isNarrow
 * @property {boolean} isLargeText
 */

export const FitContext = createContext(null);

/** @returns {Fit} */
export default function useScreenFit() {
  return useContext(FitContext);
}
