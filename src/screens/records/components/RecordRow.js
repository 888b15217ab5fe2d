import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_GAP, ROW_PADDING } from './useRowLayout';
import FeelingFace from '../../../components/FeelingFace';
import LevelChange from '../../../components/LevelChange';
import AppText from '../../../components/ui/AppText';
import Heading from '../../../components/ui/Heading';
import Squishy from '../../../components/ui/Squishy';
import { EMOTION_BY_ID } from '../../../data/emotions';
import { ROUTES } from '../../../data/routes';
import { TRIGGER_BY_ID } from '../../../data/triggers';
import useGoTo from '../../../hooks/useGoTo';
import { copingNames } from '../../../rules/copings/names';
import { inline } from '../../../rules/text';
import { clockText } from '../../../rules/time/wording';
import { changeText } from '../../../rules/wording';
import { DAY } from '../../../theme/colors';
import { RADIUS, SPACE } from '../../../theme/measures';

function Fact(props) {
  return <AppText variant="small" shade="muted" numberOfLines={1} {...props} />;
}

/** `layout` is from useRowLayout, which counts the lines that are drawn here. */
function RecordRow({ session, heading, copingsById, is24Hour, layout }) {
  const goTo = useGoTo();
  const { label } = EMOTION_BY_ID[session.emotionId];
  const tag = TRIGGER_BY_ID[session.triggerId]?.label;
  const clock = clockText(session.startedAt, is24Hour);
  const names = copingNames(session, copingsById);
  const noted = session.note && inline(session.note);
  const spoken = [label, clock, changeText(session.before, session.after), names, tag, noted];
  const { isStacked } = layout;
  const joined = (text) => (isStacked ? text : `· ${text}`);

  const feeling = (
    <Fact key="feeling" variant="strong" shade="text" style={styles.shrinks}>
      {label}
    </Fact>
  );
  const time = (
    <Fact key="time" style={styles.time}>
      {joined(clock)}
    </Fact>
  );
  const levels = <LevelChange key="levels" session={session} isInRow style={styles.whole} />;
  const copings = (
    <Fact key="copings" style={styles.shrinks}>
      {names}
    </Fact>
  );
  const trigger = tag && (
    <Fact key="tag" style={styles.whole}>
      {joined(tag)}
    </Fact>
  );
  const note = noted && (
    <Fact key="note" shade="text" style={styles.shrinks}>
      {noted}
    </Fact>
  );
  const lines = isStacked
    ? [feeling, time, levels, copings, trigger, note]
    : [[feeling, time, levels], [copings, trigger], note];

  return (
    <>
      {heading && (
        <View style={[styles.heading, { height: layout.heading }]}>
          <Heading level={2} variant={isStacked ? 'tag' : 'strong'} numberOfLines={1}>
            {heading}
          </Heading>
        </View>
      )}
      <Squishy
        testID={`record-${session.id}`}
        aria-label={spoken.filter(Boolean).join(', ')}
        style={styles.row}
        surfaceStyle={styles.card}
        onPress={() => goTo(ROUTES.RECORD, { id: session.id })}
      >
        {layout.hasDisc && <FeelingFace emotionId={session.emotionId} size={36} />}
        <View style={styles.words}>
          {lines.filter(Boolean).map((facts, index) => (
            <View key={index} style={[styles.line, { height: layout.line }]}>
              {facts}
            </View>
          ))}
        </View>
      </Squishy>
    </>
  );
}

export default memo(RecordRow);

const styles = StyleSheet.create({
  row: { marginBottom: ROW_GAP },
  heading: { justifyContent: 'center', paddingBottom: SPACE.xs },
  // Tight enough for the longest feeling, time and levels on a phone 360 wide.
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: ROW_PADDING,
    gap: SPACE.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: DAY.surface,
    boxShadow: DAY.shadow,
  },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinks: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  time: { flexGrow: 1, flexShrink: 0 },
});
