import { useState } from 'react';
import { StyleSheet } from 'react-native';

import OnceLoaded from '../../components/layout/OnceLoaded';
import OutcomeBody from '../../components/layout/OutcomeBody';
import Screen from '../../components/layout/Screen';
import TopBar from '../../components/layout/TopBar';
import AppText from '../../components/ui/AppText';
import Busy from '../../components/ui/Busy';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
import useExport from '../../hooks/useExport';
import useGoBack from '../../hooks/useGoBack';
import useSavedData from '../../hooks/useSavedData';
import { countOf } from '../../rules/wording';
import { failureOf } from '../../services/failures';
import { deleteAllData, exportBackup, exportSetAside } from '../../stores/backups';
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
    ...(hasSetAside ? ["The damaged data, which a backup doesn't include"] : []),
  ];
}

export default function WipeScreen() {
  const saved = useSavedData((state) => state);
  const goBack = useGoBack();
  const [outcome, setOutcome] = useState(null);
  const { runExport, isExporting } = useExport(setOutcome);
  const isCovered = useIsCovered();

  async function handleContinue() {
    setOutcome(null);
    if (!(await confirmLoss(LAST_CHECK))) return;
    await whileBusy('Deleting…', deleteAllData).then(goBack, (error) =>
      setOutcome(failureOf(error, "Couldn't delete everything, try again")),
    );
  }

  // Behind the last question, this page's two buttons would read as a second pair of answers.
  const footer = !isCovered && <Button testID="cancel" label="Keep my data" onPress={goBack} />;

  return (
    <Screen testID="screen-wipe" footer={footer}>
      <TopBar title="Delete all data" />
      <OutcomeBody outcome={outcome}>
        <OnceLoaded>
          <Card>
            <Heading level={2}>You will lose</Heading>
            {lossesOf(saved).map((loss) => (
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
          label="Export a backup"
          disabled={isExporting}
          onPress={() => runExport(exportBackup)}
        />
        {saved.hasSetAside && (
          <Button
            testID="export-set-aside"
            kind="second"
            icon="archive"
            label="Export damaged data"
            disabled={isExporting}
            onPress={() => runExport(exportSetAside)}
          />
        )}
        {isExporting && <Busy label="Exporting…" />}
        {!isCovered && (
          <Button
            testID="confirm"
            kind="danger"
            label="Continue"
            disabled={isExporting}
            onPress={handleContinue}
            style={styles.last}
          />
        )}
      </OutcomeBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It scrolls with the page, so that it can't be reached before the offers to export.
  last: { marginTop: 'auto' },
});
