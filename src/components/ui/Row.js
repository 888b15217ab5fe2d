import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Squishy from './Squishy';
import useScreenFit from '../../hooks/useScreenFit';
import { ICON, SPACE } from '../../theme/measures';

const CHEVRON = <Icon name="chevron-right" size={ICON.sm} />;

/** A pressable card: a disc, a label over a muted line and, unless it `isBare`, a chevron. */
export default function Row({ disc, label, detail, isBare, ...props }) {
  const { isLargeText } = useScreenFit();

  return (
    <Squishy {...props}>
      <Card style={styles.row}>
        {!isLargeText && disc}
        <View style={styles.words}>
          <AppText variant="strong">{label}</AppText>
          {detail && (
            <AppText variant="small" shade="muted">
              {detail}
            </AppText>
          )}
        </View>
        {!isLargeText && !isBare && CHEVRON}
      </Card>
    </Squishy>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
  words: { flex: 1 },
});
