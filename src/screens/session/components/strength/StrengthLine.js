import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/ui/AppText';
import { MAX_LEVEL } from '../../../../data/limits';
import useAnnouncement from '../../../../hooks/useAnnouncement';
import usePhrase from '../../../../hooks/usePhrase';
import useScreenFit from '../../../../hooks/useScreenFit';
import { TAP_POINTS } from '../../../../rules/session/draft';
import useDraft from '../../../../stores/draft';

const HINT = `Tap Pofu. Each tap adds ${TAP_POINTS}%.`;
const AT_THE_TOP = 'That is a lot. Pofu is with you.';

/** Whether Pofu has been tapped since the draft last came to this step. */
function useHasTapped() {
  const [hasTapped, setHasTapped] = useState(false);
  useEffect(
    () =>
      useDraft.subscribe((draft, previous) => {
        if (draft?.step !== previous?.step) setHasTapped(false);
        else if (draft?.tapCount > previous?.tapCount) setHasTapped(true);
      }),
    [],
  );
  return hasTapped;
}

/**
 * The instruction until a visit's first tap, then a phrase, and at 100 a word about that. They lie
 * on top of each other, so the tallest sets the room and nothing moves under the finger.
 */
export default function StrengthLine() {
  const phrase = usePhrase('tap');
  const { isLargeText } = useScreenFit();
  const hasTapped = useHasTapped();
  const due = useDraft(({ before }) => {
    if (!hasTapped || before === 0) return HINT;
    if (before === MAX_LEVEL) return AT_THE_TOP;
    return isLargeText ? HINT : phrase;
  });
  useAnnouncement(due === AT_THE_TOP && due);

  const lines = [HINT, AT_THE_TOP, ...(isLargeText ? [] : [phrase])];
  return (
    <View aria-live={due === AT_THE_TOP ? 'polite' : undefined} style={styles.lines}>
      {lines.map((text, index) => (
        <AppText
          key={text}
          testID={text === due ? (text === HINT ? 'hint' : 'line') : undefined}
          aria-hidden={text !== due}
          variant={text === phrase ? 'body' : 'strong'}
          shade={text === phrase ? 'muted' : 'text'}
          centered
          style={[styles.line, index > 0 && styles.over, text !== due && styles.unseen]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // In front of a tap's effects.
  lines: { flexDirection: 'row', zIndex: 1 },
  line: { width: '100%' },
  over: { marginLeft: '-100%' },
  unseen: { opacity: 0 },
});
