import { createElement, memo } from 'react';

import { ICONS } from './icons';
import { DEFAULT_ICON } from '../../data/copingIcons';
import useTone from '../../hooks/useTone';
import { ICON } from '../../theme/measures';

function Icon({ name, size = ICON.md, color }) {
  const tone = useTone();
  return createElement(ICONS.get(name) ?? ICONS.get(DEFAULT_ICON), {
    size,
    color: color ?? tone.text,
    style: { flexShrink: 0 },
  });
}

export default memo(Icon);
