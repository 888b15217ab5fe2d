import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Blob from '../../../components/Blob';
import Squishy from '../../../components/Squishy';
import Stage from '../../../components/Stage';
import { TABS } from '../../../data/routes';
import useLibrary from '../../../hooks/useLibrary';
import usePhrase from '../../../hooks/usePhrase';
import { SPACE } from '../../../theme/measures';

export default function NoRecords() {
  const navigation = useNavigation();
  const phrase = usePhrase('empty');
  // There may be records that could not be read. StorageNotice says so.
  const isUnknown = useLibrary((library) => library.problem === 'unreadable');
  if (isUnknown) return null;

  return (
    <Stage style={styles.stage}>
      <Squishy aria-label="Start a session" onPress={() => navigation.navigate(TABS.POFU)}>
        <Blob size={130} face="calm" />
      </Squishy>
      <AppText variant="heading" centered>
        No records yet — tap the blob whenever you need it.
      </AppText>
      <AppText shade="muted" centered>
        {phrase}
      </AppText>
    </Stage>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACE.md },
});
