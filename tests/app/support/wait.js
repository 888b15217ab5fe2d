import { act } from '@testing-library/react-native';

import checkLayout from './layout/check';

/** Lets time pass and the app settle, and then checks that a phone would lay it out as CSS does. */
export default async function wait(ms = 20) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  checkLayout();
}
