import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import BlobStage from './components/BlobStage';
import EmotionTile from './components/EmotionTile';
import PokeBlob from './components/PokeBlob';
import useVisit from './useVisit';
import Prompt from '../../components/layout/Prompt';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import StorageBanner from '../../components/StorageBanner';
import { EMOTIONS } from '../../data/emotions';
import { STEP } from '../../data/steps';
import useAppState from '../../hooks/useAppState';
import usePhrase from '../../hooks/usePhrase';
import useScreenFit from '../../hooks/useScreenFit';
import { companionFace } from '../../rules/session/faces';
import useDraft, { dispatch, useDraftEmotion } from '../../stores/draft';
import { SPACE } from '../../theme/measures';

// The draft ignores this unless it is resting on this screen.
const leaveTab = () => dispatch({ type: 'leaveTab' });

// Back from Strength, the feeling is as strong as it was there.
const faceAtHome = (draft) =>
  draft?.step === STEP.EMOTION ? companionFace({ ...draft, after: draft.before }) : undefined;

export default function EmotionPickScreen({ navigation }) {
  const greeting = usePhrase('greet', { visit: useVisit() });
  const chosen = useDraftEmotion();
  const face = useDraft(faceAtHome);
  const { isShort, isLargeText } = useScreenFit();

  useEffect(() => navigation.addListener('blur', leaveTab), [navigation]);
  useAppState((state) => state === 'background' && leaveTab());

  return (
    <Screen testID="screen-emotion">
      <ScrollBody style={[styles.body, !isShort && styles.roomy]}>
        <Prompt title="How are you feeling?" line={greeting} />
        <StorageBanner />
        {!isLargeText && (
          <BlobStage largest={210}>
            {(size) => <PokeBlob size={size} color={chosen?.color} face={face} />}
          </BlobStage>
        )}
        <View style={styles.grid}>
          {EMOTIONS.map((emotion) => (
            <EmotionTile key={emotion.id} emotion={emotion} isChosen={emotion === chosen} />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACE.md, paddingTop: SPACE.xxl, paddingBottom: SPACE.md },
  roomy: { paddingTop: 56, paddingBottom: SPACE.xxl },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
