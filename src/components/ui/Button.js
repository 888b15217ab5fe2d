import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import ButtonGradient from './ButtonGradient';
import Icon from './Icon';
import Squishy from './Squishy';
import useTone from '../../hooks/useTone';
import { INK } from '../../theme/colors';
import { BUTTON_HEIGHT, ICON, RADIUS, SPACE, TARGET } from '../../theme/measures';

function lookOf(kind, tone) {
  const outlined = [styles.outlined, { backgroundColor: tone.surface, borderColor: tone.line }];
  return {
    main: { surface: { boxShadow: tone.glow }, color: INK, variant: 'heading' },
    second: { surface: outlined, color: tone.text, variant: 'strong' },
    danger: { surface: outlined, color: tone.accent, variant: 'strong' },
    quiet: { surface: styles.quiet, color: tone.muted, variant: 'body' },
    link: { surface: styles.quiet, color: tone.accent, variant: 'label' },
  }[kind];
}

export default function Button({ label, icon, kind = 'main', ...props }) {
  const { surface, color, variant } = lookOf(kind, useTone());

  return (
    <Squishy surfaceStyle={[styles.surface, surface]} {...props}>
      {kind === 'main' && <ButtonGradient />}
      <View style={styles.content}>
        {icon && <Icon name={icon} size={ICON.sm} color={color} />}
        <AppText variant={variant} centered style={[styles.label, { color }]}>
          {label}
        </AppText>
      </View>
    </Squishy>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1.5 },
  quiet: { minWidth: TARGET, minHeight: TARGET, paddingHorizontal: SPACE.md },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  label: { flexShrink: 1 },
});
