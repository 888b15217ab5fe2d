import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import useDraft, { currentDraft } from '../../stores/draft';
import { glide } from '../../theme/motion';

/** A shared value that glides after a number taken from the draft, with no render on the way. */
export default function useDraftMotion(select, durationMs) {
  const value = useSharedValue(select(currentDraft()));

  useEffect(
    () =>
      useDraft.subscribe((draft, previous) => {
        if (!draft || !previous || select(draft) === select(previous)) return;
        value.set(glide(select(draft), durationMs));
      }),
    [value, select, durationMs],
  );

  return value;
}
