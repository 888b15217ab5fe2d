import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../../components/ui/Button';
import { numberText } from '../../../rules/wording';
import { SPACE } from '../../../theme/measures';

/** The first `limit` rows and, if there are more, a `toggle` that opens the list called `title`. */
export default function useShortList(title, rows, limit) {
  const [isOpen, setIsOpen] = useState(false);
  const label = isOpen ? 'Fewer' : `All ${numberText(rows.length)}`;

  return {
    shown: isOpen ? rows : rows.slice(0, limit),
    toggle: rows.length > limit && (
      <Button
        kind="link"
        label={label}
        aria-label={`${label}: ${title}`}
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setIsOpen(!isOpen)}
      />
    ),
  };
}

const styles = StyleSheet.create({
  // It is as large as a thumb, and takes the room of one line.
  toggle: { margin: -SPACE.md + 1 },
});
