import Button from '../../components/Button';
import OnceLoaded from '../../components/OnceLoaded';
import Prompt from '../../components/Prompt';
import ScrollBody from '../../components/ScrollBody';
import StorageNotice from '../../components/StorageNotice';
import { ROUTES } from '../../data/routes';
import useTask from '../../hooks/useTask';
import CopingChoices from './components/CopingChoices';
import StepScreen from './components/StepScreen';

export default function CopingPickScreen({ navigation }) {
  const { run, error } = useTask();

  const footer = (
    <Button
      testID="manage"
      kind="second"
      label="Edit copings"
      onPress={() => navigation.navigate(ROUTES.MANAGER)}
    />
  );

  return (
    <StepScreen step="coping" error={error} footer={footer}>
      <ScrollBody>
        <Prompt title="What will you try?" line="One small thing is enough." />
        <StorageNotice />
        <OnceLoaded>
          <CopingChoices run={run} />
        </OnceLoaded>
      </ScrollBody>
    </StepScreen>
  );
}
