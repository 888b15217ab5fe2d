import { useIsFocused } from '@react-navigation/native';

import { useIsCovered } from '../stores/dialogs';

/** Whether this screen is in front, with no dialog over it. */
export default function useIsInView() {
  const isCovered = useIsCovered();
  return useIsFocused() && !isCovered;
}
