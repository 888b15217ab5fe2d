// The endings that a phrase on Result may depend on.
import { HEAVY, STILL_STRONG } from '../limits';

/** Phrases that are drawn only for a session of which `isTrueOf` holds. */
export const when = (isTrueOf, texts) => texts.map((text) => ({ text, isTrueOf }));

export const wasHard = ({ before, after }) => Math.max(before, after) >= HEAVY;
export const isHeavy = ({ after }) => after >= HEAVY;
export const isStillStrong = ({ after }) => after >= STILL_STRONG;
export const hasStayed = ({ before, after }) => after === before;
export const hasGrown = ({ before, after }) => after > before;
export const hasGone = ({ after }) => after === 0;
export const isPartlyLeft = ({ before, after }) => after >= 10 && 3 * after >= before;
export const easedALittle = ({ before, after }) => before - after <= 15 && 2 * after > before;
export const easedClearly = ({ before, after }) => before - after >= 10 && after < STILL_STRONG;
export const easedALot = ({ before, after }) => before - after >= 30 && 2 * after <= before;
