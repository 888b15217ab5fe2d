import Constants from 'expo-constants';

import importBackup from './importBackup';
import OutcomeBody from '../../components/layout/OutcomeBody';
import Screen from '../../components/layout/Screen';
import TabTitle from '../../components/layout/TabTitle';
import StorageBanner from '../../components/StorageBanner';
import AppText from '../../components/ui/AppText';
import Busy from '../../components/ui/Busy';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
import IconDisc from '../../components/ui/IconDisc';
import Row from '../../components/ui/Row';
import { MEDICAL_NOTICE } from '../../data/messages';
import { ROUTES } from '../../data/routes';
import useExport from '../../hooks/useExport';
import useGoTo from '../../hooks/useGoTo';
import useOutcome from '../../hooks/useOutcome';
import useSavedData from '../../hooks/useSavedData';
import { exportBackup, exportSetAside } from '../../stores/backups';
import { PASTELS } from '../../theme/colors';

export default function AboutScreen({ navigation }) {
  const goTo = useGoTo();
  const [outcome, setOutcome] = useOutcome();
  const { runExport, isExporting } = useExport(setOutcome);
  const hasSetAside = useSavedData((saved) => saved.hasSetAside);

  async function handleImport() {
    setOutcome(null);
    setOutcome(await importBackup(navigation.isFocused));
  }

  return (
    <Screen testID="screen-about">
      <OutcomeBody title={<TabTitle title="About" />} outcome={outcome}>
        <StorageBanner isOnAbout />
        <AppText variant="small" shade="muted">
          Your data stays on this device, so Export is the way to keep your records or move them to
          a new phone.
        </AppText>
        <Row
          testID="export"
          disc={<IconDisc icon="upload" color={PASTELS.mint} />}
          label="Export"
          detail="Save everything to a backup file"
          disabled={isExporting}
          onPress={() => runExport(exportBackup)}
        />
        <Row
          testID="import"
          disc={<IconDisc icon="download" color={PASTELS.sky} />}
          label="Import"
          detail="Restore from a backup file"
          disabled={isExporting}
          onPress={handleImport}
        />
        {hasSetAside && (
          <Row
            testID="export-set-aside"
            disc={<IconDisc icon="archive" color={PASTELS.apricot} />}
            label="Export damaged data"
            detail="The text that couldn't be read"
            disabled={isExporting}
            onPress={() => runExport(exportSetAside)}
          />
        )}
        {isExporting && <Busy label="Exporting…" />}
        <Row
          testID="edit-copings"
          disc={<IconDisc icon="heart" color={PASTELS.coral} />}
          label="Your copings"
          detail="Add, rename, reorder or archive"
          onPress={() => goTo(ROUTES.MANAGER)}
        />
        <Card>
          <Heading level={2}>Not medical care</Heading>
          <AppText variant="small">{MEDICAL_NOTICE}</AppText>
        </Card>
        <AppText variant="small" shade="muted" centered>
          Coping Skills, version {Constants.expoConfig.version}
        </AppText>
      </OutcomeBody>
    </Screen>
  );
}
