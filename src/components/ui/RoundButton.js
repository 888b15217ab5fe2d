import { StyleSheet } from 'react-native';

import Icon from './Icon';
import Squishy from './Squishy';
import useTone from '../../hooks/useTone';
import { ICON, RADIUS, TARGET } from '../../theme/measures';

export default function RoundButton({ icon, label, ...props }) {
  const tone = useTone();
  return (
    <Squishy
      aria-label={label}
      surfaceStyle={[styles.surface, { backgroundColor: tone.surface, boxShadow: tone.shadow }]}
      {...props}
    >
      <Icon name={icon} size={ICON.sm} />
    </Squishy>
  );
}

const styles = StyleSheet.create({
  surface: {
    width: TARGET,
    height: TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
