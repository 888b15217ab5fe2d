/** The screens that lead to the draft's step, from Strength on: the navigator's stack. */
export function trailOf(draft) {
  if (!draft || draft.step === 'emotion') return [];

  const trail = [
    { step: 'strength' },
    ...draft.copingIds.flatMap((copingId) => [
      { step: 'coping' },
      { step: 'guide', copingId },
      { step: 'recheck' },
    ]),
  ];
  if (draft.step === 'guide') trail.pop();
  if (draft.step === 'coping' || draft.step === 'result') trail.push({ step: draft.step });
  return trail;
}
