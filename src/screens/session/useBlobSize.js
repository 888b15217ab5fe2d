import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SMALLEST = 120;

/** A width for the blob that leaves `reserved` points of the screen's height to everything else. */
export default function useBlobSize(reserved, largest) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return Math.round(
    Math.max(SMALLEST, Math.min(largest, width * 0.64, height - top - bottom - reserved)),
  );
}
