import { StyleSheet, Text, View } from 'react-native';

import Blob from '../../../../components/blob/Blob';
import LevelChange from '../../../../components/LevelChange';
import AppText from '../../../../components/ui/AppText';
import Heading from '../../../../components/ui/Heading';
import { EMOTION_BY_ID } from '../../../../data/emotions';
import usePhrase from '../../../../hooks/usePhrase';
import useScreenFit from '../../../../hooks/useScreenFit';
import { reliefOf } from '../../../../rules/records';
import { nounFor } from '../../../../rules/wording';
import { SPACE } from '../../../../theme/measures';
import Stars from '../Stars';

export default function Relief({ session, isSaved }) {
  const relief = reliefOf(session);
  const phrase = usePhrase(relief > 0 ? 'praise' : 'noRelief');
  const { isShort } = useScreenFit();

  return (
    <View style={styles.relief}>
      <View style={styles.sky}>
        <Stars />
        <Blob
          size={isShort ? 64 : 104}
          color={EMOTION_BY_ID[session.emotionId].color}
          face={relief > 0 ? 'smile' : 'calm'}
        />
      </View>
      <Heading centered>
        <Text testID="relief">{relief}</Text>{' '}
        {relief > 0 ? `${nounFor(relief, 'point')} lighter` : 'points of relief'}
      </Heading>
      <LevelChange session={session} unit="%" />
      {/* A phrase may praise the record, so it waits until there is one. */}
      <AppText
        testID="line"
        shade="muted"
        centered
        aria-hidden={!isSaved}
        style={!isSaved && styles.waiting}
      >
        {phrase}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  relief: { alignItems: 'center', gap: SPACE.xs / 2 },
  sky: { alignSelf: 'stretch', alignItems: 'center', paddingBottom: SPACE.xs },
  waiting: { opacity: 0 },
});
