import { StyleSheet, View } from 'react-native';

import CopingTiles from './CopingTiles';
import Ideas from './Ideas';
import ManageButton from './ManageButton';
import StartButton from './StartButton';
import useChoices from './useChoices';
import AddCopingButton from '../../../../components/AddCopingButton';
import StorageBanner from '../../../../components/StorageBanner';
import { STEP } from '../../../../data/steps';
import useScreenFit from '../../../../hooks/useScreenFit';
import { companionFace } from '../../../../rules/session/faces';
import useDraft, { useDraftEmotion } from '../../../../stores/draft';
import { SPACE } from '../../../../theme/measures';
import BlobStage from '../BlobStage';
import PokeBlob from '../PokeBlob';
import StepScreen from '../StepScreen';

/** Coping pick. `round` is how many copings the session had tried before it. */
export default function CopingPick({ round }) {
  const emotion = useDraftEmotion();
  const face = useDraft(companionFace);
  const { isShort } = useScreenFit();
  const choices = useChoices(round);
  const { rows, ideas, main, error } = choices;

  return (
    <StepScreen
      step={STEP.COPING}
      title={round === 0 ? 'What will you try?' : 'What will you try next?'}
      line={!isShort && 'One small thing is enough.'}
      error={error}
      footer={<StartButton main={main} emotionId={emotion.id} />}
      style={styles.body}
    >
      <StorageBanner />
      <BlobStage largest={170} canVanish>
        {(size) => <PokeBlob size={size} color={emotion.color} face={face} />}
      </BlobStage>
      {rows.length > 0 && <CopingTiles copings={rows} />}
      {ideas.length > 0 && <Ideas choices={choices} />}
      {rows.length === 0 && (
        <View style={styles.links}>
          <AddCopingButton kind="quiet" />
          <ManageButton />
        </View>
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.sm, paddingTop: 0, paddingBottom: SPACE.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xs },
});
