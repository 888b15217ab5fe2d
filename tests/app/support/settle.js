import { act, screen } from '@testing-library/react-native';

import wait from './wait';

const ROOM = { nativeEvent: { layout: { x: 0, y: 0, width: 350, height: 400 } } };

/** Waits, and gives each new stage the layout event that it needs to show its blob. */
export default async function settle(ms) {
  await wait(ms);
  const empty = screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.testID === 'stage' && !props.children,
  );
  if (empty.length === 0) return;
  act(() => empty.forEach(({ props }) => props.onLayout(ROOM)));
  await wait(0);
}
