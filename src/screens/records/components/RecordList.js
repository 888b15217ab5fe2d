import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, VirtualizedList } from 'react-native';

import MonthButton from './MonthButton';
import RecordRow from './RecordRow';
import useRowLayout from './useRowLayout';
import StorageBanner from '../../../components/StorageBanner';
import { listRecords } from '../../../rules/recordList';
import { dayOfDate } from '../../../rules/time/days';
import { dayHeading } from '../../../rules/time/wording';
import { SPACE } from '../../../theme/measures';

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

/** `history` is from useHistory, and has at least one session. */
export default function RecordList({ history: { sessions, copingsById, now, is24Hour } }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const layout = useRowLayout();
  const list = useMemo(() => listRecords(sessions, layout), [sessions, layout]);
  const scroller = useRef(null);
  const [height, setHeight] = useState(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [monthInView, setMonthInView] = useState(null);

  const jumpTo = (offset) => scroller.current?.scrollToOffset({ offset, animated: false });

  // Back to the newest when the tab is pressed again.
  useEffect(
    () => navigation.addListener('tabPress', () => navigation.isFocused() && jumpTo(0)),
    [navigation],
  );

  // And when a record is added. A browser can't scroll a hidden tab, so that waits for its return.
  const lastCount = useRef(list.count);
  useEffect(() => {
    if (!isFocused) return;
    if (list.count > lastCount.current) jumpTo(0);
    lastCount.current = list.count;
  }, [list.count, isFocused]);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setMonthInView(list.monthAt(contentOffset.y - bannerHeight + layout.heading).firstDay);
  }

  function getItemLayout(_, index) {
    const { offset, length } = list.rowAt(index);
    return { index, offset: bannerHeight + offset, length };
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
        onJump={({ offset }) => jumpTo(bannerHeight + offset)}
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
        initialNumToRender={8}
        windowSize={7}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)
        }
        style={styles.list}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent }) => setBannerHeight(nativeEvent.layout.height)}>
            <StorageBanner />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: SPACE.xl },
});
