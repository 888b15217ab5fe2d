import { useMemo } from 'react';

import useHistory from './useHistory';
import { statsOf } from '../stores/derived';

/** What useHistory gives, and the `stats` of that moment. */
export default function useStats() {
  const history = useHistory();
  const { sessions, now } = history;
  return { ...history, stats: useMemo(() => statsOf(sessions, now), [sessions, now]) };
}
