import { DAY, PASTELS } from '../../theme/colors';
import { FACES } from '../drawings/faces';
import { line, oval, solid } from '../drawings/parts';

/** A straight arm with a round hand. */
const arm = (x, y, handX, handY) => [
  line(`M${x} ${y}L${handX} ${handY}`, 'currentColor', 22),
  solid(oval(handX, handY, 14), 'currentColor'),
];
const arrow = (d) => line(d, DAY.mark, 5);

// Each is drawn to the left.
const POSES = [
  {
    textFor: (side) => `Arms up, and lean to the ${side}.`,
    arms: [arm(24, 100, -6, 44), arm(176, 100, 200, 36)],
    arrow: arrow('M110 -20Q60 -34 16 -12M25 -27L16 -12L33 -9'),
    motion: { tilt: 15, reach: 0.1 },
  },
  {
    textFor: (side) => `Tip your ear to your ${side} shoulder.`,
    arms: [arm(20, 112, -6, 146), arm(180, 112, 206, 146)],
    arrow: arrow('M150 -8Q110 -38 60 -30M71 -42L60 -30L74 -21'),
    motion: { tilt: 3 },
    faceMotion: { tilt: 24, x: 6 },
  },
  {
    textFor: (side) => `Turn your upper body to the ${side}.`,
    arms: [arm(22, 104, -24, 96), arm(178, 108, 200, 122)],
    arrow: arrow('M170 -26Q100 0 30 -26M46 -33L30 -26L37 -10'),
    motion: { reach: 0.08 },
    faceMotion: { x: 28 },
  },
];

const MIRROR = 'matrix(-1 0 0 1 200 0)';

function cueOf({ textFor, arms, arrow: pointer, motion, faceMotion }, side) {
  const turned = (parts) =>
    side === 'left' ? parts : parts.map((part) => ({ ...part, transform: MIRROR }));
  return {
    text: textFor(side),
    ms: 7000,
    to: side === 'left' ? -1 : 1,
    moveMs: 1800,
    backMs: 1200,
    motion: { followsCue: true, ...motion },
    faceMotion: { followsCue: true, ...faceMotion },
    props: [{ drawing: turned(arms.flat()), isWorn: true }, { drawing: turned([pointer]) }],
  };
}

/** @type {import('.').Guide} */
export default {
  id: 'stretch',
  label: 'Stretch',
  icon: 'person-standing',
  color: PASTELS.apricot,
  line: 'Only as far as feels good.',
  cues: POSES.flatMap((pose) => [cueOf(pose, 'left'), cueOf(pose, 'right')]),
  face: FACES.calm,
  periodMs: 14_000,
  props: [],
  keepsScreenOn: true,
};
