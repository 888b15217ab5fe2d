import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * While `isOn`, going back waits for `mayLeave()` to resolve to true. The app's own resets, which
 * follow the draft, pass.
 *
 * iOS can't hold a swipe without bouncing the screen, so a swipe goes through. If the user then
 * has to stay, the screen opens again with `edits` among its params.
 */
export default function useLeaveGuard(isOn, mayLeave, edits) {
  const navigation = useNavigation();
  const { name, params } = useRoute();

  const handleRemove = useEffectEvent(async (event) => {
    const { action } = event.data;
    if (!isOn || action.type === 'RESET') return;

    const isSwipe = action.type === 'POP';
    if (!isSwipe) event.preventDefault();
    if (await mayLeave()) {
      if (!isSwipe && navigation.isFocused()) navigation.dispatch(action);
    } else if (isSwipe) {
      navigation.navigate(name, { ...params, edits });
    }
  });

  useEffect(
    () => navigation.addListener('beforeRemove', (event) => handleRemove(event)),
    [navigation],
  );
}
