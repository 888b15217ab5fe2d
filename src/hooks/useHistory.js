import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { byId } from '../rules/records';
import { currentStamp } from '../services/clock';
import { uses24HourClock } from '../services/hourStyle';
import { savedData } from '../stores/savedData';

const MINUTE_MS = 60_000;

// As text, so that the same minute compares equal. With its offset, a change of zone is a change.
const readClock = () => `${currentStamp().replace(/\d\d\.\d{3}/, '00.000')} ${uses24HourClock()}`;

function watchMinutes(onChange) {
  let timer;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    onChange();
  }
  tick();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

const watchNothing = () => () => {};

/**
 * The sessions, the copings that they name and the time, all from one moment. A hidden screen is
 * not told of changes, so it adds no work to a save; it catches up when it comes into view.
 */
export default function useHistory() {
  const isFocused = useIsFocused();
  const { sessions, copings } = useSyncExternalStore(
    isFocused ? savedData.subscribe : watchNothing,
    savedData.getState,
  );
  const clock = useSyncExternalStore(isFocused ? watchMinutes : watchNothing, readClock);
  const [minute, is24Hour] = clock.split(' ');

  return {
    sessions,
    is24Hour: is24Hour === 'true',
    copingsById: useMemo(() => byId(copings), [copings]),
    now: useMemo(() => new Date(minute), [minute]),
  };
}
