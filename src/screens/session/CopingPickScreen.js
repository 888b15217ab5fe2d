import CopingChoices from './components/CopingChoices';
import StepScreen from './components/StepScreen';
import OnceLoaded from '../../components/layout/OnceLoaded';
import Prompt from '../../components/layout/Prompt';
import ScrollBody from '../../components/layout/ScrollBody';
import StorageBanner from '../../components/StorageBanner';
import Button from '../../components/ui/Button';
import { ROUTES } from '../../data/routes';
import { STEP } from '../../data/steps';
import useGoTo from '../../hooks/useGoTo';
import useTask from '../../hooks/useTask';

export default function CopingPickScreen() {
  const goTo = useGoTo();
  const { run, error } = useTask();

  const footer = (
    <Button
      testID="manage"
      kind="second"
      label="Edit copings"
      onPress={() => goTo(ROUTES.MANAGER)}
    />
  );

  return (
    <StepScreen step={STEP.COPING} error={error} footer={footer}>
      <ScrollBody>
        <Prompt title="What will you try?" line="One small thing is enough." />
        <StorageBanner />
        <OnceLoaded>
          <CopingChoices run={run} />
        </OnceLoaded>
      </ScrollBody>
    </StepScreen>
  );
}
