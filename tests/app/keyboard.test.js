import { screen } from '@testing-library/react-native';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';

import { COPINGS, aSession } from '../support/histories';
import { launch, press, reach, showKeyboard } from './support/app';

const FEAR = aSession(1, { emotionId: 'fear' });
const WORRY = aSession(2, { emotionId: 'worry', note: 'Exam' });
const STORED = { copings: COPINGS, sessions: [FEAR, WORRY] };

test.each([
  ['Result', () => reach('result')],
  ['Record detail', () => press('tab-records', `record-${FEAR.id}`)],
])('the note on %s scrolls clear of the keyboard', async (name, open) => {
  await launch(STORED);
  await open();
  ScrollView.prototype.scrollToEnd.mockClear();
  showKeyboard();
  expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
});

test("the footer's room for the home bar goes under the keyboard", async () => {
  await launch();
  await reach('result');
  const { keyboardVerticalOffset } = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).props;
  let footer = screen.getByTestId('next');
  while (!StyleSheet.flatten(footer.props.style)?.paddingBottom) footer = footer.parent;
  expect(StyleSheet.flatten(footer.props.style).paddingBottom + keyboardVerticalOffset).toBe(8);
});
