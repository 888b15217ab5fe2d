// What a phone does and a browser doesn't, as the libraries' source describes it.
import Slider from '@react-native-community/slider';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';

import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import {
  blobHandlers,
  button,
  launch,
  nativeScreens,
  press,
  reach,
  remount,
  showKeyboard,
  shownScreen,
  tap,
  textOf,
  wait,
} from './support/app';
import { device } from './support/deviceFiles';
import { motor } from './support/deviceHaptics';

const IS_IOS = Platform.OS === 'ios';
const FEAR = aSession(1, { emotionId: 'fear' });
const WORRY = aSession(2, { emotionId: 'worry', note: 'Exam' });
const STORED = { copings: COPINGS, sessions: [FEAR, WORRY] };

/** Both presses land before the first one's screen has slid in. */
async function pressTogether(...targets) {
  act(() => targets.forEach((target) => fireEvent.press(target)));
  await wait();
}

describe('after a remount', () => {
  test.each(['strength', 'coping', 'guide', 'recheck', 'result'])(
    '%s is still there, and back still works',
    async (step) => {
      await launch();
      await reach(step);
      const depth = nativeScreens().length;
      await remount();
      expect([shownScreen(), nativeScreens().length]).toEqual([step, depth]);
      await press('back');
      expect(nativeScreens()).toHaveLength(step === 'result' ? 1 : depth - 1);
    },
  );

  test('the data is not read again, and a question from a screen that has gone is not asked', async () => {
    await launch(STORED);
    await press('tab-records', `record-${FEAR.id}`, 'delete');
    disk.heal();
    await remount();
    await press('tab-stats');
    expect([textOf('stat-sessions'), disk.calls]).toEqual(['2', []]);
  });

  test('a read that had failed is tried again', async () => {
    await launch(STORED, () => disk.failOn('getItem'));
    disk.heal();
    await remount();
    await press('tab-stats');
    expect(textOf('stat-sessions')).toBe('2');
  });
});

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

describe('of two presses at once, the first counts', () => {
  test('on two records', async () => {
    await launch(STORED);
    await press('tab-records');
    await pressTogether(...[FEAR, WORRY].map(({ id }) => screen.getByTestId(`record-${id}`)));
    expect(screen.getByRole('heading', { name: 'Fear' })).toBeOnTheScreen();
    await press('delete', 'confirm');
    expect([shownScreen(), disk.read('sessions')]).toEqual(['records', [WORRY]]);
  });

  test('on two copings', async () => {
    await launch();
    await press('tab-about', 'edit-copings');
    await pressTogether(button('Edit Walk'), button('Edit Bath'));
    expect(screen.getByTestId('name')).toHaveDisplayValue('Walk');
    await press('delete', 'confirm');
    expect(disk.read('copings').map(({ name }) => name)).not.toContain('Walk');
  });

  test('on a feeling and a tab', async () => {
    await launch();
    await pressTogether(screen.getByTestId('emotion-fear'), screen.getByTestId('tab-stats'));
    expect(shownScreen()).toBe('strength');
    await press('back');
    expect(shownScreen()).toBe('emotion');
  });
});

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

test('taps are crisp, and the burst plays once and to its end', async () => {
  await launch();
  await press('emotion-anger');
  for (let count = 0; count < 40; count += 1) await tap();
  await press('next', 'back');

  const [bursts, taps] = [true, false].map((isBurst) =>
    motor.played.filter(({ method }) => (method === 'notificationAsync') === isBurst),
  );
  expect([bursts.length, motor.played.filter(({ wasCutOff }) => wasCutOff)]).toEqual([1, []]);
  expect(new Set(taps.map(({ method }) => method))).toEqual(
    new Set([IS_IOS ? 'impactAsync' : 'performHapticsAsync']),
  );
  // On Android, the taps that fall within the burst are not felt.
  expect(taps).toHaveLength(IS_IOS ? 40 : 29);
});

test('nothing depends on haptics', async () => {
  await launch();
  motor.isMissing = true;
  await press('emotion-anger');
  await tap(23);
  expect(textOf('percent')).toBe('100%');
  const [shockwave] = screen.getAllByTestId('shockwave', { includeHiddenElements: true });
  expect(shockwave).not.toHaveAnimatedStyle({ opacity: 0 });
});

test('a second finger counts, and does not activate the gesture again', async () => {
  await launch();
  await press('emotion-anger');
  const manager = { activate: jest.fn() };
  await act(async () => {
    for (const id of [0, 1])
      blobHandlers().onTouchesDown(
        { changedTouches: [{ id, x: 9, y: 9 }], numberOfTouches: id + 1 },
        manager,
      );
  });
  await wait();
  expect([textOf('percent'), manager.activate.mock.calls.length]).toEqual(['10%', 1]);
});

test("the footer's room for the home bar goes under the keyboard", async () => {
  await launch();
  await reach('result');
  const { keyboardVerticalOffset } = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).props;
  let footer = screen.getByTestId('next');
  while (!StyleSheet.flatten(footer.props.style)?.paddingBottom) footer = footer.parent;
  expect(StyleSheet.flatten(footer.props.style).paddingBottom + keyboardVerticalOffset).toBe(8);
});

test("Android's slider stretches, and its three buttons follow the tone", async () => {
  const buttons = () => screen.UNSAFE_getByType(NavigationBar).props.style;
  await launch();
  expect(buttons()).toBe('dark');
  await reach('recheck');
  expect(buttons()).toBe('light');
  const { style } = screen.UNSAFE_getByType(Slider).props;
  expect(style).toEqual({ height: 44, flexDirection: IS_IOS ? undefined : 'row' });
});

test('a cancelled touch ends the gesture', async () => {
  await launch();
  await press('emotion-anger');
  const manager = { end: jest.fn() };
  blobHandlers().onTouchesCancelled({ changedTouches: [{ id: 0 }], numberOfTouches: 1 }, manager);
  expect(manager.end).toHaveBeenCalledTimes(1);
});

test('a dialog is visible before any animation has run, and without one', async () => {
  await launch();
  await press('emotion-anger');
  fireEvent.press(screen.getByTestId('close'));
  expect(screen.getByTestId('confirm')).toBeVisible();
});

test('a video picked by mistake is refused before it is copied or read', async () => {
  await launch();
  device.toPick = { bytes: Buffer.alloc(1), size: 2e9 };
  await press('tab-about', 'import');
  expect(screen.getByText('It is larger than 50 MB')).toBeOnTheScreen();
  expect([device.bytesCopiedByPicker, device.reads]).toEqual([0, 0]);
});
