import { StyleSheet, View } from 'react-native';

import Note from './Note';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Heading from '../../../components/ui/Heading';
import { NO_VALUE } from '../../../rules/wording';
import { SPACE } from '../../../theme/measures';

/** A card with a title, and any `aside` across from it. An `emptyText` stands in for all the rest. */
export default function Panel({ title, titleID, aside, emptyText, children }) {
  const heading = (
    <Heading level={2} testID={titleID}>
      {title}
    </Heading>
  );

  if (emptyText)
    return (
      <Card style={styles.card}>
        {heading}
        <AppText variant="title">{NO_VALUE}</AppText>
        <Note>{emptyText}</Note>
      </Card>
    );

  return (
    <Card style={styles.card}>
      {aside ? (
        <View style={styles.head}>
          {heading}
          {aside}
        </View>
      ) : (
        heading
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, paddingVertical: SPACE.md },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
