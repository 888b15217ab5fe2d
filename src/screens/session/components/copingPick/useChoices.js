import { useState } from 'react';

import useCopingTask from '../../../../hooks/useCopingTask';
import useSavedData from '../../../../hooks/useSavedData';
import { namesakeOf } from '../../../../rules/copings/names';
import { choicesOnPick } from '../../../../rules/copings/suggestions';
import { dispatch } from '../../../../stores/draft';
import { acceptSuggestions } from '../../../../stores/savedCopings';

export const pickCoping = ({ id }) => dispatch({ type: 'pickCoping', copingId: id });

/** What choicesOnPick gives, the ways to take its ideas, and any `error` from that. */
export default function useChoices() {
  const { run, error } = useCopingTask();
  const [pressed, setPressed] = useState([]);
  const choices = choicesOnPick(
    useSavedData((saved) => saved.copings),
    pressed,
  );

  /** Resolves to the coping. */
  async function accept(suggestion) {
    setPressed((earlier) => [...earlier, suggestion]);
    const { copings } = await acceptSuggestions([suggestion]);
    return namesakeOf(suggestion, copings);
  }

  function start(suggestion) {
    const { coping } = choices.ideas.find((idea) => idea.suggestion === suggestion);
    run(async () => pickCoping(coping ?? (await accept(suggestion))));
  }

  async function takeAll() {
    const open = choices.ideas.filter(({ coping }) => !coping).map(({ suggestion }) => suggestion);
    if (await run(() => acceptSuggestions(open))) setPressed([]);
  }

  return { ...choices, error, start, takeAll, take: (suggestion) => run(() => accept(suggestion)) };
}
