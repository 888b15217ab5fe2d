import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import IconDisc from '../../../components/ui/IconDisc';
import useScreenFit from '../../../hooks/useScreenFit';
import { SPACE } from '../../../theme/measures';

export default function Tile({ id, icon, color, value, label, detail }) {
  const { isLargeText } = useScreenFit();

  return (
    <Card accessible style={[styles.tile, isLargeText && styles.whole]}>
      <View style={styles.top}>
        <IconDisc icon={icon} color={color} size={36} />
        <AppText testID={`stat-${id}`} variant="title">
          {value}
        </AppText>
      </View>
      <View>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" shade="muted">
          {detail}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', padding: SPACE.md, gap: SPACE.xs },
  whole: { flexBasis: '100%' },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
