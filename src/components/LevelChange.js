import { StyleSheet, View } from 'react-native';

import AppText from './ui/AppText';
import Arrow from './ui/Arrow';
import useTextScale from '../hooks/useTextScale';
import useTone from '../hooks/useTone';
import { SPACE } from '../theme/measures';

/** Two levels, with an arrow between them. */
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
      <Arrow scale={useTextScale()} color={useTone()[shade]} />
      {level(after)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
