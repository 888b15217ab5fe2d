import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import useAnnouncement from '../../hooks/useAnnouncement';
import useTone from '../../hooks/useTone';
import { ICON, SPACE } from '../../theme/measures';

/** A message in the page, which a screen reader announces. Without a `title` it shows nothing. */
export default function Banner({ title, detail, icon = 'circle-alert', testID }) {
  const tone = useTone();
  useAnnouncement([title, detail].filter(Boolean).join('. '));

  if (!title) return null;
  return (
    <Card accessible role="alert" aria-live="polite" testID={testID} style={styles.banner}>
      <Icon name={icon} size={ICON.sm} color={tone.accent} />
      <View style={styles.words}>
        <AppText variant="label">{title}</AppText>
        {detail && <AppText variant="small">{detail}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', paddingVertical: SPACE.md },
  words: { flex: 1 },
});
