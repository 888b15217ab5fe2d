import { STEP } from '../../data/steps';

/** The screens that lead to the draft's step, from Strength on: the navigator's stack. */
export function screensOf(draft) {
  if (!draft || draft.step === STEP.EMOTION) return [];

  const screens = [
    { step: STEP.STRENGTH },
    ...draft.copingIds.flatMap((copingId) => [
      { step: STEP.COPING },
      { step: STEP.GUIDE, copingId },
      { step: STEP.RECHECK },
    ]),
  ];
  if (draft.step === STEP.GUIDE) screens.pop();
  if (draft.step === STEP.COPING || draft.step === STEP.RESULT) screens.push({ step: draft.step });
  return screens;
}
