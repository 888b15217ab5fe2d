import { StyleSheet, View } from 'react-native';

import useScreenFit from '../../../hooks/useScreenFit';

/** Pofu and what goes with it: one over the other or, in a split screen, side by side. */
export default function Showcase({ style, children }) {
  const { isCramped } = useScreenFit();
  return <View style={[styles.showcase, style, isCramped && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  showcase: { flexGrow: 1, justifyContent: 'center' },
  row: { flexDirection: 'row' },
});
