import { useEffect, useState } from 'react';

import MessageScreen from '../components/layout/MessageScreen';

// After a reload, the page before it may hold the lock for a moment longer.
const PATIENCE_MS = 400;

// Two tabs would overwrite each other's records. The lock is held until this page closes.
const lockHeld = new Promise((resolve) => {
  navigator.locks.request('coping-skills', () => new Promise(() => resolve()));
});

/** Shows its children once no other tab has the app open. */
export default function OnlyInstance({ children }) {
  const [hasLock, setHasLock] = useState(false);
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), PATIENCE_MS);
    lockHeld.then(() => {
      clearTimeout(timer);
      setHasLock(true);
    });
    return () => clearTimeout(timer);
  }, []);

  if (hasLock) return children;
  return (
    hasWaited && (
      <MessageScreen
        testID="screen-elsewhere"
        title="Coping Skills is open elsewhere"
        line="Use the other tab, or close it and the app will start here."
      />
    )
  );
}
