import { StyleSheet } from 'react-native';

import CopingRows from './CopingRows';
import Ideas from './Ideas';
import ListButtons from './ListButtons';
import useChoices from './useChoices';
import StorageBanner from '../../../../components/StorageBanner';
import Button from '../../../../components/ui/Button';
import { STEP } from '../../../../data/steps';
import useScreenFit from '../../../../hooks/useScreenFit';
import useStats from '../../../../hooks/useStats';
import { faceOnRecheck } from '../../../../rules/session/faces';
import { copingDetail, pickPrompt } from '../../../../rules/session/wording';
import { bestCoping } from '../../../../rules/stats/helps';
import useDraft, { useDraftEmotion } from '../../../../stores/draft';
import { SPACE } from '../../../../theme/measures';
import BlobStage from '../BlobStage';
import PokeBlob from '../PokeBlob';
import StepScreen from '../StepScreen';

/** Coping pick. `round` is how many copings the session had tried before it. */
export default function CopingPick({ round }) {
  const draft = useDraft();
  const emotion = useDraftEmotion();
  const { stats } = useStats();
  const { isShort } = useScreenFit();
  const choices = useChoices();
  const { rows, ideas, main, error, start } = choices;
  const isEmpty = rows.length === 0;
  const best = bestCoping(stats, rows, emotion.id);
  const triedIds = draft.copingIds.slice(0, round);

  const footer = (
    <>
      {!isEmpty && <ListButtons />}
      {main && <Button testID="start" label={main.start} onPress={() => start(main)} />}
    </>
  );

  return (
    <StepScreen
      step={STEP.COPING}
      {...pickPrompt(draft, round, best)}
      error={error}
      footer={footer}
      style={styles.body}
    >
      <StorageBanner />
      <CopingRows
        copings={rows}
        best={best}
        detailOf={({ id }) => copingDetail(stats, id, emotion.id, triedIds)}
      />
      {isEmpty && !isShort && (
        <BlobStage largest={150}>
          {(size) => <PokeBlob size={size} color={emotion.color} face={faceOnRecheck(draft)} />}
        </BlobStage>
      )}
      {ideas.length > 0 && <Ideas choices={choices} />}
      {isEmpty && <ListButtons canAdd />}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.sm },
});
