import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, VirtualizedList } from 'react-native';

import BackupReminder from './BackupReminder';
import MonthButton from './MonthButton';
import RecordRow from './RecordRow';
import useRowLayout from './useRowLayout';
import StorageBanner from '../../../components/StorageBanner';
import { listRecords } from '../../../rules/recordList';
import { dayOfDate } from '../../../rules/time/days';
import { dayHeading } from '../../../rules/time/wording';
import { monthsOf } from '../../../stores/derived';
import { SPACE } from '../../../theme/measures';

const NOTICES = (
  <>
    <StorageBanner />
    <BackupReminder />
  </>
);

const getItemCount = ({ count }) => count;
const getItem = (list, index) => list.rowAt(index);
const keyOf = ({ session }) => session.id;

// A browser reports a scroll once more after it ends. If the tab is hidden by then, that report says
// "at the top", and the list would come back blank.
const renderScroller = ({ onScroll, ...props }) => (
  <ScrollView
    {...props}
    onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll(event)}
  />
);

/** Its props are from useHistory, with at least one session. */
function RecordList({ sessions, copingsById, now, is24Hour }) {
  const navigation = useNavigation();
  const layout = useRowLayout();
  const list = useMemo(() => listRecords(monthsOf(sessions), layout), [sessions, layout]);
  const scroller = useRef(null);
  const [height, setHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [monthInView, setMonthInView] = useState(null);

  const jumpTo = (offset) => scroller.current?.scrollToOffset({ offset, animated: false });

  // Back to the newest when the tab is pressed again.
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && jumpTo(0)),
    [navigation],
  );

  // And when a record is added. A browser can't scroll a hidden tab, so that waits for its return.
  const lastCount = useRef(list.count);
  useFocusEffect(
    useCallback(() => {
      if (list.count > lastCount.current) jumpTo(0);
      lastCount.current = list.count;
    }, [list.count]),
  );

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setMonthInView(list.monthAt(contentOffset.y - headerHeight + layout.heading).firstDay);
  }

  function getItemLayout(_, index) {
    const { offset, length } = list.rowAt(index);
    return { index, offset: headerHeight + offset, length };
  }

  const renderRow = ({ item: { session, day, startsDay } }) => (
    <RecordRow
      session={session}
      heading={startsDay && dayHeading(day, dayOfDate(now))}
      copingsById={copingsById}
      is24Hour={is24Hour}
      layout={layout}
    />
  );

  const current = list.months.find(({ firstDay }) => firstDay === monthInView) ?? list.months[0];
  // Room under the oldest month, so that it too can come to the top.
  const paddingBottom = Math.max(0, height - list.months.at(-1).length);

  return (
    <>
      <MonthButton
        months={list.months}
        current={current.firstDay}
        onJump={({ offset }) => jumpTo(headerHeight + offset)}
      />
      <VirtualizedList
        ref={scroller}
        testID="records"
        data={list}
        getItemCount={getItemCount}
        getItem={getItem}
        getItemLayout={getItemLayout}
        keyExtractor={keyOf}
        renderScrollComponent={renderScroller}
        renderItem={renderRow}
        initialNumToRender={7}
        // A row or two are ready for the first scroll, and a whole screen of them once it has begun.
        windowSize={monthInView ? 3 : 1.5}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)
        }
        style={styles.list}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            {NOTICES}
          </View>
        }
      />
    </>
  );
}

// The screen renders each time that it is shown or hidden.
export default memo(RecordList);

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACE.xl },
});
