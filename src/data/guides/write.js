import { INK, PASTELS, PROP, WHITE } from '../../theme/colors';
import { FACES } from '../drawings/faces';
import { line, solid } from '../drawings/parts';

const PAPER = [
  solid('M104 132l68 -10l8 52l-68 10z', WHITE),
  line('M118 145l42 -6M120 157l42 -6M122 169l24 -3.5', PASTELS.lilac, 3),
];
const PEN = [line('M166 148L192 108', PROP.violet, 9), line('M163 153l-2 3', INK, 4)];

const prompt = (text) => ({ text, ms: 20_000 });

/** @type {import('.').Guide} */
export default {
  id: 'write',
  label: 'Write',
  icon: 'pen-line',
  color: PASTELS.lilac,
  line: 'Spelling and sense are optional.',
  cues: [
    { ...prompt('Write whatever is on your mind.'), opens: true },
    prompt('What is the hardest part?'),
    prompt('What do you wish you could say?'),
    prompt('What do you need right now?'),
  ],
  face: FACES.listening,
  periodMs: 1800,
  motion: { tilt: 1.5 },
  props: [{ drawing: PAPER }, { drawing: PEN, motion: { x: 7, hop: 3 } }],
  hasWritingBox: true,
};
