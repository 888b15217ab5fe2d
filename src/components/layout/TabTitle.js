import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/measures';
import Heading from '../ui/Heading';

/** A tab's title, with room for one action beside it. */
export default function TabTitle({ title, children }) {
  return (
    <View style={styles.row}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACE.md,
  },
});
