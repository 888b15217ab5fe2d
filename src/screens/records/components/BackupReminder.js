import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/ui/AppText';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import useExport from '../../../hooks/useExport';
import useOutcome from '../../../hooks/useOutcome';
import useSavedData from '../../../hooks/useSavedData';
import useScreenFit from '../../../hooks/useScreenFit';
import { exportBackup } from '../../../stores/backups';

const RECORDS_WORTH_KEEPING = 30;

/** Says that phone backups leave the records out, once there are enough to miss. */
export default function BackupReminder() {
  const isDue = useSavedData((saved) => saved.sessions.length >= RECORDS_WORTH_KEEPING);
  return isDue ? <Reminder /> : null;
}

function Reminder() {
  const { isLargeText } = useScreenFit();
  const [outcome, setOutcome] = useOutcome();
  const { runExport, isExporting } = useExport(setOutcome);

  return (
    <View testID="backup-reminder">
      <View style={isLargeText ? styles.stacked : styles.line}>
        <AppText variant="small" shade="muted" style={!isLargeText && styles.words}>
          These records aren&apos;t in your phone&apos;s backup.
        </AppText>
        <Button
          testID="backup-export"
          kind="quiet"
          icon="upload"
          label="Export"
          disabled={isExporting}
          onPress={() => runExport(exportBackup)}
        />
      </View>
      <Banner {...outcome} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  stacked: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
