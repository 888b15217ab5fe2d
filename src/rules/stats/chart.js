// Where the parts of the course's chart go, in points from its top left.
import { MAX_LEVEL } from '../../data/limits';

const LINES = { before: 'averageBefore', after: 'averageAfter' };

/** The tops of the lines' two names: each beside its end, or else just clear of the other. */
function nameTops(before, after, lineHeight, height) {
  const gap = Math.max(lineHeight, Math.abs(after - before));
  const upper = Math.min(
    Math.max(0, (before + after - gap - lineHeight) / 2),
    height - gap - lineHeight,
  );
  return before <= after
    ? { before: upper, after: upper + gap }
    : { before: upper + gap, after: upper };
}

/**
 * @param {import('.').Period[]} course At least one mark.
 * @param {{ left: number, right: number, height: number, lineHeight: number }} room The marks lie
 *   from `left` to `right`, and half a line of text inside the top and the bottom.
 */
export function layOutChart(course, { left, right, height, lineHeight }) {
  const yOf = (level) => lineHeight / 2 + (height - lineHeight) * (1 - level / MAX_LEVEL);
  const xOf = (mark) =>
    left + (right - left) * (course.length > 1 ? mark / (course.length - 1) : 0.5);
  const pointsOf = (line) => course.map((mark, index) => [xOf(index), yOf(mark[LINES[line]])]);
  const points = { before: pointsOf('before'), after: pointsOf('after') };
  const [endX, beforeY] = points.before.at(-1);

  return {
    yOf,
    points,
    endX,
    names: nameTops(beforeY, points.after.at(-1)[1], lineHeight, height),
  };
}
