import { FACES } from './drawings/faces';
import { SHAPES } from './drawings/particles';
import { DEEP } from '../theme/colors';

/**
 * @typedef {object} Venting What a tap on Strength does for one feeling.
 * @property {boolean} isBlow The tap lands as a blow. Otherwise it lets something out.
 * @property {import('./drawings/parts').Drawing} face Pofu's, for a moment.
 * @property {number} force How far Pofu squashes and is knocked back, from 0 to 1.
 * @property {number} ms How long its particles and number last.
 * @property {string} ink Their colour.
 * @property {{ d: string, isLine?: boolean }} shape
 * @property {number} fall How far the particles sink, in points. Below 0, they rise.
 */

const BLOW = { isBlow: true, face: FACES.hit, force: 1, ms: 560, fall: 24 };
const RELEASE = { isBlow: false, face: FACES.sighing, force: 0.35, ms: 900, fall: -44 };
const TEARS = { ...RELEASE, face: FACES.weeping, fall: 56 };

/** @type {Record<string, Venting>} */
export const VENTING = {
  irritation: { ...BLOW, ink: DEEP.apricot, shape: SHAPES.bolt },
  anxiety: { ...RELEASE, ink: DEEP.lilac, shape: SHAPES.spiral },
  anger: { ...BLOW, ink: DEEP.coral, shape: SHAPES.spark },
  fear: { ...RELEASE, ink: DEEP.periwinkle, shape: SHAPES.puff },
  sadness: { ...TEARS, ink: DEEP.sky, shape: SHAPES.drop },
  loneliness: { ...RELEASE, face: FACES.nestling, ink: DEEP.orchid, shape: SHAPES.moon },
  tiredness: { ...RELEASE, ink: DEEP.olive, shape: SHAPES.snore },
  worry: { ...RELEASE, ink: DEEP.mint, shape: SHAPES.knot },
};
