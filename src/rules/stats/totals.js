import { reliefOf } from '../sessions';

export const RELIEF_PER_WORRY = 100;

export function totals(sessions) {
  let totalTaps = 0;
  let totalRelief = 0;
  let calmSessions = 0;
  for (const session of sessions) {
    totalTaps += session.tapCount;
    totalRelief += reliefOf(session);
    if (session.after < session.before) calmSessions += 1;
  }

  return {
    totalSessions: sessions.length,
    totalTaps,
    totalRelief,
    clearedWorries: Math.floor(totalRelief / RELIEF_PER_WORRY),
    calmSessions,
    calmRate: sessions.length > 0 ? calmSessions / sessions.length : null,
  };
}
