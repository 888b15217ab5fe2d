import { useMemo } from 'react';

import useScreenFit from '../../../hooks/useScreenFit';
import { SPACE } from '../../../theme/measures';

export const ROW_PADDING = SPACE.md;
export const ROW_GAP = SPACE.md;
const LINE = 23;

/**
 * A row is a known number of single lines, so the list can jump to any month without drawing the
 * rows before it. With large text, each fact has a line of its own.
 */
export default function useRowLayout() {
  const { textScale, isNarrow, isLargeText: isStacked } = useScreenFit();
  const line = Math.ceil(LINE * textScale);

  return useMemo(
    () => ({
      line,
      isStacked,
      hasDisc: !isNarrow,
      row: 2 * ROW_PADDING + ROW_GAP + line * (isStacked ? 4 : 2),
      heading: line + SPACE.md,
      note: line,
      tag: isStacked ? line : 0,
    }),
    [line, isStacked, isNarrow],
  );
}
