import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange` with 'active', 'inactive' or 'background'. */
export default function useAppState(onChange) {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}

export function useIsAppActive() {
  const [isActive, setIsActive] = useState(true);
  useAppState((state) => setIsActive(state === 'active'));
  return isActive;
}
