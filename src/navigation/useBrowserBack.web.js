import { useEffect } from 'react';

import useDialogs, { backOutOfDialog } from '../stores/dialogs';

const entryDepth = () => window.history.state?.depth ?? 0;

/** How often Back can be pressed before it would leave the app. */
function appDepth(navigation) {
  const { index = 0, routes = [] } = navigation.getRootState() ?? {};
  const { waiting, busyWith } = useDialogs.getState();
  return index + (routes[0]?.state?.index ? 1 : 0) + waiting.length + (busyWith ? 1 : 0);
}

/**
 * Makes the browser's Back the same action as Android's. The page keeps at least one history entry
 * for each step back that the app has. Spare ones are skipped on the way out.
 */
export default function useBrowserBack(navigation) {
  useEffect(() => {
    let depth = entryDepth();

    function addEntries() {
      while (depth < appDepth(navigation)) window.history.pushState({ depth: (depth += 1) }, '');
    }

    function handleMove() {
      const isBack = entryDepth() < depth;
      depth = entryDepth();
      if (!isBack) return;

      if (!backOutOfDialog()) {
        if (navigation.canGoBack()) navigation.goBack();
        else window.history.go(-depth - 1);
      }
      addEntries();
    }

    window.addEventListener('popstate', handleMove);
    const stops = [navigation.addListener('state', addEntries), useDialogs.subscribe(addEntries)];
    return () => {
      window.removeEventListener('popstate', handleMove);
      stops.forEach((stop) => stop());
    };
  }, [navigation]);
}
