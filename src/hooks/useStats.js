import { useMemo } from 'react';

import useHistory from './useHistory';
import { summarize } from '../rules/stats';

/** The `stats`, and the copings that they name. */
export default function useStats() {
  const { sessions, copingsById, now } = useHistory();
  return { stats: useMemo(() => summarize(sessions, now), [sessions, now]), copingsById };
}
