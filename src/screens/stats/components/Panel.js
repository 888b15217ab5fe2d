import { View } from 'react-native';

import Note from './Note';
import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Heading from '../../../components/ui/Heading';
import { NO_VALUE } from '../../../rules/wording';

/** A wide card. `detail` says what it counts; while `isEmpty`, it shows a dash and `emptyText`. */
export default function Panel({ title, detail, isEmpty, emptyText, footnote, children }) {
  return (
    <Card>
      <View>
        <Heading level={2}>{title}</Heading>
        {isEmpty && <AppText variant="title">{NO_VALUE}</AppText>}
        <Note>{isEmpty ? emptyText : detail}</Note>
      </View>
      {!isEmpty && children}
      <Note>{footnote}</Note>
    </Card>
  );
}
