import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Squishy from './Squishy';
import useTone from '../../hooks/useTone';
import { INK } from '../../theme/colors';
import { ICON, RADIUS, SPACE, TARGET } from '../../theme/measures';

/**
 * A button, or with `isChosen` and a `role`, one choice among several.
 * `isSnug` is for one whose `style` sets its width.
 */
export default function Chip({
  label,
  icon,
  iconFill,
  isChosen,
  isFilled = isChosen,
  isSnug,
  style,
  ...props
}) {
  const tone = useTone();
  const color = isFilled ? INK : tone.text;
  const fill = isFilled
    ? { backgroundColor: tone.chosen, borderColor: tone.accent }
    : { backgroundColor: tone.surface, borderColor: tone.line };

  return (
    <Squishy
      aria-checked={isChosen}
      style={[styles.target, style]}
      surfaceStyle={[
        styles.surface,
        fill,
        label && (isSnug ? styles.snug : styles.labelled),
        iconFill && styles.withDisc,
      ]}
      {...props}
    >
      {iconFill ? (
        <IconDisc icon={icon} color={iconFill} size={30} />
      ) : (
        icon && <Icon name={icon} size={ICON.sm} color={color} />
      )}
      {label && (
        <AppText variant="label" style={[styles.label, { color }]}>
          {label}
        </AppText>
      )}
    </Squishy>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%' },
  surface: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
  },
  labelled: { paddingHorizontal: SPACE.lg },
  snug: { paddingHorizontal: 6 },
  withDisc: { paddingLeft: 6, paddingRight: SPACE.md, gap: 6 },
  label: { flexShrink: 1 },
});
