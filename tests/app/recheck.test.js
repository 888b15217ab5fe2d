import Slider from '@react-native-community/slider';
import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';

import { launch, nativeScreens, reach, reduceMotion, stroke, textOf, wait } from './support/app';
import { all, countSeen, styleOf } from './support/views';

const IS_IOS = Platform.OS === 'ios';

test('each stroke lets a star go', async () => {
  await launch();
  await reach('recheck');
  expect(countSeen(all('star'))).toBe(0);
  await stroke();
  await stroke();
  expect(countSeen(all('star'))).toBe(2);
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

test('each screen sets the status bar, which is light under the night sky', async () => {
  await launch();
  await reach('result');
  expect(
    nativeScreens()
      .map(({ props }) => props.statusBarStyle)
      .join(),
  ).toBe('dark,dark,dark,dark,light,light');
});

describe('a tap', () => {
  const hand = () => styleOf(all('hand')[0]).transform;

  async function tapOnRecheck() {
    await launch();
    await reach('recheck');
    await stroke(3);
  }

  test('shows a stroke for a moment, and changes no value', async () => {
    await tapOnRecheck();
    const start = hand();
    await wait(500);
    expect(hand()).not.toEqual(start);
    await wait(1500);
    expect([all('stroke-hint'), textOf('percent')]).toEqual([[], '60%']);
  });

  test('shows it still under reduce motion, and a real stroke ends it', async () => {
    await tapOnRecheck();
    reduceMotion();
    await wait(100);
    const start = hand();
    await wait(500);
    expect(hand()).toEqual(start);
    await stroke();
    expect([all('stroke-hint'), textOf('percent')]).toEqual([[], '58%']);
  });
});
