import { useState } from 'react';

import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TopBar from '../../components/layout/TopBar';
import AppText from '../../components/ui/AppText';
import Busy from '../../components/ui/Busy';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
import useGoBack from '../../hooks/useGoBack';
import useSavedData from '../../hooks/useSavedData';
import useTask from '../../hooks/useTask';
import { countOf } from '../../rules/wording';
import { deleteAllData } from '../../stores/backups';
import { confirmLoss } from '../../stores/dialogs';

const LAST_CHECK = {
  title: 'Really delete everything?',
  message: "This is the last step. It can't be undone.",
  confirm: 'Delete everything',
  cancel: 'Keep my data',
};

function lossesOf({ sessions, copings, problem, hasSetAside }) {
  const known = [
    `${countOf(sessions.length, 'record')}, with tags and notes`,
    countOf(copings.length, 'coping'),
  ];
  return [
    ...(problem === 'unreadable'
      ? ["All your records and copings, which can't be read right now"]
      : known),
    'All your stats and streaks',
    ...(hasSetAside ? ['The damaged data that was set aside'] : []),
  ];
}

export default function WipeScreen() {
  const losses = lossesOf(useSavedData((saved) => saved));
  const goBack = useGoBack();
  const { run, error } = useTask();
  const [stage, setStage] = useState('listing');

  async function handleContinue() {
    setStage('asking');
    if (await confirmLoss(LAST_CHECK)) {
      setStage('deleting');
      const isDone = await run(deleteAllData, "Couldn't delete everything, try again");
      if (isDone) goBack();
    }
    setStage('listing');
  }

  const footer = (
    <>
      {stage === 'deleting' && <Busy label="Deleting…" />}
      {stage === 'listing' && (
        <>
          <Button testID="confirm" kind="danger" label="Continue" onPress={handleContinue} />
          <Button testID="cancel" label="Keep my data" onPress={goBack} />
        </>
      )}
    </>
  );

  return (
    <Screen testID="screen-wipe" error={error} footer={footer}>
      <TopBar title="Delete all data" />
      <ScrollBody>
        <OnceLoaded>
          <Card>
            <Heading level={2}>You will lose</Heading>
            {losses.map((loss) => (
              <AppText key={loss}>• {loss}</AppText>
            ))}
          </Card>
        </OnceLoaded>
        <AppText shade="muted" centered>
          The app keeps no other copy. To keep one, first use Export on the About tab.
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
