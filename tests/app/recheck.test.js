import Slider from '@react-native-community/slider';
import { screen } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { Platform } from 'react-native';

import { launch, nativeScreens, reach, stroke } from './support/app';

const HIDDEN_TOO = { includeHiddenElements: true };
const all = (testID) => screen.queryAllByTestId(testID, HIDDEN_TOO);
const opacityOf = (view) => view.props.jestAnimatedStyle.value.opacity;
const countSeen = (views) => views.filter((view) => opacityOf(view) > 0).length;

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
