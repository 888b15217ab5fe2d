// React Native runs Yoga with all its errata: old departures from CSS that apps have come to rely
// on. Where they move a box, a phone shows something that no browser test can see.
import { Dimensions } from 'react-native';
import { Errata } from 'yoga-layout/load';

import boxesOf from './boxes';
import { layOut } from './yoga';

const TOLERANCE = 0.5;
const SIZE = ['width', 'height'];
const PLACE = ['left', 'top'];

const passed = new Set();

// A screen with another phrase or number on it is the same screen.
const withoutWording = (key, value) => (key === 'words' || key === 'name' ? undefined : value);

const differ = (a, b, keys) => keys.some((key) => Math.abs(a[key] - b[key]) > TOLERANCE);
const nameOf = ({ name, text }) => name ?? (text && `"${text.words}"`);
const firstNameIn = (box) => nameOf(box) ?? box.children.map(firstNameIn).find(Boolean);

function frameText(frame) {
  const [width, height, left, top] = [...SIZE, ...PLACE].map((key) => Math.round(frame[key]));
  return `${width} x ${height} at ${left}, ${top}`;
}

/** The outermost boxes that differ. A box that is only pushed aside by one of them is left out. */
function faultsIn(box, onPhone, inCss, names) {
  const path = nameOf(box) ? [...names, nameOf(box)] : names;
  if (differ(onPhone, inCss, [...SIZE, ...PLACE])) {
    const unnamed = nameOf(box) ? [] : [`${box.type} around ${firstNameIn(box) ?? 'nothing'}`];
    const where = [...path, ...unnamed].join(' > ');
    return [`${where} is ${frameText(onPhone)} on a phone, but ${frameText(inCss)} in CSS`];
  }

  const parts = box.children.map((child, at) => [child, onPhone.children[at], inCss.children[at]]);
  const resized = parts.filter(([, a, b]) => differ(a, b, SIZE));
  return (resized.length > 0 ? resized : parts).flatMap((part) => faultsIn(...part, path));
}

/** Lays out what is rendered with and without the errata, and throws if any box differs. */
export default function checkLayout(rendered) {
  const window = Dimensions.get('window');

  for (const box of boxesOf(rendered, window.fontScale)) {
    const key = JSON.stringify([window, box], withoutWording);
    if (passed.has(key)) continue;
    const frames = [Errata.All, Errata.None].map((errata) => layOut(box, window, errata));
    const faults = faultsIn(box, ...frames, []);
    if (faults.length > 0)
      throw new Error(`Yoga's errata change the layout:\n${faults.join('\n')}`);
    passed.add(key);
  }
}
