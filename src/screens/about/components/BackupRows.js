import Banner from '../../../components/ui/Banner';
import Busy from '../../../components/ui/Busy';
import IconDisc from '../../../components/ui/IconDisc';
import Row from '../../../components/ui/Row';
import useSavedData from '../../../hooks/useSavedData';
import { PASTELS } from '../../../theme/colors';
import useBackup from '../useBackup';

export default function BackupRows() {
  const { busyWith, message, handleExport, handleImport, handleExportSetAside } = useBackup();
  const hasSetAside = useSavedData((saved) => saved.hasSetAside);
  const isBusy = Boolean(busyWith);

  return (
    <>
      <Row
        testID="export"
        disc={<IconDisc icon="upload" color={PASTELS.mint} />}
        label="Export"
        detail="Save everything to a backup file"
        disabled={isBusy}
        onPress={handleExport}
      />
      <Row
        testID="import"
        disc={<IconDisc icon="download" color={PASTELS.sky} />}
        label="Import"
        detail="Restore from a backup file"
        disabled={isBusy}
        onPress={handleImport}
      />
      {isBusy && <Busy label={busyWith} />}
      <Banner {...message} />
      {hasSetAside && (
        <Row
          testID="export-set-aside"
          disc={<IconDisc icon="archive" color={PASTELS.apricot} />}
          label="Export damaged data"
          detail="The text that couldn't be read, as it was found"
          disabled={isBusy}
          onPress={handleExportSetAside}
        />
      )}
    </>
  );
}
