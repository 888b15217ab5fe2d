import { EASING_FACES, FACES, FEELING_FACES } from '../../data/drawings/faces';
import { HEAVY, MILD_BELOW } from '../../data/limits';

const passed = (level, thresholds) => thresholds.filter((threshold) => level >= threshold).length;

/** 0 when the feeling is all but gone, and then 1 to 3 as it grows. */
const gradeOf = (level) => passed(level, [5, MILD_BELOW, 75]);

/** Before a coping, Pofu shows the feeling itself. */
export const faceAt = (emotionId, level) =>
  FEELING_FACES[emotionId][gradeOf(level) - 1] ?? FACES.neutral;

// When these ease, what is left is quiet and not glad.
const isSorrow = (emotionId) => emotionId === 'sadness' || emotionId === 'loneliness';

/** From Coping pick on, it keeps the user company, and eases with the number. */
export function companionFace({ emotionId, after }) {
  const step = passed(after, [5, 25, HEAVY, 75]);
  return step < 2 && isSorrow(emotionId) ? FACES.calm : EASING_FACES[step];
}

/** Pofu smiles at a feeling that eased and is now mild, and beams if it has halved. */
export function faceOnResult(session) {
  const { emotionId, before, after } = session;
  if (after >= MILD_BELOW) return after < before ? companionFace(session) : FACES.gentle;
  if (after >= before || isSorrow(emotionId)) return FACES.calm;
  return 2 * after <= before ? FACES.happy : FACES.smile;
}

/** Pofu's width on Result, as a share of its outline's. Only relief changes it. */
export function sizeOnResult({ before, after }) {
  const widthAt = (level) => 55 + level;
  return Math.min(1, widthAt(after) / widthAt(before));
}
