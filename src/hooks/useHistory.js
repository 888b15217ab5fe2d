import { useIsFocused } from '@react-navigation/native';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { byId } from '../rules/records';
import { currentStamp } from '../services/clock';
import { uses24HourClock } from '../services/hourStyle';
import { savedData } from '../stores/savedData';

const MINUTE_MS = 60_000;

// With its offset, so that a change of zone counts as a change.
const thisMinute = () => currentStamp().replace(/\d\d\.\d{3}/, '00.000');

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
  const minute = useSyncExternalStore(isFocused ? watchMinutes : watchNothing, thisMinute);
  const is24Hour = useSyncExternalStore(isFocused ? watchMinutes : watchNothing, uses24HourClock);

  return {
    sessions,
    is24Hour,
    copingsById: useMemo(() => byId(copings), [copings]),
    now: useMemo(() => new Date(minute), [minute]),
  };
}
