import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** A `beforeRemove` listener for the user's ways back. The resets that follow the draft pass. */
export const whenGoingBack = (handle) => (event) => {
  if (event.data.action.type !== 'RESET') handle(event);
};

/**
 * While `isOn`, going back waits for `mayLeave()` to resolve to true.
 *
 * iOS can't hold a swipe without bouncing the screen, so a swipe goes through. If the user then
 * has to stay, the screen opens again with `edits` among its params.
 */
export default function useLeaveGuard(isOn, mayLeave, edits) {
  const navigation = useNavigation();
  const { name, params } = useRoute();

  const handleBack = useEffectEvent(async (event) => {
    if (!isOn) return;
    const { action } = event.data;

    const isSwipe = action.type === 'POP';
    if (!isSwipe) event.preventDefault();
    if (await mayLeave()) {
      if (!isSwipe && navigation.isFocused()) navigation.dispatch(action);
    } else if (isSwipe) {
      navigation.navigate(name, { ...params, edits });
    }
  });

  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        whenGoingBack((event) => handleBack(event)),
      ),
    [navigation],
  );
}
