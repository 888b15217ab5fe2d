import { PASTELS, PROP } from '../../theme/colors';
import { FACES } from '../drawings/faces';
import { line } from '../drawings/parts';

const PUFF = {
  drawing: [line('M100 138v12M88 136l-6 10M112 136l6 10', PROP.soft, 3.5)],
  isWorn: true,
};

const SETTLE = {
  word: 'Settle',
  text: 'Get comfortable first.',
  opens: true,
  ms: 2500,
  to: -1,
  face: FACES.calm,
};

const breatheIn = (text) => ({
  word: 'In',
  text,
  ms: 4000,
  to: 1,
  face: FACES.breathingIn,
  breath: 'in',
});
const breatheOut = (text) => ({
  word: 'Out',
  text,
  ms: 6000,
  to: -1,
  props: [PUFF],
  breath: 'out',
});

/** @type {import('.').Guide} */
export default {
  id: 'breathe',
  label: 'Breathe',
  icon: 'wind',
  color: PASTELS.mint,
  line: 'In for 4, out for 6.',
  cues: [
    SETTLE,
    breatheIn('Breathe in through your nose.'),
    breatheOut('Breathe out, slowly.'),
    breatheIn('Breathe in, down to your belly.'),
    breatheOut('Breathe out through your mouth.'),
    breatheIn('Breathe in, gently.'),
    breatheOut('Breathe out. Let your jaw go soft.'),
  ],
  face: FACES.breathingOut,
  periodMs: 10_000,
  motion: { followsCue: true, widen: 0.07, heighten: 0.12 },
  props: [],
  hasHalo: true,
  keepsScreenOn: true,
};
