import { StyleSheet } from 'react-native';

import Blob from '../../../components/blob/Blob';
import Stage from '../../../components/layout/Stage';
import AppText from '../../../components/ui/AppText';
import Squishy from '../../../components/ui/Squishy';
import { FACES } from '../../../data/drawings/faces';
import { TABS } from '../../../data/routes';
import useGoTo from '../../../hooks/useGoTo';
import usePhrase from '../../../hooks/usePhrase';
import useSavedData from '../../../hooks/useSavedData';
import { SPACE } from '../../../theme/measures';

export default function NoRecords() {
  const goTo = useGoTo();
  const phrase = usePhrase('empty');
  // There may be records that could not be read. StorageBanner says so.
  const isUnknown = useSavedData((saved) => saved.problem !== null);
  if (isUnknown) return null;

  return (
    <Stage style={styles.stage}>
      <Squishy aria-label="Start a session" onPress={() => goTo(TABS.POFU)}>
        <Blob size={130} face={FACES.calm} />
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
