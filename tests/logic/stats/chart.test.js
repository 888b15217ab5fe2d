import * as fc from 'fast-check';

import { layOutChart } from '../../../src/rules/stats/chart';
import { SEEDED } from '../../support/arbitraries';

const ROOM = { left: 30, right: 230, height: 172, lineHeight: 32 };
const aMark = (averageBefore, averageAfter) => ({ averageBefore, averageAfter });

test('one mark is in the middle, and more run from end to end, with 100 at the top', () => {
  expect(layOutChart([aMark(100, 0)], ROOM).points).toEqual({
    before: [[130, 16]],
    after: [[130, 156]],
  });
  expect(layOutChart([aMark(50, 0), aMark(25, 0)], ROOM).points.before).toEqual([
    [30, 86],
    [230, 121],
  ]);
});

test("the lines' names stay in the chart, in the lines' order, and never touch", () => {
  fc.assert(
    fc.property(fc.nat(100), fc.nat(100), (before, after) => {
      const { names } = layOutChart([aMark(before, after)], ROOM);
      const [upper, lower] =
        before >= after ? [names.before, names.after] : [names.after, names.before];
      const slack = [upper, lower - upper - ROOM.lineHeight, ROOM.height - ROOM.lineHeight - lower];
      expect(Math.min(...slack)).toBeGreaterThan(-0.001);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});
