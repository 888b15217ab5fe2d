import AppText from '../../../../components/ui/AppText';
import { trackRecordText } from '../../../../rules/session/wording';
import StepButton from '../StepButton';

/** The main button of Coping pick and, if its coping has a `rank`, the one figure on the screen. */
export default function StartButton({ main, emotionId }) {
  // The footer stays, and keeps the screen clear of the home bar.
  if (!main) return null;
  const { label, rank, start } = main;

  return (
    <>
      {rank && (
        <AppText testID="track-record" variant="small" shade="muted" centered>
          {trackRecordText(rank, emotionId)}
        </AppText>
      )}
      <StepButton testID="start" label={label} onPress={start} />
    </>
  );
}
