import { useEffect, useState } from 'react';

import BurstScene from './BurstScene';
import { VENTING } from '../../../../data/venting';
import { hasJustPeaked } from '../../../../rules/session/draft';
import useDraft from '../../../../stores/draft';

/** The big moment at 100, behind all else on the screen. It is mounted only while it plays. */
export default function Burst({ emotion: { id, color } }) {
  const venting = VENTING[id];
  // The count of taps when it began, so that each burst is a new one.
  const [playing, setPlaying] = useState(null);

  useEffect(
    () =>
      useDraft.subscribe(
        (draft, previous) => hasJustPeaked(draft, previous) && setPlaying(draft.tapCount),
      ),
    [],
  );

  useEffect(() => {
    if (playing === null) return undefined;
    const timer = setTimeout(() => setPlaying(null), venting.burstMs);
    return () => clearTimeout(timer);
  }, [playing, venting]);

  return playing !== null && <BurstScene key={playing} color={color} venting={venting} />;
}
