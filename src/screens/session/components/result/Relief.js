import { StyleSheet, View } from 'react-native';

import LevelChange from '../../../../components/LevelChange';
import AppText from '../../../../components/ui/AppText';
import { reliefOf } from '../../../../rules/records';
import { nounFor } from '../../../../rules/wording';
import { SPACE } from '../../../../theme/measures';
import { FIXED_TYPE } from '../../../../theme/type';

/** For a feeling that has eased and is no longer strong: the number leads. */
export default function Relief({ session, phrase }) {
  const relief = reliefOf(session);

  return (
    <View style={styles.relief}>
      <View accessible role="heading" aria-level={1} style={styles.line}>
        <AppText testID="relief" allowFontScaling={false} style={FIXED_TYPE.shortNumber}>
          {relief}
        </AppText>
        <AppText variant="heading"> {nounFor(relief, 'point')} lighter</AppText>
      </View>
      <LevelChange session={session} unit="%" />
      <AppText testID="line" variant="heading" shade="accent" centered style={styles.phrase}>
        {phrase}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  relief: { alignItems: 'center' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
  },
  phrase: { marginTop: SPACE.xs },
});
