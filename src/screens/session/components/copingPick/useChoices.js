import { useState } from 'react';

import { SUGGESTIONS } from '../../../../data/suggestions';
import useCopingTask from '../../../../hooks/useCopingTask';
import useSavedData from '../../../../hooks/useSavedData';
import { activeCopings } from '../../../../rules/copings/list';
import { namesakeOf, shownName } from '../../../../rules/copings/names';
import { choicesOnPick } from '../../../../rules/copings/suggestions';
import { suggestedCoping } from '../../../../rules/session/suggested';
import { tallyOf } from '../../../../stores/derived';
import useDraft, { currentDraft, dispatch } from '../../../../stores/draft';
import { acceptSuggestions } from '../../../../stores/savedCopings';

const [BREATHING] = SUGGESTIONS;

export const pickCoping = ({ id }) => dispatch({ type: 'pickCoping', copingId: id });

/** The suggested coping as the main button's props, or null. */
function useSuggested(copings, round) {
  const sessions = useSavedData((saved) => saved.sessions);
  const emotionId = useDraft((draft) => draft.emotionId);
  // The copings before this round stay as they are while its screen is mounted.
  const [triedIds] = useState(() => currentDraft().copingIds.slice(0, round));
  const untried = activeCopings(copings).filter(({ id }) => !triedIds.includes(id));
  const { coping, rank } = suggestedCoping(tallyOf(sessions), emotionId, untried) ?? {};
  return coping && { label: `Start: ${shownName(coping)}`, rank, start: () => pickCoping(coping) };
}

/** What choicesOnPick gives, the `main` button, the ways to take ideas, and any `error` from that. */
export default function useChoices(round) {
  const { run, error } = useCopingTask();
  const copings = useSavedData((saved) => saved.copings);
  const [beganEmpty] = useState(() => activeCopings(copings).length === 0);
  const [pressed, setPressed] = useState([]);
  const suggested = useSuggested(copings, round);
  const { rows, ideas } = choicesOnPick(copings, pressed);

  /** Resolves to the coping. */
  async function accept(suggestion) {
    setPressed((earlier) => [...earlier, suggestion]);
    return namesakeOf(suggestion, (await acceptSuggestions([suggestion])).copings);
  }

  async function takeAll() {
    const open = ideas.filter(({ coping }) => !coping).map(({ suggestion }) => suggestion);
    if (await run(() => acceptSuggestions(open))) setPressed([]);
  }

  const breathing = beganEmpty && ideas.find(({ suggestion }) => suggestion === BREATHING);
  const startBreathing = () =>
    run(async () => pickCoping(breathing.coping ?? (await accept(BREATHING))));
  const main = breathing ? { label: 'Breathe with Pofu now', start: startBreathing } : suggested;

  return { rows, ideas, main, error, takeAll, take: (suggestion) => run(() => accept(suggestion)) };
}
