import { EASING_FACES, FACES, FEELING_FACES } from '../../data/drawings/faces';

const passed = (level, thresholds) => thresholds.filter((threshold) => level >= threshold).length;

/** 0 when the feeling is all but gone, and then 1 to 3 as it grows. */
const gradeOf = (level) => passed(level, [5, 40, 75]);

/** Before a coping, Pofu shows the feeling itself. */
export const faceAt = (emotionId, level) =>
  FEELING_FACES[emotionId][gradeOf(level) - 1] ?? FACES.neutral;

/** After one, it keeps the user company, and eases with the number. */
export const faceOnRecheck = ({ after }) => EASING_FACES[passed(after, [5, 25, 50, 75])];

/** Pofu smiles at a feeling that went down, unless it is still strong, and beams once it has halved. */
export function faceOnResult({ before, after }) {
  const grade = gradeOf(after);
  if (after >= before || grade === 3) return FACES.gentle;
  return grade < 2 && 2 * after <= before ? FACES.happy : FACES.smile;
}

/** Pofu's width on Result, as a share of its outline's. Only relief changes it. */
export function sizeOnResult({ before, after }) {
  const widthAt = (level) => 55 + level;
  return Math.min(1, widthAt(after) / widthAt(before));
}
