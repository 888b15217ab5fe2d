import { StyleSheet, Text, View } from 'react-native';

import FeelingFace from '../../../components/FeelingFace';
import LevelChange from '../../../components/LevelChange';
import AppText from '../../../components/ui/AppText';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Heading from '../../../components/ui/Heading';
import { EMOTION_BY_ID } from '../../../data/emotions';
import { useCopingsById } from '../../../hooks/useSavedData';
import { copingNames } from '../../../rules/copings/names';
import { reliefOf } from '../../../rules/records';
import { dayOf } from '../../../rules/time/stamps';
import { clockText, fullDayText } from '../../../rules/time/wording';
import { countOf, nounFor } from '../../../rules/wording';
import { uses24HourClock } from '../../../services/hourStyle';
import { SPACE } from '../../../theme/measures';

export default function RecordSummary({ session, onDelete }) {
  const { emotionId, startedAt, tapCount } = session;
  const { label } = EMOTION_BY_ID[emotionId];
  const copingsById = useCopingsById();
  const relief = reliefOf(session);

  return (
    <Card style={styles.card}>
      <FeelingFace emotionId={emotionId} size={56} />
      <View style={styles.words}>
        <Heading level={2} variant="title" centered>
          {label}
        </Heading>
        <AppText variant="small" shade="muted" centered>
          {fullDayText(dayOf(startedAt))}, {clockText(startedAt, uses24HourClock())}
        </AppText>
      </View>
      <View style={styles.words}>
        <LevelChange session={session} unit="%" />
        <AppText centered>
          <Text testID="relief">{relief}</Text> {nounFor(relief, 'point')} of relief ·{' '}
          {countOf(tapCount, 'tap')}
        </AppText>
        <AppText centered>{copingNames(session, copingsById)}</AppText>
      </View>
      <Button testID="delete" kind="quiet" icon="trash" label="Delete record" onPress={onDelete} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACE.sm, paddingBottom: SPACE.xs },
  words: { alignSelf: 'stretch', alignItems: 'center' },
});
