import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/ui/Button';
import useScreenFit from '../../../../hooks/useScreenFit';
import { TAP_POINTS } from '../../../../rules/session/draft';
import useDraft, { dispatch } from '../../../../stores/draft';
import { SPACE } from '../../../../theme/measures';

/** The ways down after an overshoot. At 0 they are unseen but keep their room, so nothing moves. */
export default function Corrections() {
  const isAtZero = useDraft((draft) => draft.before === 0);
  const { isCramped } = useScreenFit();

  const propsOf = (type) => ({
    testID: isAtZero ? undefined : type,
    kind: 'quiet',
    disabled: isAtZero,
    onPress: () => dispatch({ type }),
  });

  return (
    <View
      aria-hidden={isAtZero}
      style={[styles.buttons, !isCramped && styles.row, isAtZero && styles.unseen]}
    >
      <Button {...propsOf('less')} label={`−${TAP_POINTS}`} aria-label={`Take off ${TAP_POINTS}`} />
      <Button {...propsOf('reset')} label="Reset" icon="rotate-ccw" />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { justifyContent: 'center', columnGap: SPACE.xxl },
  // Clear of a thumb that slips off the blob.
  row: { flexDirection: 'row', marginTop: SPACE.md },
  unseen: { opacity: 0 },
});
