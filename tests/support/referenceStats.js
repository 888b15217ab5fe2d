// The stats that depend on dates or order, worked out the slow way with none of the app's code.
const dateOf = ({ startedAt }) => startedAt.slice(0, 10);
const plusDays = (date, days) =>
  new Date(Date.parse(date) + days * 86_400_000).toISOString().slice(0, 10);
const relief = ({ before, after }) => (before > after ? before - after : 0);
const mean = (some, valueOf = relief) =>
  some.length ? some.reduce((sum, one) => sum + valueOf(one), 0) / some.length : null;
const levels = (some) => ({
  averageBefore: mean(some, ({ before }) => before),
  averageAfter: mean(some, ({ after }) => after),
});

export default function referenceStats(sessions, now, timeZone) {
  const deviceDate = now.toLocaleDateString('sv-SE', { timeZone });
  const today = [
    deviceDate,
    ...sessions.filter(({ startedAt }) => new Date(startedAt) <= now).map(dateOf),
  ]
    .sort()
    .at(-1);
  const dates = new Set(sessions.map(dateOf));
  const runTo = (date) => (dates.has(date) ? 1 + runTo(plusDays(date, -1)) : 0);
  const between = (from, to) => {
    const some = sessions.filter((session) => dateOf(session) >= from && dateOf(session) <= to);
    return { sessions: some.length, averageRelief: mean(some), ...levels(some) };
  };
  const first = `${today.slice(0, 7)}-01`;
  const monthBefore = plusDays(first, -1).slice(0, 7);

  const ranking = [...new Set(sessions.flatMap(({ copingIds }) => copingIds))]
    .sort()
    .flatMap((copingId) => {
      const some = sessions.filter(({ copingIds }) => copingIds.includes(copingId));
      return some.length < 3 ? [] : { copingId, uses: some.length, averageRelief: mean(some) };
    });

  return {
    ...levels(sessions),
    totalDays: dates.size,
    thisMonth: between(first, today),
    lastMonth: between(`${monthBefore}-01`, `${monthBefore}-31`),
    last7Days: between(plusDays(today, -6), today),
    previous7Days: between(plusDays(today, -13), plusDays(today, -7)),
    currentStreak: runTo(today) || runTo(plusDays(today, -1)),
    longestStreak: Math.max(0, ...[...dates].map(runTo)),
    ranking: ranking
      .sort((a, b) => b.uses - a.uses)
      .sort((a, b) => b.averageRelief - a.averageRelief),
  };
}
