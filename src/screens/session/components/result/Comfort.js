import { StyleSheet, View } from 'react-native';

import LevelChange from '../../../../components/LevelChange';
import AppText from '../../../../components/ui/AppText';
import Heading from '../../../../components/ui/Heading';
import useScreenFit from '../../../../hooks/useScreenFit';
import { reliefOf } from '../../../../rules/records';
import { SPACE } from '../../../../theme/measures';

/** For a feeling that stayed, grew or is still strong: words lead, and the numbers are quiet. */
export default function Comfort({ session, phrase, support }) {
  const { isShort } = useScreenFit();

  return (
    <View style={styles.comfort}>
      <Heading testID="line" variant={isShort ? 'heading' : 'title'} centered>
        {phrase}
      </Heading>
      {support && (
        <AppText testID="support" centered>
          {support}
        </AppText>
      )}
      <View style={styles.numbers}>
        <LevelChange session={session} unit="%" variant="small" shade="muted" />
        <AppText variant="small" shade="muted">
          {' · relief '}
        </AppText>
        <AppText testID="relief" variant="small" shade="muted">
          {reliefOf(session)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comfort: { gap: SPACE.xs },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
