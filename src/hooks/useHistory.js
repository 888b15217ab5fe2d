import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';

import useAppState from './useAppState';
import useSavedData from './useSavedData';
import { summarize } from '../rules/stats';

const MINUTE_MS = 60_000;

/** A count that rises as each minute begins, so at midnight too, and on return to the app. */
function useMinuteTick(isRunning) {
  const [tick, advance] = useReducer((count) => count + 1, 0);
  useAppState((state) => isRunning && state === 'active' && advance());
  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setTimeout(advance, MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [isRunning, tick]);
  return tick;
}

/**
 * The sessions and the time, fresh while this screen is in view. A hidden screen keeps what it
 * last showed, so that it adds no work to a save.
 */
export default function useHistory() {
  const isFocused = useIsFocused();
  const tick = useMinuteTick(isFocused);
  const sessions = useSavedData((saved) => (isFocused ? saved.sessions : null));
  const [shown, setShown] = useState(() => ({
    source: sessions,
    tick,
    history: { sessions: sessions ?? [], now: new Date() },
  }));

  if (shown.source !== sessions || shown.tick !== tick) {
    const next = {
      source: sessions,
      tick,
      history: sessions ? { sessions, now: new Date() } : shown.history,
    };
    setShown(next);
    return next.history;
  }
  return shown.history;
}

export function useStats() {
  const { sessions, now } = useHistory();
  return useMemo(() => summarize(sessions, now), [sessions, now]);
}
