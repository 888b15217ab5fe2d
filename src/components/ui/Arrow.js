import { StyleSheet, View } from 'react-native';

import useScreenFit from '../../hooks/useScreenFit';

const LENGTH = 10;
const BARB = 6;
const LINE = 1.5;

/** An arrow to stand in a line of text. Nunito has none, and an icon is slow to mount in a list. */
export default function Arrow({ color: backgroundColor }) {
  const scale = useScreenFit().textScale;
  const line = { height: LINE * scale, borderRadius: LINE * scale, backgroundColor };
  const barb = [line, styles.barb, { width: BARB * scale }];

  return (
    <View style={[line, { width: LENGTH * scale }]}>
      <View style={[barb, styles.upper]} />
      <View style={[barb, styles.lower]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Each turns about the middle of its round end.
  barb: { position: 'absolute', right: 0, transformOrigin: '88% 50%' },
  upper: { transform: [{ rotate: '45deg' }] },
  lower: { transform: [{ rotate: '-45deg' }] },
});
