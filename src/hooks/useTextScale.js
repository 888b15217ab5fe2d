import { useWindowDimensions } from 'react-native';

export default function useTextScale() {
  return useWindowDimensions().fontScale;
}
