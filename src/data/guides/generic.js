import { PASTELS } from '../../theme/colors';
import { FACES } from '../drawings/faces';

/** @type {import('.').Guide} */
export default {
  id: 'generic',
  label: 'Anything else',
  icon: 'heart',
  color: PASTELS.periwinkle,
  line: 'Come back here when you are done.',
  cues: [
    { text: 'Go and do it now. Pofu will wait.' },
    { text: 'Start with the smallest step.' },
    { text: 'Give it all your attention.' },
    { text: 'A minute or two is enough.' },
  ],
  face: FACES.smile,
  periodMs: 4000,
  motion: { widen: 0.07, heighten: 0.07 },
  props: [],
  holdsIcon: true,
};
