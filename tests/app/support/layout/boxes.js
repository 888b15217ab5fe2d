// Turns what Jest has rendered into the little that layout depends on.
import { StyleSheet } from 'react-native';

import { layoutPartOf } from './yoga';

/**
 * @typedef {object} Box
 * @property {string} type
 * @property {string} [name] Its testID or label.
 * @property {object} style Only what affects layout.
 * @property {{ words: string, fontSize: number }} [text]
 * @property {Box[]} children
 */

// Jest's ScrollView leaves out the styles that the real one gives its two views.
const SCROLLER = { flexGrow: 1, flexShrink: 1, overflow: 'scroll' };
const DEFAULT_FONT_SIZE = 14;
const { flatten } = StyleSheet;

const wordsOf = (node) =>
  typeof node === 'string' ? node : childrenOf(node).map(wordsOf).join('');
const childrenOf = (node) => node.children ?? [];

function withRealScroller(node) {
  const { style, contentContainerStyle, horizontal } = node.props;
  const direction = { flexDirection: horizontal ? 'row' : 'column' };
  return {
    ...node,
    props: { ...node.props, style: [SCROLLER, direction, style] },
    children: [{ ...node.children.at(-1), props: { style: [direction, contentContainerStyle] } }],
  };
}

function textOf(node, { fontSize = DEFAULT_FONT_SIZE }, fontScale) {
  if (node.type !== 'Text' && node.type !== 'TextInput') return undefined;
  const { value, placeholder, allowFontScaling = true } = node.props;
  return {
    words: value || placeholder || wordsOf(node),
    fontSize: fontSize * (allowFontScaling ? fontScale : 1),
  };
}

/**
 * Each screen, and then what lies around the screens: the tab bar and any dialog. Taken apart like
 * this, a screen is the same box whatever else is mounted.
 * @param {object | object[]} rendered From `toJSON()`.
 * @returns {Box[]}
 */
export default function boxesOf(rendered, fontScale) {
  const screens = [];

  function toBox(given) {
    const node = given.type === 'RCTScrollView' ? withRealScroller(given) : given;
    const { testID, accessibilityLabel, 'aria-label': label } = node.props;
    const style = flatten(node.props.style) ?? {};
    const text = textOf(node, style, fontScale);
    // What is inside a drawing is not laid out.
    const isLeaf = text || node.type === 'RNSVGSvgView';
    const box = {
      type: node.type,
      name: testID ?? label ?? accessibilityLabel,
      style: layoutPartOf(style),
      text,
      children: isLeaf ? [] : childrenOf(node).map(toBox),
    };
    if (!testID?.startsWith('screen-')) return box;
    screens.push(box);
    return { type: box.type, style: box.style, children: [] };
  }

  const children = [rendered ?? []].flat().map(toBox);
  return [...screens, { type: 'View', name: 'app', style: { flex: 1 }, children }];
}
