import { DAY, PASTELS } from '../../theme/colors';
import { FACES } from '../drawings/faces';
import { line } from '../drawings/parts';

const ARROWS = {
  left: line('M84 -32Q26 -38 -14 8M-17 -11L-14 8L5 6', DAY.mark, 5),
  right: line('M116 -32Q174 -38 214 8M217 -11L214 8L195 6', DAY.mark, 5),
};

const eachSide = (textFor) =>
  ['left', 'right'].map((side) => ({
    text: textFor(side),
    ms: 7000,
    to: side === 'left' ? -1 : 1,
    moveMs: 2500,
    props: [{ drawing: [ARROWS[side]] }],
  }));

/** @type {import('.').Guide} */
export default {
  id: 'stretch',
  label: 'Stretch',
  icon: 'person-standing',
  color: PASTELS.apricot,
  line: 'Only as far as feels good.',
  cues: [
    ...eachSide((side) => `Arms up, and lean to the ${side}.`),
    ...eachSide((side) => `Tip your ear to your ${side} shoulder.`),
    ...eachSide((side) => `Turn your upper body to the ${side}.`),
  ],
  face: FACES.calm,
  periodMs: 14_000,
  motion: { followsCue: true, tilt: 15, reach: 0.16 },
  props: [],
  keepsScreenOn: true,
};
