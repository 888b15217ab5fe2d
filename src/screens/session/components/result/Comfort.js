import { StyleSheet, Text, View } from 'react-native';

import LevelChange from '../../../../components/LevelChange';
import AppText from '../../../../components/ui/AppText';
import Card from '../../../../components/ui/Card';
import Heading from '../../../../components/ui/Heading';
import { reliefOf } from '../../../../rules/records';
import { SPACE } from '../../../../theme/measures';

/** For a feeling that stayed, grew or is still strong: words lead, and the numbers are quiet. */
export default function Comfort({ session, phrase, support }) {
  return (
    <View style={styles.comfort}>
      <Heading testID="line" variant="heading" centered>
        {phrase}
      </Heading>
      {support && (
        <Card style={styles.card}>
          <AppText testID="support" variant="heading" shade="accent" centered>
            {support}
          </AppText>
        </Card>
      )}
      <View style={styles.numbers}>
        <LevelChange session={session} unit="%" variant="small" shade="muted" />
        <AppText variant="small" shade="muted">
          {' · relief '}
          <Text testID="relief">{reliefOf(session)}</Text>
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comfort: { gap: SPACE.sm },
  card: { paddingVertical: SPACE.md },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
