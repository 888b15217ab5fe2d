import { useWindowDimensions } from 'react-native';

import useTextScale from './useTextScale';

/** How tight the screen is, for the few layouts that flexbox can't adapt by itself. */
export default function useScreenFit() {
  const { width, height } = useWindowDimensions();
  const textScale = useTextScale();
  return {
    // Half of a split screen.
    isCramped: height < 480,
    isShort: height / textScale < 700,
    isNarrow: width / textScale < 360,
    isLargeText: width / textScale < 310,
  };
}
