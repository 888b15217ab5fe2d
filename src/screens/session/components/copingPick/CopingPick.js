import { useEffect, useRef, useState } from 'react';

import CopingChoices from './CopingChoices';
import Ideas from './Ideas';
import ManageButton from './ManageButton';
import Prompt from '../../../../components/layout/Prompt';
import ScrollBody from '../../../../components/layout/ScrollBody';
import StorageBanner from '../../../../components/StorageBanner';
import { STEP } from '../../../../data/steps';
import useCopingTask from '../../../../hooks/useCopingTask';
import useSavedData from '../../../../hooks/useSavedData';
import useScreenFit from '../../../../hooks/useScreenFit';
import { activeCopings } from '../../../../rules/copings/list';
import { isTaken, suggestionsOnPick } from '../../../../rules/copings/suggestions';
import { faceAt } from '../../../../rules/session/faces';
import { pickPrompt } from '../../../../rules/session/wording';
import useDraft, { useDraftEmotion } from '../../../../stores/draft';
import { acceptSuggestions } from '../../../../stores/savedCopings';
import BlobStage from '../BlobStage';
import PokeBlob from '../PokeBlob';
import StepScreen from '../StepScreen';

/** One visit to Coping pick. `round` is how many copings the session had tried before it. */
export default function CopingPick({ round }) {
  const body = useRef(null);
  const draft = useDraft();
  const emotion = useDraftEmotion();
  const { isShort } = useScreenFit();
  const { run, error } = useCopingTask();
  const copings = useSavedData((saved) => saved.copings);
  const active = activeCopings(copings);

  // Both are fixed for the visit, so that nothing moves as ideas are taken.
  const [suggestions, setSuggestions] = useState(() => suggestionsOnPick(copings));
  const [countAtFirst] = useState(active.length);
  const isFirstVisit = countAtFirst === 0 && suggestions.length > 0;
  const open = suggestions.filter((suggestion) => !isTaken(suggestion, copings));

  // A taken idea joins the end of the list, which may be out of view.
  const isGrowing = active.length > countAtFirst && suggestions.length > 0;
  useEffect(() => {
    if (isGrowing) body.current.scrollToEnd();
    else body.current.scrollTo({ y: 0, animated: false });
  }, [isGrowing, active.length]);

  const handleAddAll = async () => (await run(() => acceptSuggestions(open))) && setSuggestions([]);

  return (
    <StepScreen
      step={STEP.COPING}
      error={error}
      footer={!isFirstVisit && <ManageButton kind="second" />}
    >
      <ScrollBody ref={body}>
        <Prompt {...pickPrompt({ ...draft, round, isEmpty: active.length === 0 })} />
        <StorageBanner />
        <CopingChoices copings={active} triedIds={draft.copingIds.slice(0, round)} />
        {active.length === 0 && !isShort && (
          <BlobStage largest={130} smallest={70}>
            {(size) => (
              <PokeBlob size={size} color={emotion.color} face={faceAt(emotion.id, draft.after)} />
            )}
          </BlobStage>
        )}
      </ScrollBody>
      {suggestions.length > 0 && (
        <Ideas
          suggestions={suggestions}
          openCount={open.length}
          run={run}
          onAddAll={isFirstVisit ? handleAddAll : undefined}
        />
      )}
    </StepScreen>
  );
}
