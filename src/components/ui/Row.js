import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import Squishy from './Squishy';
import useScreenFit from '../../hooks/useScreenFit';
import { DAY } from '../../theme/colors';
import { ICON, SPACE } from '../../theme/measures';

const CHEVRON = <Icon name="chevron-right" size={ICON.sm} />;

/**
 * A pressable card: a disc, a label over a muted line, and a chevron or what `end` gives. A `mark`
 * is a few words beside the label, and outlines the card.
 */
export default function Row({ disc, label, detail, mark, end, ...props }) {
  const { isLargeText } = useScreenFit();

  return (
    <Squishy {...props}>
      <Card style={[styles.row, mark && styles.marked]}>
        {!isLargeText && disc}
        <View style={styles.words}>
          <View style={styles.heading}>
            <AppText variant="strong">{label}</AppText>
            {mark && (
              <AppText variant="tag" shade="accent">
                {mark}
              </AppText>
            )}
          </View>
          {detail && (
            <AppText variant="small" shade="muted">
              {detail}
            </AppText>
          )}
          {isLargeText && end}
        </View>
        {!isLargeText && (end ?? CHEVRON)}
      </Card>
    </Squishy>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
  marked: {
    borderWidth: 2,
    borderColor: DAY.mark,
    paddingVertical: SPACE.md - 2,
    paddingHorizontal: SPACE.lg - 2,
  },
  words: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
