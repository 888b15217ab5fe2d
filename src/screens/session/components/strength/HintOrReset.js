import { StyleSheet, View } from 'react-native';

import AppText from '../../../../components/ui/AppText';
import Button from '../../../../components/ui/Button';
import Icon from '../../../../components/ui/Icon';
import { TAP_POINTS } from '../../../../rules/session/draft';
import useDraft, { dispatch } from '../../../../stores/draft';
import { ICON, SPACE, TARGET } from '../../../../theme/measures';

/** Says what to do at 0%, and offers Reset after that. The hint keeps its room, so nothing moves. */
export default function HintOrReset() {
  const isAtZero = useDraft((draft) => draft.before === 0);

  return (
    <View style={styles.slot}>
      <View aria-hidden={!isAtZero} style={[styles.hint, !isAtZero && styles.unseen]}>
        <Icon name="pointer" size={ICON.sm} />
        <AppText
          testID={isAtZero ? 'hint' : undefined}
          variant="strong"
          centered
          style={styles.words}
        >
          Tap Pofu. Each tap adds {TAP_POINTS}%.
        </AppText>
      </View>
      {!isAtZero && (
        <Button
          testID="reset"
          kind="quiet"
          icon="rotate-ccw"
          label="Reset"
          style={styles.reset}
          onPress={() => dispatch({ type: 'reset' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: TARGET, marginTop: SPACE.lg, alignItems: 'center', justifyContent: 'center' },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, maxWidth: '100%' },
  words: { flexShrink: 1 },
  unseen: { opacity: 0 },
  reset: { position: 'absolute' },
});
