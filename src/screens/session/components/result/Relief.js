import { StyleSheet, Text, View } from 'react-native';

import Blob from '../../../../components/blob/Blob';
import LevelChange from '../../../../components/LevelChange';
import AppText from '../../../../components/ui/AppText';
import Heading from '../../../../components/ui/Heading';
import { EMOTION_BY_ID } from '../../../../data/emotions';
import usePhrase from '../../../../hooks/usePhrase';
import useScreenFit from '../../../../hooks/useScreenFit';
import { reliefOf } from '../../../../rules/records';
import { faceOnResult } from '../../../../rules/session/faces';
import { supportText } from '../../../../rules/session/wording';
import { nounFor } from '../../../../rules/wording';
import { SPACE } from '../../../../theme/measures';
import { FIXED_TYPE } from '../../../../theme/type';
import Stars from '../Stars';

/** With relief, the number leads. With none, a kind phrase does. */
export default function Relief({ session }) {
  const relief = reliefOf(session);
  const phrase = usePhrase(relief > 0 ? 'praise' : 'noRelief');
  const support = supportText(session);
  const { isShort } = useScreenFit();

  return (
    <View style={styles.relief}>
      <View style={styles.sky}>
        <Stars />
        <Blob
          size={isShort ? 64 : 104}
          color={EMOTION_BY_ID[session.emotionId].color}
          face={faceOnResult(session)}
        />
      </View>
      {relief > 0 ? (
        <>
          <View accessible role="heading" aria-level={1} style={styles.line}>
            <AppText testID="relief" allowFontScaling={false} style={FIXED_TYPE.shortNumber}>
              {relief}
            </AppText>
            <AppText variant="heading"> {nounFor(relief, 'point')} lighter</AppText>
          </View>
          <LevelChange session={session} unit="%" />
          <AppText testID="line" variant="heading" shade="accent" centered style={styles.apart}>
            {phrase}
          </AppText>
        </>
      ) : (
        <>
          <Heading testID="line" variant={isShort ? 'heading' : 'title'} centered>
            {phrase}
          </Heading>
          <View style={styles.line}>
            <LevelChange session={session} unit="%" variant="small" shade="muted" />
            <AppText variant="small" shade="muted">
              {' · relief '}
              <Text testID="relief">{relief}</Text>
            </AppText>
          </View>
        </>
      )}
      {support && (
        <AppText testID="support" variant="small" shade="muted" centered style={styles.apart}>
          {support}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  relief: { alignItems: 'center', gap: SPACE.xs / 2 },
  sky: { alignSelf: 'stretch', alignItems: 'center', paddingBottom: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
  apart: { marginTop: SPACE.xs },
});
