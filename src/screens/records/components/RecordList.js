import { useMemo } from 'react';
import { FlatList } from 'react-native';

import { LIST_STYLE } from '../../../components/ScrollBody';
import StorageNotice from '../../../components/StorageNotice';
import useHistory from '../../../hooks/useHistory';
import { useCopingsById } from '../../../hooks/useLibrary';
import { newestFirst } from '../../../rules/sessions';
import { dayOf } from '../../../rules/time';
import { todayOf } from '../../../rules/today';
import { dayHeading } from '../../../rules/wording';
import NoRecords from './NoRecords';
import RecordRow from './RecordRow';

export default function RecordList() {
  const { sessions, now } = useHistory();
  const copingsById = useCopingsById();
  const sorted = useMemo(() => newestFirst(sessions), [sessions]);
  const today = useMemo(() => todayOf(sessions, now), [sessions, now]);

  function renderRow({ item, index }) {
    const day = dayOf(item.startedAt);
    const startsDay = index === 0 || day !== dayOf(sorted[index - 1].startedAt);
    return (
      <RecordRow
        session={item}
        heading={startsDay ? dayHeading(day, today) : null}
        copingsById={copingsById}
      />
    );
  }

  return (
    <FlatList
      testID="records"
      data={sorted}
      renderItem={renderRow}
      initialNumToRender={8}
      windowSize={7}
      contentContainerStyle={LIST_STYLE}
      ListHeaderComponent={StorageNotice}
      ListEmptyComponent={NoRecords}
    />
  );
}
