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

const period = (some) => ({ sessions: some.length, averageRelief: mean(some), ...levels(some) });
const within = (sessions, from, to) =>
  sessions.filter((session) => dateOf(session) >= from && dateOf(session) <= to);

const rankingOf = (sessions) =>
  [...new Set(sessions.flatMap(({ copingIds }) => copingIds))]
    .sort()
    .flatMap((copingId) => {
      const some = sessions.filter(({ copingIds }) => copingIds.includes(copingId));
      const eased = some.filter(({ before, after }) => after < before).length;
      return some.length < 3
        ? []
        : { copingId, uses: some.length, eased, averageRelief: mean(some) };
    })
    .sort((a, b) => b.uses - a.uses)
    .sort((a, b) => b.averageRelief - a.averageRelief);

function directionOf(halves) {
  const means = halves.map((some) => levels(some).averageBefore);
  const [first, second] = halves.map((some, at) => {
    const spread = some.reduce((sum, { before }) => sum + (before - means[at]) ** 2, 0);
    return spread / (some.length - 1) / some.length;
  });
  const shown = Math.round(means[1]) - Math.round(means[0]);
  if (Math.abs(shown) < 5 || (means[1] - means[0]) ** 2 < 4 * (first + second)) return 'unclear';
  return shown < 0 ? 'milder' : 'stronger';
}

function overTime(sessions) {
  const dates = sessions.map(dateOf).sort();
  const last = dates.at(-1);
  if (!last) return { weeks: [], trend: null };
  const first = dates.find((date) => date >= plusDays(last, -83));
  const count = (Date.parse(last) - Date.parse(first)) / 86_400_000 + 1;
  const half = Math.floor(count / 2);
  const halves = [
    within(sessions, first, plusDays(first, half - 1)),
    within(sessions, plusDays(last, 1 - half), last),
  ];
  const [earlier, later] = halves.map(period);
  const isEnough = count >= 14 && earlier.sessions >= 4 && later.sessions >= 4;
  return {
    weeks: Array.from({ length: Math.ceil(count / 7) }, (_, back) =>
      period(within(sessions, plusDays(last, -7 * back - 6), plusDays(last, -7 * back))),
    ).reverse(),
    trend: isEnough ? { direction: directionOf(halves), earlier, later } : null,
  };
}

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
  const between = (from, to) => period(within(sessions, from, to));
  const first = `${today.slice(0, 7)}-01`;
  const monthBefore = plusDays(first, -1).slice(0, 7);

  return {
    ...levels(sessions),
    totalDays: dates.size,
    thisMonth: between(first, today),
    lastMonth: between(`${monthBefore}-01`, `${monthBefore}-31`),
    last7Days: between(plusDays(today, -6), today),
    previous7Days: between(plusDays(today, -13), plusDays(today, -7)),
    currentStreak: runTo(today) || runTo(plusDays(today, -1)),
    longestStreak: Math.max(0, ...[...dates].map(runTo)),
    ranking: rankingOf(sessions),
    rankingByEmotion: Object.fromEntries(
      [...new Set(sessions.map(({ emotionId }) => emotionId))].map((id) => [
        id,
        rankingOf(sessions.filter(({ emotionId }) => emotionId === id)),
      ]),
    ),
    ...overTime(sessions.filter((session) => dateOf(session) <= today)),
  };
}
