import { View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import Card from '../../../components/ui/Card';
import Heading from '../../../components/ui/Heading';
import { NO_VALUE } from '../../../rules/wording';

/** A wide card. `detail` says what it counts; while `isEmpty`, it shows a dash and `emptyText`. */
export default function Panel({ title, detail, isEmpty, emptyText, footnote, children }) {
  const line = isEmpty ? emptyText : detail;
  return (
    <Card>
      <View>
        <Heading level={2}>{title}</Heading>
        {isEmpty && <AppText variant="title">{NO_VALUE}</AppText>}
        {line && (
          <AppText variant="small" shade="muted">
            {line}
          </AppText>
        )}
      </View>
      {!isEmpty && children}
      {footnote && (
        <AppText variant="small" shade="muted">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}
