import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isOn`, every way of going back calls `onBack(leave)` instead. The app's own resets, which
 * follow the draft, pass.
 */
export default function useLeaveGuard(isOn, onBack) {
  const navigation = useNavigation();

  usePreventRemove(isOn, ({ data: { action } }) => {
    if (action.type === 'RESET') navigation.dispatch(action);
    else onBack(() => navigation.isFocused() && navigation.dispatch(action));
  });
}
