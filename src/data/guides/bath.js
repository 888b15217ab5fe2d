import { PASTELS, PROP, WHITE } from '../../theme/colors';
import { FACES } from '../drawings/faces';
import { box, oval, solid } from '../drawings/parts';

const TUB = [
  solid(
    [6, 30, 54, 146, 170, 194].map((x, index) => oval(x, 132 - (index % 2) * 5, 15)).join(''),
    PROP.water,
  ),
  solid('M-14 140h228v8a42 42 0 0 1 -42 42h-144a42 42 0 0 1 -42 -42z', WHITE),
  solid(box(-22, 134, 244, 13, 6.5), PASTELS.sky),
];

const bubble = (x, y, radius) => [solid(oval(x, y, radius), PASTELS.sky, 0.8)];

/** @type {import('.').Guide} */
export default {
  id: 'bath',
  label: 'Bath',
  icon: 'bath',
  color: PASTELS.sky,
  line: 'Leave your phone dry, and come back after.',
  cues: [
    { text: 'Run a warm bath or shower.', opens: true },
    { text: 'There is no hurry to get out.' },
    { text: 'The water can hold you for a while.' },
    { text: 'Pofu will be here afterwards.' },
  ],
  face: FACES.calm,
  periodMs: 7000,
  motion: { y: 4, tilt: 1.5 },
  props: [
    { drawing: [solid(box(72, 0, 56, 20, 8), WHITE)], isWorn: true },
    { drawing: TUB },
    { drawing: bubble(-8, 104, 8), motion: { rise: 70, x: 5, phase: 0.3 } },
    { drawing: bubble(208, 100, 10), motion: { rise: 80, x: -5, phase: 0.65 } },
  ],
};
