import { useMemo } from 'react';
import { FlatList } from 'react-native';

import NoRecords from './NoRecords';
import RecordRow from './RecordRow';
import { LIST_STYLE } from '../../../components/layout/ScrollBody';
import StorageBanner from '../../../components/StorageBanner';
import useHistory from '../../../hooks/useHistory';
import { newestFirst } from '../../../rules/records';
import { dayOf } from '../../../rules/time/stamps';
import { todayOf } from '../../../rules/time/today';
import { dayHeading } from '../../../rules/time/wording';

export default function RecordList() {
  const { sessions, copingsById, now } = useHistory();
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
      ListHeaderComponent={StorageBanner}
      ListEmptyComponent={NoRecords}
    />
  );
}
