import { INK, PASTELS, PROP } from '../../theme/colors';
import { FACES } from '../drawings/faces';
import { box, line, oval, solid } from '../drawings/parts';

const HEADPHONES = [
  line('M6 92C6 -24 194 -24 194 92', INK, 8),
  solid(box(-8, 76, 26, 54, 12) + box(182, 76, 26, 54, 12), PROP.violet),
];

const note = (x, y) => [
  solid(oval(x, y, 7, 5.5), PROP.violet),
  line(`M${x + 5.5} ${y}v-24q3 8 10 9`, PROP.violet, 3),
];

/** @type {import('.').Guide} */
export default {
  id: 'music',
  label: 'Music',
  icon: 'music',
  color: PASTELS.orchid,
  line: 'Play it in your music app, then come back here.',
  cues: [
    { text: 'Put on a song you love.', opens: true },
    { text: 'Listening is all there is to do.' },
    { text: 'Hum or sway, if you like.' },
    { text: 'One song is enough.' },
  ],
  face: FACES.calm,
  periodMs: 3200,
  motion: { tilt: 8, hop: 2 },
  props: [
    { drawing: HEADPHONES, isWorn: true },
    { drawing: note(-14, 34), motion: { rise: 34, x: 4, phase: 0.3 } },
    { drawing: note(200, 24), motion: { rise: 34, x: -4, phase: 0.7 } },
  ],
};
