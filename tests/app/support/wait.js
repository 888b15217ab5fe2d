import { act } from '@testing-library/react-native';

/** Lets time pass, and the app settle. */
export default function wait(ms = 20) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}
