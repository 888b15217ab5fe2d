import { FACES, FEELING_FACES } from '../../data/drawings/faces';

/** 0 when the feeling is all but gone, and then 1 to 3 as it grows. */
export function gradeOf(level) {
  'worklet';
  return [5, 40, 75].filter((threshold) => level >= threshold).length;
}

/** Pofu's face for each grade. */
export const facesByGrade = (emotionId, atZero) => [atZero, ...FEELING_FACES[emotionId]];

export const faceAt = (emotionId, level) => facesByGrade(emotionId, FACES.neutral)[gradeOf(level)];

/** Pofu is glad only about a feeling that went down, and never while it is still strong. */
export function faceOnResult({ before, after }) {
  const grade = gradeOf(after);
  if (after >= before || grade === 3) return FACES.gentle;
  return grade === 2 ? FACES.smile : FACES.happy;
}
