import { memo } from 'react';

import Comfort from './Comfort';
import Relief from './Relief';
import ShrinkingBlob from './ShrinkingBlob';
import Totals from './Totals';
import usePhrase from '../../../../hooks/usePhrase';
import useScreenFit from '../../../../hooks/useScreenFit';
import { reliefOf } from '../../../../rules/records';
import { supportText } from '../../../../rules/session/wording';
import BlobStage from '../BlobStage';
import Stars from '../Stars';

/** How the session went: Pofu, then the words and numbers in the order that suits the ending. */
function Outcome({ session }) {
  const hasRelief = reliefOf(session) > 0;
  const phrase = usePhrase(hasRelief ? 'praise' : 'noRelief', { session });
  const support = supportText(session);
  const isGlad = hasRelief && !support;
  const { isCramped } = useScreenFit();

  return (
    <>
      <BlobStage largest={240} smallest={isCramped ? 60 : 110} scale={0.9}>
        {(size) => (
          <>
            <Stars />
            <ShrinkingBlob session={session} size={size} />
          </>
        )}
      </BlobStage>
      {isGlad ? (
        <Relief session={session} phrase={phrase} />
      ) : (
        <Comfort session={session} phrase={phrase} support={support} />
      )}
      <Totals />
    </>
  );
}

// Typing a note renders the screen around it.
export default memo(Outcome);
