import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { INK } from '../../theme/colors';
import { RADIUS } from '../../theme/measures';

export default function IconDisc({ icon, color, size = 48 }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={size / 2} color={INK} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
