import { createElement, memo } from 'react';

import { ICONS } from './icons';
import useTone from '../../hooks/useTone';
import { ICON } from '../../theme/measures';

function Icon({ name, size = ICON.md, color }) {
  const tone = useTone();
  if (!ICONS.has(name)) throw new Error(`icons.js has no "${name}".`);
  return createElement(ICONS.get(name), {
    size,
    color: color ?? tone.text,
    style: { flexShrink: 0 },
  });
}

export default memo(Icon);
