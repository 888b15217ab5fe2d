import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Leaves this screen, and no other: a second or late call finds it gone and does nothing. */
export default function useGoBack() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
