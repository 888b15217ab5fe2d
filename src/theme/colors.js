export const INK = '#43344A';
export const WHITE = '#FFFFFF';
export const SCRIM = 'rgba(43, 30, 52, 0.55)';
export const FAINT_SCRIM = 'rgba(43, 30, 52, 0.15)';
export const ALMOST_CLEAR = '#FFFFFF01';
export const BLUSH = '#F98A96';
export const POFU = '#FFD6BA';

export const PASTELS = {
  apricot: '#FFC48F',
  lilac: '#CDBDF7',
  coral: '#FFA8A3',
  periwinkle: '#B0C6F3',
  sky: '#A8DAF0',
  orchid: '#E8BDE2',
  olive: '#D5DDAA',
  mint: '#ABE2CD',
};

/** Each pastel, deep enough for small shapes and large type on cream. */
export const DEEP = {
  apricot: '#C2691A',
  lilac: '#7F63D2',
  coral: '#CF4A4A',
  periwinkle: '#5578CC',
  sky: '#3286B3',
  orchid: '#AD5AA3',
  olive: '#76832F',
  mint: '#2E8C6B',
};

export const PROP = { violet: '#9A82E6', water: '#DDF0FA', tea: '#DE9B6B', soft: '#97869D' };

export const CHART = {
  bar: '#9C84E4',
  peak: '#5F41C4',
  before: '#C4482F',
  after: '#5F41C4',
  band: '#FFEEDF',
  empty: '#ECE6E2',
};

/**
 * @typedef {object} Tone The colours of one kind of screen: DAY or NIGHT.
 * @property {string[]} ground The stops of the background, from the top.
 * @property {string} text
 * @property {string} muted Secondary text.
 * @property {string} accent
 * @property {string[]} button The stops of the main button, from the left.
 * @property {string} glow The main button's box shadow.
 * @property {string} surface Cards, chips and fields.
 * @property {string} [shadow] A card's box shadow.
 * @property {string} line Faint borders and tracks.
 * @property {string} outline A field's border.
 * @property {string} chosen The fill of a chosen chip.
 * @property {string} mark The step dots so far.
 * @property {'dark' | 'light'} statusBar
 */

/** @type {Tone} */
export const DAY = {
  ground: ['#FFF9F0', '#FFEEDF'],
  text: INK,
  muted: '#6B5C72',
  accent: '#B23F47',
  button: ['#FFC0A0', '#FFA8A3'],
  glow: '0 6px 16px rgba(240, 130, 110, 0.3)',
  surface: WHITE,
  shadow: '0 2px 10px rgba(120, 80, 50, 0.08)',
  line: '#E6D8CE',
  outline: '#97869D',
  chosen: '#FFC0A0',
  mark: '#EE8672',
  statusBar: 'dark',
};

/** @type {Tone} */
export const NIGHT = {
  ground: ['#1B1B45', '#352C66', '#54407D'],
  text: '#FFF7EC',
  muted: '#D6CEEE',
  accent: '#FFE6A8',
  button: ['#FFE6A8', '#FFE6A8'],
  glow: '0 6px 20px rgba(255, 230, 168, 0.2)',
  surface: 'rgba(255, 255, 255, 0.08)',
  shadow: undefined,
  line: 'rgba(255, 255, 255, 0.28)',
  outline: 'rgba(255, 255, 255, 0.5)',
  chosen: '#FFE6A8',
  mark: '#FFE6A8',
  statusBar: 'light',
};
