import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import { monthOf, yearOf } from '../../../rules/time/days';
import { monthText, shortMonthName } from '../../../rules/time/wording';
import { SPACE } from '../../../theme/measures';

// So much of the newer years stays in view, to show that they are there.
const PEEK = 32;

const idOf = (firstDay) =>
  `month-${yearOf(firstDay)}-${String(monthOf(firstDay)).padStart(2, '0')}`;

/**
 * The months that have records, by year, opened at the year of the `current` one. That and
 * `firstDays` are each a month's 1st.
 */
export default function MonthChoices({ firstDays, current, onChoose }) {
  const scroller = useRef(null);
  const years = [...new Set(firstDays.map(yearOf))];
  const start = years.indexOf(yearOf(current));

  const renderYear = (year) => (
    <ChipGroup key={year} title={String(year)} role="radiogroup" style={styles.year}>
      {firstDays
        .filter((firstDay) => yearOf(firstDay) === year)
        .map((firstDay) => (
          <Chip
            key={firstDay}
            testID={idOf(firstDay)}
            role="radio"
            aria-label={monthText(firstDay)}
            label={shortMonthName(firstDay)}
            isChosen={firstDay === current}
            onPress={() => onChoose(firstDay)}
          />
        ))}
    </ChipGroup>
  );

  // Years differ in height, so the newer ones are measured as one, and scrolled past.
  const newerYears = (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        scroller.current?.scrollToOffset({ offset: layout.height - PEEK, animated: false })
      }
    >
      {years.slice(0, start).map(renderYear)}
    </View>
  );

  return (
    <FlatList
      ref={scroller}
      data={years.slice(start)}
      keyExtractor={String}
      renderItem={({ item }) => renderYear(item)}
      ListHeaderComponent={start > 0 ? newerYears : null}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1000 },
  year: { paddingBottom: SPACE.md },
});
