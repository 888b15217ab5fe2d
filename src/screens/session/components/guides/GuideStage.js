import AppText from '../../../../components/ui/AppText';
import { LIVE_TEXT } from '../../../../services/accessibility';
import BlobStage from '../BlobStage';

// The stage is this many blobs across, which leaves room for what moves around the blob.
export const STAGE_SCALE = 1.7;

/** A guide's animation over its cue. `children` is called with the blob's size. */
export default function GuideStage({ cue, children }) {
  return (
    <>
      <BlobStage largest={190} scale={STAGE_SCALE}>
        {children}
      </BlobStage>
      <AppText testID="cue" {...LIVE_TEXT} variant="heading" centered>
        {cue}
      </AppText>
    </>
  );
}
