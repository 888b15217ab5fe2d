import { useState } from 'react';

import OnceLoaded from '../../components/layout/OnceLoaded';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TopBar from '../../components/layout/TopBar';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
import useExport from '../../hooks/useExport';
import useGoBack from '../../hooks/useGoBack';
import useSavedData from '../../hooks/useSavedData';
import { countOf } from '../../rules/wording';
import { deleteAllData, exportBackup } from '../../stores/backups';
import { confirmLoss, useIsCovered, whileBusy } from '../../stores/dialogs';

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
  const [failure, setFailure] = useState(null);
  const { runExport, isExporting } = useExport(setFailure);
  const isCovered = useIsCovered();

  async function handleContinue() {
    setFailure(null);
    if (!(await confirmLoss(LAST_CHECK))) return;
    await whileBusy('Deleting…', deleteAllData).then(goBack, () =>
      setFailure({ title: "Couldn't delete everything, try again" }),
    );
  }

  // Behind the last question, these two would read as a second pair of answers.
  const footer = !isCovered && (
    <>
      <Button
        testID="confirm"
        kind="danger"
        label="Continue"
        disabled={isExporting}
        onPress={handleContinue}
      />
      <Button testID="cancel" label="Keep my data" onPress={goBack} />
    </>
  );

  return (
    <Screen testID="screen-wipe" error={failure} footer={footer}>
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
          The app keeps no other copy. To keep one, export it first.
        </AppText>
        <Button
          testID="export-first"
          kind="second"
          icon="upload"
          label={isExporting ? 'Exporting…' : 'Export a backup'}
          disabled={isExporting}
          onPress={() => runExport(exportBackup)}
        />
      </ScrollBody>
    </Screen>
  );
}
