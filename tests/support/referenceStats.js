// The stats that depend on dates or order, worked out the slow way with none of the app's code.
const dateOf = ({ startedAt }) => startedAt.slice(0, 10);
const digitsOf = (date) => Number(String(date).replaceAll('-', ''));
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

const shown = (some, field = 'averageBefore') => Math.round(levels(some)[field]);

function compare(kind, runs, least) {
  const means = runs.map((some) => levels(some).averageBefore);
  const [first, second] = runs.map((some, at) => {
    const spread = some.reduce((sum, { before }) => sum + (before - means[at]) ** 2, 0);
    return spread / (some.length - 1) / some.length;
  });
  const change = shown(runs[1]) - shown(runs[0]);
  const differ = Math.abs(change) >= least && (means[1] - means[0]) ** 2 >= 4 * (first + second);
  const side = change < 0 ? 'milder' : 'stronger';
  return {
    kind,
    direction: differ ? side : 'unclear',
    earlier: period(runs[0]),
    later: period(runs[1]),
  };
}

function trendOf(past) {
  const n = past.length;
  if (n < 8 || plusDays(dateOf(past[0]), 13) > dateOf(past.at(-1))) return null;
  const k = Math.min(20, Math.max(4, Math.floor(n / 3)));
  const overall = compare('overall', [past.slice(0, k), past.slice(n - k)], 5);
  const lately = shown(past.slice(-4)) - shown(past.slice(0, k));
  if (!{ milder: lately <= -5, stronger: lately >= 5 }[overall.direction])
    overall.direction = 'unclear';

  for (const r of [4, 12]) {
    if (n < 2 * r) break;
    const turn = compare('turn', [past.slice(0, n - r).slice(-20), past.slice(n - r)], 25);
    if (turn.direction !== 'unclear') return turn.direction === overall.direction ? overall : turn;
  }
  return overall;
}

/** `today` is a number such as 20270106, or that date as text. */
export const pastOf = (sessions, today) =>
  sessions
    .filter((session) => digitsOf(dateOf(session)) <= digitsOf(today))
    .sort((a, b) => (a.startedAt + a.id < b.startedAt + b.id ? -1 : 1));

function overTime(past, today) {
  const [n, m] = [past.length, Math.min(past.length, 12)];
  const trend = trendOf(past);
  return {
    trend,
    course: Array.from({ length: m }, (_, i) =>
      period(past.slice(Math.floor((i * n) / m), Math.floor(((i + 1) * n) / m))),
    ),
    needsSupport:
      n >= 3 &&
      plusDays(dateOf(past.at(-1)), 28) > today &&
      (trend?.direction === 'stronger' || shown(past.slice(-5), 'averageAfter') >= 70),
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
    today: digitsOf(today),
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
    ...overTime(pastOf(sessions, today), today),
  };
}
