import { Platform, StyleSheet, TextInput, View } from 'react-native';

import AppText from './AppText';
import Banner from './Banner';
import useTone from '../../hooks/useTone';
import { lengthOf } from '../../rules/text';
import { RADIUS, SPACE, TARGET } from '../../theme/measures';
import { TYPE } from '../../theme/type';

// A phone's field of many lines grows with its text. A browser's has to be told to.
const GROWING = Platform.select({
  web: { rows: 1, style: { fieldSizing: 'content' } },
  default: {},
});

/** With a `limit`, it counts characters beside its `label`. One that `grows` starts as one line. */
export default function TextField({ label, limit, grows, error, style, ...props }) {
  const tone = useTone();

  return (
    <View style={styles.field}>
      {label && (
        <View style={styles.labels}>
          <AppText variant="strong" style={styles.label}>
            {label}
          </AppText>
          {limit && (
            <AppText variant="caption" shade="muted">
              {lengthOf(props.value)}/{limit}
            </AppText>
          )}
        </View>
      )}
      <TextInput
        aria-label={label}
        {...(grows && { multiline: true, rows: GROWING.rows })}
        autoComplete="off"
        importantForAutofill="no"
        placeholderTextColor={tone.muted}
        textAlignVertical="top"
        style={[
          styles.input,
          { color: tone.text, backgroundColor: tone.surface, borderColor: tone.outline },
          grows && GROWING.style,
          style,
        ]}
        {...props}
      />
      <Banner title={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.sm },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  label: { flex: 1 },
  input: {
    ...TYPE.body,
    minHeight: TARGET,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
