const STROKE_LENGTH = 40;

function distance(a, b) {
  'worklet';
  return Math.hypot(b.x - a.x, b.y - a.y);
}

function countedFrom(origin, point, strokes) {
  'worklet';
  const length = distance(origin, point);
  const heading = { x: (point.x - origin.x) / length, y: (point.y - origin.y) / length };
  return { origin, farthest: point, heading, strokes: strokes + 1 };
}

export function beginPath(point) {
  'worklet';
  return { origin: point, farthest: point, heading: null, strokes: 0 };
}

/**
 * Follows a finger to its next point. `strokes` rises once for 40 points of travel, however far the
 * finger goes on, and again each time that it turns round and travels 40 more.
 */
export function followPath(path, point) {
  'worklet';
  const { origin, farthest, heading, strokes } = path;
  const hasLeftFarthest = distance(farthest, point) >= STROKE_LENGTH;

  if (heading) {
    const gain = (point.x - farthest.x) * heading.x + (point.y - farthest.y) * heading.y;
    if (gain >= 0) return { ...path, farthest: point };
    const hasTurned = hasLeftFarthest && gain <= -STROKE_LENGTH / 2;
    return hasTurned ? countedFrom(farthest, point, strokes) : path;
  }

  const travel = distance(origin, point);
  if (travel >= STROKE_LENGTH) return countedFrom(origin, point, strokes);
  if (hasLeftFarthest) return countedFrom(farthest, point, strokes);
  return travel > distance(origin, farthest) ? { ...path, farthest: point } : path;
}
