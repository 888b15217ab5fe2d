import { MAX_NOTE_LENGTH } from '../data/limits';
import { TRIGGERS } from '../data/triggers';
import { noteProblem } from '../rules/text';
import Chip from './ui/Chip';
import ChipGroup from './ui/ChipGroup';
import TextField from './ui/TextField';

/** The fields for a useAnnotation(). */
export default function TagAndNote({ annotation: { edits, edit } }) {
  const { triggerId, note } = edits;

  return (
    <>
      <ChipGroup title="What triggered it? (optional)" role="group">
        {TRIGGERS.map(({ id, label }) => (
          <Chip
            key={id}
            testID={`trigger-${id}`}
            role="checkbox"
            label={label}
            isChosen={id === triggerId}
            onPress={() => edit({ triggerId: id === triggerId ? null : id })}
          />
        ))}
      </ChipGroup>
      <TextField
        testID="note"
        label="A short note"
        placeholder="Only if you feel like it"
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        limit={MAX_NOTE_LENGTH}
        value={note}
        error={noteProblem(note)}
        onChangeText={(text) => edit({ note: text })}
      />
    </>
  );
}
