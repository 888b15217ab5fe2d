import { oval, solid } from './parts';
import { BLUSH, WHITE } from '../../theme/colors';

/** @typedef {{ x: number, y: number, width: number, height: number }} Box */

/** Pofu is drawn in this box. */
export const BLOB_BOX = { x: 0, y: 0, width: 200, height: 180 };
/** The part of it that holds any face. */
export const FACE_BOX = { x: 28, y: 26, width: 144, height: 120 };
/** For props that reach past the body. */
export const WIDE_BOX = { x: -50, y: -45, width: 300, height: 270 };

export const BLOB_BODY =
  'M100 12C150 12 190 62 193 118C195 156 160 168 100 168C40 168 5 156 7 118C10 62 50 12 100 12Z';

const SHINE = solid('M43 59.7a19 10 -38 1 0 30 -23.4a19 10 -38 1 0 -30 23.4', WHITE, 0.55);
const CHEEKS = solid(oval(52, 117, 13, 8) + oval(148, 117, 13, 8), BLUSH, 0.55);

export const bodyIn = (color) => [solid(BLOB_BODY, color), SHINE];
export const withCheeks = (face) => [CHEEKS, ...face];
