import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import LevelChange from '../../../components/LevelChange';
import AppText from '../../../components/ui/AppText';
import Heading from '../../../components/ui/Heading';
import IconDisc from '../../../components/ui/IconDisc';
import Row from '../../../components/ui/Row';
import { EMOTION_BY_ID } from '../../../data/emotions';
import { ROUTES } from '../../../data/routes';
import { TRIGGER_BY_ID } from '../../../data/triggers';
import useGoTo from '../../../hooks/useGoTo';
import { clockOf } from '../../../rules/time/stamps';
import { copingNames } from '../../../rules/wording';
import { SPACE } from '../../../theme/measures';

function RecordRow({ session, heading, copingsById }) {
  const goTo = useGoTo();
  const { label, icon, color } = EMOTION_BY_ID[session.emotionId];
  const detail = [copingNames(session, copingsById), TRIGGER_BY_ID[session.triggerId]?.label];

  return (
    <>
      {heading && (
        <Heading level={2} style={styles.heading}>
          {heading}
        </Heading>
      )}
      <Row
        testID={`record-${session.id}`}
        disc={<IconDisc icon={icon} color={color} />}
        label={label}
        style={styles.row}
        detail={detail.filter(Boolean).join(' · ')}
        end={
          <View style={styles.end}>
            <LevelChange session={session} />
            <AppText variant="small" shade="muted">
              {clockOf(session.startedAt)}
            </AppText>
          </View>
        }
        onPress={() => goTo(ROUTES.RECORD, { id: session.id })}
      />
    </>
  );
}

export default memo(RecordRow);

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
  row: { marginBottom: SPACE.md },
  end: { alignItems: 'flex-end' },
});
