import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FitContext } from '../../hooks/useScreenFit';
import { textScaleOf } from '../../services/textScale';
import { COLUMN_WIDTH } from '../../theme/measures';

/** Measures the window once, for every useScreenFit() inside it. */
export default function ScreenFit({ children }) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const fit = useMemo(() => {
    const width = Math.min(COLUMN_WIDTH, window.width - insets.left - insets.right);
    const textScale = textScaleOf(window);
    return {
      insets,
      width,
      textScale,
      isCramped: window.height < 480,
      isShort: window.height / textScale < 700,
      isNarrow: width / textScale < 360,
      isLargeText: width / textScale < 310,
    };
  }, [window, insets]);

  return <FitContext value={fit}>{children}</FitContext>;
}
