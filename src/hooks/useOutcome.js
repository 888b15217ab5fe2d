import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * State for the props of a Banner about the last import or export. It is cleared on leaving the
 * screen, since elsewhere what it says could stop being true.
 */
export default function useOutcome() {
  const navigation = useNavigation();
  const [outcome, setOutcome] = useState(null);
  useEffect(() => navigation.addListener('blur', () => setOutcome(null)), [navigation]);
  return [outcome, setOutcome];
}
