import { useState } from 'react';

import Note from './Note';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import { countingNotes } from '../../../rules/stats/wording/counting';

/** Every footnote of Stats, folded away. */
export default function CountingNotes({ stats, copingsById }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        testID="counting"
        kind="link"
        label="How these are counted"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <Card>
          {countingNotes(stats, copingsById).map((note) => (
            <Note key={note}>{note}</Note>
          ))}
        </Card>
      )}
    </>
  );
}
