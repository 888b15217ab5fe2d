import { FlatList, StyleSheet, View } from 'react-native';

import Chip from '../../../components/ui/Chip';
import Heading from '../../../components/ui/Heading';
import useScreenFit from '../../../hooks/useScreenFit';
import { monthOf, yearOf } from '../../../rules/time/days';
import { monthText, shortMonthName } from '../../../rules/time/wording';
import { SPACE } from '../../../theme/measures';

const idOf = (firstDay) =>
  `month-${yearOf(firstDay)}-${String(monthOf(firstDay)).padStart(2, '0')}`;

/** The months that have records, newest first. `current` and `firstDays` are each a month's 1st. */
export default function MonthChoices({ firstDays, current, onChoose }) {
  const width = useScreenFit().isLargeText ? '50%' : '25%';

  const renderYear = ({ item: year }) => (
    <View style={styles.year}>
      <Heading level={2}>{year}</Heading>
      <View role="radiogroup" aria-label={String(year)} style={styles.grid}>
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
              isSnug
              style={[styles.cell, { width }]}
              onPress={() => onChoose(firstDay)}
            />
          ))}
      </View>
    </View>
  );

  return (
    <FlatList
      data={[...new Set(firstDays.map(yearOf))]}
      keyExtractor={String}
      renderItem={renderYear}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      persistentScrollbar
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1000 },
  year: { paddingBottom: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: SPACE.xs / 2 },
});
