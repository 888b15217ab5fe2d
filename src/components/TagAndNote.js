import { StyleSheet, View } from 'react-native';

import AppText from './ui/AppText';
import Chip from './ui/Chip';
import Heading from './ui/Heading';
import TextField from './ui/TextField';
import { TRIGGERS } from '../data/triggers';
import useScreenFit from '../hooks/useScreenFit';
import { noteProblem } from '../rules/text';
import { SPACE } from '../theme/measures';

const TITLE = 'What triggered it?';
const ROWS = [TRIGGERS.slice(0, TRIGGERS.length / 2), TRIGGERS.slice(TRIGGERS.length / 2)];

/** The fields for a useAnnotation(). With large text, the tags' two rows run together and wrap. */
export default function TagAndNote({ annotation: { values, edit } }) {
  const { triggerId, note } = values;
  const rows = useScreenFit().isNarrow ? [TRIGGERS] : ROWS;

  const renderTag = ({ id, label }) => (
    <Chip
      key={id}
      testID={`trigger-${id}`}
      role="checkbox"
      label={label}
      isChosen={id === triggerId}
      isSnug
      style={styles.tag}
      onPress={() => edit({ triggerId: id === triggerId ? null : id })}
    />
  );

  return (
    <View role="group" aria-label={TITLE} style={styles.fields}>
      <Heading level={2}>
        {TITLE}{' '}
        <AppText variant="small" shade="muted">
          optional
        </AppText>
      </Heading>
      {rows.map((row) => (
        <View key={row[0].id} style={styles.row}>
          {row.map(renderTag)}
        </View>
      ))}
      <TextField
        testID="note"
        aria-label="A short note"
        placeholder="A short note"
        grows
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={note}
        error={noteProblem(note)}
        onChangeText={(text) => edit({ note: text })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.sm, marginTop: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: { flexGrow: 1 },
});
