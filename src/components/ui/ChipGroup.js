import { StyleSheet, View } from 'react-native';

import Heading from './Heading';
import { SPACE } from '../../theme/measures';

export default function ChipGroup({ title, role, children }) {
  return (
    <View style={styles.group}>
      <Heading level={2}>{title}</Heading>
      <View role={role} aria-label={role && title} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
