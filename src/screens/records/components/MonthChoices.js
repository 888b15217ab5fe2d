import { FlatList, StyleSheet } from 'react-native';

import Chip from '../../../components/ui/Chip';
import ChipGroup from '../../../components/ui/ChipGroup';
import { monthOf, yearOf } from '../../../rules/time/days';
import { monthText, shortMonthName } from '../../../rules/time/wording';
import { SPACE } from '../../../theme/measures';

const idOf = (firstDay) =>
  `month-${yearOf(firstDay)}-${String(monthOf(firstDay)).padStart(2, '0')}`;

/** The months that have records, by year. `firstDays` and `current` are each a month's 1st. */
export default function MonthChoices({ firstDays, current, onChoose }) {
  const renderYear = ({ item: year }) => (
    <ChipGroup title={String(year)} role="radiogroup">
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

  return (
    <FlatList
      data={[...new Set(firstDays.map(yearOf))]}
      keyExtractor={String}
      renderItem={renderYear}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      style={styles.list}
      contentContainerStyle={styles.years}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 1000 },
  years: { gap: SPACE.md },
});
