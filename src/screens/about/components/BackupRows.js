import Busy from '../../../components/Busy';
import IconDisc from '../../../components/IconDisc';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import useBackup from '../../../hooks/useBackup';
import useLibrary from '../../../hooks/useLibrary';
import { PASTELS } from '../../../theme/colors';

export default function BackupRows() {
  const { busyWith, message, handleExport, handleImport, handleExportSetAside } = useBackup();
  const hasSetAside = useLibrary((library) => library.hasSetAside);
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
      <Notice {...message} />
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
