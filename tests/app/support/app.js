// Drives the whole app, through its real navigator.
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Dimensions,
  Platform,
} from 'react-native';

import { device } from './deviceFiles';
import { motor } from './deviceHaptics';
import wait from './wait';
import { beginSwipe, hardwareBack, nativeScreens, swipeBack } from './waysBack';
import App from '../../../App';
import { dropDialogs } from '../../../src/stores/dialogs';
import { savedData } from '../../../src/stores/savedData';
import { closeSession } from '../../../src/stores/sessionFlow';
import { COPINGS } from '../../support/histories';
import { disk } from '../../support/memoryStorage';

const MANAGER = { activate() {}, end() {} };
const appStateListeners = new Set();

export { beginSwipe, hardwareBack, nativeScreens, swipeBack, wait };

/** Starts the app on what the disk holds now, with nothing left in memory. */
export async function restart() {
  await cleanupAsync();
  closeSession();
  dropDialogs();
  DeviceEventEmitter.emit('keyboardDidHide');
  savedData.setState(savedData.getInitialState(), true);
  AppState.addEventListener = (event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  render(<App />);
  await wait();
}

/** Android recreates the activity: React mounts afresh, and the modules live on. */
export async function remount() {
  await cleanupAsync();
  render(<App />);
  await wait();
}

/** iOS lays out for the keyboard first, and counts it as visible only later. Android is the reverse. */
export function showKeyboard() {
  const event = { endCoordinates: { screenY: 500, height: 300 } };
  const emit = (name) => act(() => DeviceEventEmitter.emit(name, event));
  emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow');
  fireEvent(screen.getByTestId('body'), 'layout');
  if (Platform.OS === 'ios') emit('keyboardDidShow');
}

/** Gives the window a size. Each launch starts with a phone of 390 by 844, with normal text. */
export function resizeWindow(sizes) {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1, ...sizes };
  act(() => Dimensions.set({ window, screen: window }));
}

export async function launch(stored = { copings: COPINGS }, prepare) {
  disk.reset({ noticeSeen: true, ...stored });
  device.reset();
  motor.reset();
  resizeWindow();
  prepare?.();
  await restart();
}

export function reduceMotion() {
  const [, onChange] = AccessibilityInfo.addEventListener.mock.calls.at(-1);
  act(() => onChange(true));
}

export async function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

export const shownScreen = () => screen.getByTestId(/^screen-/).props.testID.replace('screen-', '');

const wordsOf = (node) => (typeof node === 'string' ? node : node.children.map(wordsOf).join(''));
export const textOf = (testID) => wordsOf(screen.getByTestId(testID));

export async function press(...targets) {
  for (const target of targets) {
    fireEvent.press(typeof target === 'string' ? screen.getByTestId(target) : target);
    await wait();
  }
}

export const button = (name) => screen.getByRole('button', { name });
export const coping = (index) => `coping-${COPINGS[index].id}`;

export function type(testID, text) {
  fireEvent.changeText(screen.getByTestId(testID), text);
}

export function blobHandlers() {
  let node = screen.getByTestId('blob');
  while (!node.props.gesture) node = node.parent;
  return node.props.gesture.handlers;
}

export async function tap(times = 1, fingers = 1) {
  const changedTouches = Array.from({ length: fingers }, (_, id) => ({ id, x: 100, y: 100 }));
  const { onTouchesDown } = blobHandlers();
  await act(async () => {
    for (let count = 0; count < times; count += 1)
      onTouchesDown({ changedTouches, numberOfTouches: fingers }, MANAGER);
  });
  await wait();
}

export async function stroke(length = 60) {
  const { onTouchesDown, onTouchesMove, onFinalize } = blobHandlers();
  await act(async () => {
    onTouchesDown({ changedTouches: [{ id: 0, x: 50, y: 80 }], numberOfTouches: 1 }, MANAGER);
    onTouchesMove({ allTouches: [{ id: 0, x: 50 + length, y: 80 }] });
    onFinalize();
  });
  await wait();
}

export function slide(value) {
  fireEvent(
    screen.getByTestId('slider-track', { includeHiddenElements: true }),
    'valueChange',
    value,
  );
}

const swipeOrPress = async () => (await swipeBack()) ?? press('back');

export const WAYS_BACK = [
  ['the header button', () => press('back')],
  Platform.OS === 'ios'
    ? ['the swipe, where it is on', swipeOrPress]
    : ["Android's back", hardwareBack],
];

/** Goes from Emotion pick to a step of a session of anger at 80, with the first coping. */
export async function reach(step, copingIndex = 0) {
  const moves = {
    strength: () => press('emotion-anger').then(() => tap(16)),
    coping: () => press('next'),
    guide: () => press(coping(copingIndex)),
    recheck: () => press('next').then(() => slide(60)),
    result: () => press('next'),
  };
  for (const [name, move] of Object.entries(moves)) {
    await move();
    if (name === step) return;
  }
}
