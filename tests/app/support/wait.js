import { act, screen } from '@testing-library/react-native';

import checkAccess from './checkAccess';
import checkLayout from './layout/check';

const ROOM = { nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 400 } } };

async function passTime(ms) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  if (screen.isDetached) return;
  const rendered = screen.toJSON();
  checkLayout(rendered);
  checkAccess(rendered);
}

/**
 * Lets time pass, checks that a phone would lay the app out as CSS does and that no accessible
 * view nests in another, and gives each new stage the layout event that it needs to show its blob.
 */
export default async function wait(ms = 20) {
  await passTime(ms);
  const empty = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.testID === 'stage' && !props.children,
  );
  if (empty.length === 0) return;
  act(() => empty.forEach(({ props }) => props.onLayout(ROOM)));
  await passTime(0);
}
