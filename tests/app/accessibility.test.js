import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { button, launch, press, reach, wait } from './support/app';

const IS_IOS = Platform.OS === 'ios';

test("a screen reader gets each phone's own props", async () => {
  const propsOf = (testID) => screen.getByTestId(testID).props;
  // `role` wins over `accessibilityRole`, and only the latter's names give iOS a trait.
  const roleOf = (testID) => propsOf(testID).role ?? propsOf(testID).accessibilityRole;
  await launch();
  expect(roleOf('tab-stats')).toBe(IS_IOS ? 'button' : 'tab');
  await reach('guide');
  expect(propsOf('cue').accessibilityLiveRegion).toBe('polite');
  await press('next');
  expect(propsOf('percent').accessibilityLiveRegion).toBe('polite');
  expect(roleOf('slider')).toBe(IS_IOS ? 'adjustable' : 'slider');
});

test('a screen reader can tap, stroke and slide', async () => {
  const activate = async () => {
    const event = Platform.OS === 'ios' ? 'accessibilityTap' : 'accessibilityAction';
    fireEvent(button(/^Pofu/), event, { nativeEvent: { actionName: 'activate' } });
    await wait();
  };
  await launch();
  await press(button('Fear'));
  await activate();
  await activate();
  expect(button(/^Pofu, 10%/)).toBeOnTheScreen();
  for (const name of ['Next', 'Walk', 'Done!']) await press(button(name));
  await activate();
  fireEvent(screen.getByTestId('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(screen.getByTestId('slider')).toHaveAccessibilityValue({ now: 3 });
});

test('a dialog takes the screen reader, and hides the screen behind it', async () => {
  await launch();
  await reach('strength');
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  await press('close');
  await wait(200);
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls.map(([, event]) => event)).toEqual([
    'focus',
  ]);
  expect(screen.queryByTestId('blob')).toBeNull();
});
