import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** A count that rises on each return to this screen. Not for one that a swipe can reveal. */
export default function useVisit() {
  const navigation = useNavigation();
  const [visit, setVisit] = useState(0);

  useEffect(() => {
    // A screen can be mounted under another, and then its first showing is a return too.
    let hasLeft = !navigation.isFocused();
    const stops = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && setVisit((count) => count + 1)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return visit;
}
