import { useNavigation } from '@react-navigation/native';

/**
 * Opens another screen, but only from the one in front. A screen can still be pressed while the
 * next slides in, and that press would change the new screen's params under it.
 */
export default function useGoTo() {
  const navigation = useNavigation();
  return (name, params) => navigation.isFocused() && navigation.navigate(name, params);
}
