import { PASTELS, PROP, WHITE } from '../../theme/colors';
import { FACES } from '../drawings/faces';
import { line, oval, solid } from '../drawings/parts';

const CUP = [
  line('M168 130c22 -4 22 26 -2 26', WHITE, 7),
  solid('M116 120h54v32a22 22 0 0 1 -22 22h-10a22 22 0 0 1 -22 -22z', WHITE),
  solid(oval(143, 120, 27, 7), WHITE),
  solid(oval(143, 120, 22, 4.5), PROP.tea),
];

const steam = (x) => [line(`M${x} 110q-6 -6 0 -12t0 -12`, WHITE, 4)];

/** @type {import('.').Guide} */
export default {
  id: 'drink',
  label: 'Drink',
  icon: 'coffee',
  color: PASTELS.coral,
  line: 'Come back here after your drink.',
  cues: [
    { text: 'Get some water, or make a warm drink.', opens: true },
    { text: 'Slow sips are enough.' },
    { text: 'You might notice how the cup feels.' },
    { text: 'It can take as long as it takes.' },
  ],
  face: FACES.calm,
  periodMs: 5000,
  motion: { tilt: 3, heighten: 0.025 },
  props: [
    { drawing: CUP, motion: { x: -4, y: -4, tilt: -4 } },
    { drawing: steam(146), motion: { rise: 18, phase: 0.35 } },
    { drawing: steam(160), motion: { rise: 18, phase: 0.75 } },
  ],
};
