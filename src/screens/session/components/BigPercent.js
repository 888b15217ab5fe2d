import { StyleSheet, Text } from 'react-native';

import useScreenFit from '../../../hooks/useScreenFit';
import useTone from '../../../hooks/useTone';
import { LIVE_TEXT } from '../../../services/accessibility';
import useDraft from '../../../stores/draft';
import { FIXED_TYPE } from '../../../theme/type';

/** The draft's `before` or `after`. Its room is fixed, so nothing moves as it changes. */
export default function BigPercent({ field }) {
  const level = useDraft((draft) => draft[field]);
  const { text: color } = useTone();
  const { isShort, isCramped } = useScreenFit();

  return (
    <Text
      testID="percent"
      {...LIVE_TEXT}
      allowFontScaling={false}
      style={[
        isShort ? styles.short : styles.tall,
        styles.number,
        isCramped && styles.besideBlob,
        { color },
      ]}
    >
      {level}
      <Text style={styles.unit}>%</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  tall: { ...FIXED_TYPE.number, height: FIXED_TYPE.number.lineHeight },
  short: { ...FIXED_TYPE.shortNumber, height: FIXED_TYPE.shortNumber.lineHeight },
  number: { textAlign: 'center', userSelect: 'none', zIndex: 1 },
  besideBlob: { width: 132, alignSelf: 'center' },
  unit: FIXED_TYPE.unit,
});
