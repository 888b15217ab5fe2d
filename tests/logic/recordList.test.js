import * as fc from 'fast-check';

import { listRecords } from '../../src/rules/recordList';
import { monthsOf } from '../../src/stores/derived';
import { SEEDED, sessionsNear } from '../support/arbitraries';

const HEIGHTS = { row: 80, heading: 30, note: 20, tag: 7 };
const heightOf = ({ note, triggerId }) => 80 + (note ? 20 : 0) + (triggerId ? 7 : 0);
const dateOf = ({ startedAt }) => startedAt.slice(0, 10);

test('rows come by recorded day and then by instant, end to end, and each month starts at its first', () => {
  fc.assert(
    fc.property(sessionsNear(Date.parse('2027-03-02T12:00Z')), (sessions) => {
      const sorted = [...sessions].sort(
        (a, b) =>
          dateOf(b).localeCompare(dateOf(a)) || Date.parse(b.startedAt) - Date.parse(a.startedAt),
      );
      const list = listRecords(monthsOf(sessions), HEIGHTS);
      const starts = [];
      let offset = 0;

      sorted.forEach((session, index) => {
        const [date, earlier] = [dateOf(session), index > 0 ? dateOf(sorted[index - 1]) : ''];
        const length = heightOf(session) + (date === earlier ? 0 : HEIGHTS.heading);
        const firstDay = Number(`${date.slice(0, 4)}${date.slice(5, 7)}01`);
        expect(list.rowAt(index)).toMatchObject({
          session,
          startsDay: date !== earlier,
          offset,
          length,
        });
        expect(list.monthAt(offset).firstDay).toBe(firstDay);
        if (date.slice(0, 7) !== earlier.slice(0, 7)) starts.push({ firstDay, index, offset });
        offset += length;
      });
      expect(list.months).toMatchObject(starts);
    }),
    SEEDED,
  );
});
