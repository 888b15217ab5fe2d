import { STEP } from '../../data/steps';

/** The screens that lead to the draft's step, from Strength on: the navigator's stack. */
export function screensOf(draft) {
  if (!draft || draft.step === STEP.EMOTION) return [];

  const screens = [
    { step: STEP.STRENGTH },
    ...draft.copingIds.flatMap((copingId, round) => [
      { step: STEP.COPING, round },
      { step: STEP.GUIDE, copingId },
      { step: STEP.RECHECK },
    ]),
  ];
  if (draft.step === STEP.GUIDE) screens.pop();
  if (draft.step === STEP.COPING)
    screens.push({ step: STEP.COPING, round: draft.copingIds.length });
  if (draft.step === STEP.RESULT) screens.push({ step: STEP.RESULT });
  return screens;
}
