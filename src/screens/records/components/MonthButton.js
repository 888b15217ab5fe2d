import { StyleSheet } from 'react-native';

import MonthChoices from './MonthChoices';
import Chip from '../../../components/ui/Chip';
import { monthText } from '../../../rules/time/wording';
import { ask } from '../../../stores/dialogs';
import { SPACE } from '../../../theme/measures';

/** Names the month in view, and offers the others. `onJump` gets one of `months`. */
export default function MonthButton({ months, current, onJump }) {
  async function handlePress() {
    const firstDays = months.map(({ firstDay }) => firstDay);
    const chosen = await ask({
      title: 'Go to a month',
      renderOptions: (answer) => (
        <MonthChoices firstDays={firstDays} current={current} onChoose={answer} />
      ),
      choices: [{ id: 'cancel', label: 'Cancel', kind: 'quiet' }],
    });
    if (firstDays.includes(chosen)) onJump(months[firstDays.indexOf(chosen)]);
  }

  return (
    <Chip
      testID="month"
      aria-label={`${monthText(current)}. Go to another month`}
      icon="chevron-down"
      label={monthText(current)}
      style={styles.button}
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginHorizontal: SPACE.xl, marginVertical: SPACE.xs },
});
