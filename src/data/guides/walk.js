import { PASTELS, PROP, WHITE } from '../../theme/colors';
import { box, line, solid } from '../drawings/parts';

const shoe = (x) => [solid(box(x, 152, 46, 22, 11)), solid(box(x, 168, 46, 7, 3.5), WHITE)];

/** @type {import('.').Guide} */
export default {
  id: 'walk',
  label: 'Walk',
  icon: 'footprints',
  color: PASTELS.olive,
  line: 'Come back here after your walk.',
  cues: [
    { text: 'Go for a walk, indoors or out.', opens: true },
    { text: 'Any pace is fine.' },
    { text: 'You might notice the ground under you.' },
    { text: 'A few steps are enough.' },
  ],
  periodMs: 1700,
  motion: { tilt: 4, hop: 10 },
  props: [
    { drawing: shoe(44), motion: { x: 8, y: -5 } },
    { drawing: shoe(110), motion: { x: -8, y: 5 } },
    { drawing: [line('M-30 84h20M-38 104h28M-28 124h16', PROP.soft, 3.5)], motion: { x: 4 } },
  ],
};
