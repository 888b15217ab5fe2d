/** The screens that lead to the draft's step, from Strength on: the navigator's stack. */
export function screensOf(draft) {
  if (!draft || draft.step === 'emotion') return [];

  const screens = [
    { step: 'strength' },
    ...draft.copingIds.flatMap((copingId) => [
      { step: 'coping' },
      { step: 'guide', copingId },
      { step: 'recheck' },
    ]),
  ];
  if (draft.step === 'guide') screens.pop();
  if (draft.step === 'coping' || draft.step === 'result') screens.push({ step: draft.step });
  return screens;
}
