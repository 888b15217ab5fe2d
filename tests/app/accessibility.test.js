import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { button, launch, press, reach, reduceMotion, textOf, wait } from './support/app';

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
  if (IS_IOS) expect(roleOf('slider')).toBe('adjustable');
});

test('a screen reader, a switch or a keyboard can tap, stroke and slide', async () => {
  async function activate(nativeEvent = {}) {
    // ReactViewManager.kt listens for clicks only on a focusable view.
    expect(IS_IOS || button(/^Pofu/).props.focusable).toBe(true);
    fireEvent(button(/^Pofu/), IS_IOS ? 'accessibilityTap' : 'click', { nativeEvent });
    await wait();
  }
  await launch();
  await press(button('Fear'));
  await activate();
  await activate();
  if (!IS_IOS) await activate({ pointerType: 'touch' });
  expect(button(/^Pofu, 10%/)).toBeOnTheScreen();
  for (const name of ['Next', 'Walk', 'Done!']) await press(button(name));
  await activate();

  const slider = screen.getByLabelText('How strong it is now');
  if (IS_IOS)
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  // Only Android's own control has this event, and sends it for a key as for a finger.
  else act(() => slider.props.onRNCSliderValueChange({ nativeEvent: { value: 3 } }));
  expect(textOf('percent')).toBe('3%');
  if (IS_IOS) expect(screen.getByTestId('slider')).toHaveAccessibilityValue({ now: 3 });
});

test('every wait fails on an accessible view inside another', async () => {
  render(
    <View accessible testID="row">
      <View accessible testID="levels" />
    </View>,
  );
  await expect(wait()).rejects.toThrow('levels is accessible inside row');
});

test("under reduce motion, the tab bar's mark doesn't slide", async () => {
  await launch();
  reduceMotion();
  await press('tab-about');
  await wait();
  expect(screen.getByTestId('current-tab')).toHaveAnimatedStyle({
    transform: [{ translateX: (3.5 * 390) / 4 - 18 }],
  });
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
