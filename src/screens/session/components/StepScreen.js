import StepDots from './StepDots';
import Prompt from '../../../components/layout/Prompt';
import Screen from '../../../components/layout/Screen';
import ScrollBody from '../../../components/layout/ScrollBody';
import TopBar from '../../../components/layout/TopBar';
import { toneOfStep } from '../../../data/steps';
import useScreenFit from '../../../hooks/useScreenFit';
import { askToQuit } from '../../../stores/sessionFlow';

/**
 * The frame of a session's screen: back, the step dots and ×, and then any `title` and `line` at
 * the head of its body. In a split screen the title takes the place of the dots.
 */
export default function StepScreen({
  step,
  title,
  line,
  backLabel,
  onClose = askToQuit,
  backdrop,
  error,
  footer,
  children,
  ...body
}) {
  const isTitleInBar = useScreenFit().isCramped && Boolean(title);

  return (
    <Screen
      testID={`screen-${step}`}
      tone={toneOfStep(step)}
      backdrop={backdrop}
      error={error}
      footer={footer}
    >
      <TopBar title={title} backLabel={backLabel} onClose={onClose}>
        {isTitleInBar ? null : <StepDots step={step} />}
      </TopBar>
      <ScrollBody {...body}>
        <Prompt title={!isTitleInBar && title} line={line} />
        {children}
      </ScrollBody>
    </Screen>
  );
}
