import { PASTELS } from '../../theme/colors';

/** @type {import('.').Guide} */
export default {
  id: 'generic',
  label: 'Anything else',
  icon: 'heart',
  color: PASTELS.periwinkle,
  line: 'Come back here when you are done.',
  cues: [
    { text: 'Go and do it now. Pofu will wait.', opens: true },
    { text: 'Take all the time you need.' },
    { text: 'Even a little of it counts.' },
    { text: 'Pofu is right here.' },
  ],
  periodMs: 4000,
  motion: { widen: 0.07, heighten: 0.07 },
  props: [],
  holdsIcon: true,
};
