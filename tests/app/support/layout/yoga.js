// Lays boxes out with Yoga, which is what React Native uses on a phone.
import {
  Align,
  BoxSizing,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
  loadYoga,
} from 'yoga-layout/load';

// Text needs only a believable size, since both layouts get the same one.
const LETTER_WIDTH = 0.55;
const LINE_HEIGHT = 1.4;

let Yoga;
// The package's main entry has a top-level await, which Jest can't run.
beforeAll(async () => {
  Yoga = await loadYoga();
});

const pascalCase = (words) => words.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());

const plain = (key, method = `set${pascalCase(key)}`) => [
  key,
  (node, value) => node[method](value),
];
const sided = (key, method, side) => [key, (node, value) => node[method](side, value)];
const named = (key, values, method = `set${pascalCase(key)}`) => [
  key,
  (node, value) => node[method](values[pascalCase(value.replace('nowrap', 'no-wrap'))]),
];

const SETTERS = new Map([
  ...['width', 'minWidth', 'maxWidth', 'height', 'minHeight', 'maxHeight'].map((key) => plain(key)),
  ...['flex', 'flexGrow', 'flexShrink', 'flexBasis', 'aspectRatio'].map((key) => plain(key)),
  ...['alignItems', 'alignSelf', 'alignContent'].map((key) => named(key, Align)),
  named('justifyContent', Justify),
  named('flexDirection', FlexDirection),
  named('flexWrap', Wrap),
  named('display', Display),
  named('overflow', Overflow),
  named('boxSizing', BoxSizing),
  named('position', PositionType, 'setPositionType'),
  sided('gap', 'setGap', Gutter.All),
  sided('rowGap', 'setGap', Gutter.Row),
  sided('columnGap', 'setGap', Gutter.Column),
  ...['', 'Top', 'Bottom', 'Left', 'Right', 'Start', 'End', 'Horizontal', 'Vertical'].flatMap(
    (side) => [
      sided(`margin${side}`, 'setMargin', Edge[side || 'All']),
      sided(`padding${side}`, 'setPadding', Edge[side || 'All']),
      sided(`border${side}Width`, 'setBorder', Edge[side || 'All']),
      sided(side.toLowerCase() || 'inset', 'setPosition', Edge[side || 'All']),
    ],
  ),
]);

export function layoutPartOf(style) {
  const part = {};
  for (const key in style) if (SETTERS.has(key)) part[key] = style[key] ?? undefined;
  return part;
}

function measure({ words, fontSize }, room, mode) {
  const length = words.length * fontSize * LETTER_WIDTH;
  const width = mode === MeasureMode.Undefined ? length : Math.min(length, room);
  const lines = width > 0 ? Math.ceil(length / width) : 1;
  return { width, height: lines * fontSize * LINE_HEIGHT };
}

function nodeOf({ style, text, children }, config) {
  const node = Yoga.Node.create(config);
  for (const key in style) if (style[key] !== undefined) SETTERS.get(key)(node, style[key]);
  if (text) node.setMeasureFunc((room, mode) => measure(text, room, mode));
  children.forEach((child, index) => node.insertChild(nodeOf(child, config), index));
  return node;
}

/** @typedef {{ left: number, top: number, width: number, height: number, children: Frame[] }} Frame */

function frameOf(node, box) {
  const frame = node.getComputedLayout();
  frame.children = box.children.map((child, index) => frameOf(node.getChild(index), child));
  return frame;
}

/**
 * @param {import('./boxes').Box} box
 * @returns {Frame}
 */
export function layOut(box, { width, height }, errata) {
  const config = Yoga.Config.create();
  config.setErrata(errata);
  config.setPointScaleFactor(0);
  const root = nodeOf(box, config);
  root.calculateLayout(width, height);
  const frame = frameOf(root, box);
  root.freeRecursive();
  config.free();
  return frame;
}
