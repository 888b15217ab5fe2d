import { DAY, INK, PASTELS } from '../../theme/colors';
import { FACES } from '../drawings/faces';
import { line } from '../drawings/parts';

const arm = (d) => line(d, 'currentColor', 17);
const arrow = (d) => line(d, DAY.mark, 5);

// Each is drawn to the left.
const POSES = [
  {
    textFor: (side) => `Arms up, and lean to the ${side}.`,
    arms: [arm('M40 70Q34 10 76 -22M160 70Q166 10 112 -24')],
    arrow: arrow('M-8 8Q-32 28 -38 62M-47 47L-38 62L-24 51'),
    motion: { tilt: 15, reach: 0.1 },
  },
  {
    textFor: (side) => `Tip your ear to your ${side} shoulder.`,
    arms: [arm('M18 108C-26 60 16 -14 104 6M184 118Q204 134 204 156')],
    arrow: arrow('M150 -8Q110 -38 60 -30M71 -42L60 -30L74 -21'),
    motion: { tilt: 3 },
    faceMotion: { tilt: 24, x: 6 },
  },
  {
    textFor: (side) => `Turn your upper body to the ${side}.`,
    arms: [
      arm('M20 122Q-6 120 -20 104'),
      { ...line('M180 118Q170 142 134 144', INK, 17), opacity: 0.08 },
    ],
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
    props: [{ drawing: turned(arms), isWorn: true }, { drawing: turned([pointer]) }],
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
