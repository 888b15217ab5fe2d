import { DAY, NIGHT } from '../theme/colors';

/** The steps of a session, in order. Each but the first is also the name of its route. */
export const STEP = {
  EMOTION: 'emotion',
  STRENGTH: 'strength',
  COPING: 'coping',
  GUIDE: 'guide',
  RECHECK: 'recheck',
  RESULT: 'result',
};

/** Venting is bright, and looking back is under the night sky. */
export const toneOfStep = (step) => (step === STEP.RECHECK || step === STEP.RESULT ? NIGHT : DAY);
