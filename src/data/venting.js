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
 * @property {number} burstMs
 * @property {Manner} manner
 */

/**
 * @typedef {object} Manner How the particles cross the screen in the burst at 100.
 * @property {number} [x] In screen widths. Each layer goes the other way from the one above it.
 * @property {number} [y] In screen widths, downwards.
 * @property {number} [turn] In degrees, by turns as `x`.
 * @property {number} [spread] From 0 to 1: how much of the way they fly out from the middle.
 * @property {number} [shake] In screen widths, to and fro.
 */

const BLOW = { isBlow: true, face: FACES.hit, force: 1, ms: 560, burstMs: 1500, fall: 24 };
const RELEASE = {
  isBlow: false,
  face: FACES.sighing,
  force: 0.35,
  ms: 900,
  burstMs: 2400,
  fall: -44,
};
const TEARS = { ...RELEASE, face: FACES.weeping, fall: 56 };

/** @type {Record<string, Venting>} */
export const VENTING = {
  irritation: {
    ...BLOW,
    ink: DEEP.apricot,
    shape: SHAPES.bolt,
    manner: { spread: 0.4, shake: 0.04 },
  },
  anxiety: { ...RELEASE, ink: DEEP.lilac, shape: SHAPES.spiral, manner: { turn: 110 } },
  anger: { ...BLOW, ink: DEEP.coral, shape: SHAPES.spark, manner: { spread: 0.9 } },
  fear: { ...RELEASE, ink: DEEP.periwinkle, shape: SHAPES.puff, manner: { x: 0.6 } },
  sadness: { ...TEARS, ink: DEEP.sky, shape: SHAPES.drop, manner: { y: 0.9 } },
  loneliness: {
    ...RELEASE,
    face: FACES.nestling,
    ink: DEEP.orchid,
    shape: SHAPES.moon,
    manner: { y: 0.25, turn: 12 },
  },
  tiredness: { ...RELEASE, ink: DEEP.olive, shape: SHAPES.snore, manner: { x: 0.15, y: -0.5 } },
  worry: { ...RELEASE, ink: DEEP.mint, shape: SHAPES.knot, manner: { spread: 0.5, turn: -60 } },
};
