import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { launch, press, reach, resizeWindow } from './support/app';

/** The padding that lies between a view and each side of the window. */
function roomBeside(testID) {
  const room = { left: 0, right: 0 };
  for (let view = screen.getByTestId(testID); view; view = view.parent) {
    const style = (typeof view.type === 'string' && StyleSheet.flatten(view.props.style)) || {};
    room.left += style.paddingLeft ?? 0;
    room.right += style.paddingRight ?? 0;
  }
  return room;
}

test("on a folding phone, screens, tabs and dialogs stay clear of the system's side bar", async () => {
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 84, bottom: 34, left: 6 });
  await launch(undefined, () => resizeWindow({ width: 466, height: 678 }));
  expect(roomBeside('tab-about')).toEqual({ left: 6, right: 84 });
  await reach('strength');
  expect(roomBeside('close')).toEqual({ left: 6, right: 84 });
  await press('close');
  expect(roomBeside('confirm')).toEqual({ left: 26, right: 104 });
});

test('a layout goes by the width between the insets', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 84, bottom: 34, left: 0 });
  await launch(undefined, () => resizeWindow({ width: 466, height: 678, fontScale: 1.3 }));
  expect(screen.getByTestId('emotion-anger')).toHaveStyle({ width: '50%' });
});
