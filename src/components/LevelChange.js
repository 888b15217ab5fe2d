import { StyleSheet, View } from 'react-native';

import AppText from './ui/AppText';
import Icon from './ui/Icon';
import useTextScale from '../hooks/useTextScale';
import useTone from '../hooks/useTone';
import { SPACE } from '../theme/measures';

const ARROW = 14;

/** Two levels and an arrow, which is drawn: Nunito has no glyph for one. */
export default function LevelChange({
  session: { before, after },
  unit = '',
  variant = 'strong',
  shade = 'text',
  style,
}) {
  const level = (value) => <AppText variant={variant} shade={shade}>{`${value}${unit}`}</AppText>;

  return (
    <View
      accessible
      role="img"
      aria-label={`from ${before}% to ${after}%`}
      style={[styles.row, style]}
    >
      {level(before)}
      <Icon name="arrow-right" size={ARROW * useTextScale()} color={useTone()[shade]} />
      {level(after)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs / 2 },
});
