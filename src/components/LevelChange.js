import { StyleSheet, View } from 'react-native';

import AppText from './ui/AppText';
import Arrow from './ui/Arrow';
import useTone from '../hooks/useTone';
import { changeText } from '../rules/wording';
import { SPACE } from '../theme/measures';

/** Two levels, with an arrow between them. With `isInRow`, the row speaks for it. */
export default function LevelChange({
  session: { before, after },
  unit = '',
  variant = 'strong',
  shade = 'text',
  isInRow,
  style,
}) {
  const spoken = !isInRow && {
    accessible: true,
    role: 'img',
    'aria-label': changeText(before, after),
  };
  const level = (value) => <AppText variant={variant} shade={shade}>{`${value}${unit}`}</AppText>;

  return (
    <View {...spoken} style={[styles.row, style]}>
      {level(before)}
      <Arrow color={useTone()[shade]} />
      {level(after)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
