/** Credits one session and its relief to `key` in a Map of tallies. */
export function credit(tallies, key, relief) {
  const tally = tallies.get(key);
  if (tally) {
    tally.sessions += 1;
    tally.relief += relief;
  } else {
    tallies.set(key, { sessions: 1, relief });
  }
}

export const averageRelief = ({ sessions, relief }) => (sessions > 0 ? relief / sessions : null);
