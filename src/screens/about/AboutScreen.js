import Constants from 'expo-constants';

import BackupRows from './components/BackupRows';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import TabTitle from '../../components/layout/TabTitle';
import StorageBanner from '../../components/StorageBanner';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import Heading from '../../components/ui/Heading';
import IconDisc from '../../components/ui/IconDisc';
import Row from '../../components/ui/Row';
import { MEDICAL_NOTICE } from '../../data/messages';
import { ROUTES } from '../../data/routes';
import useGoTo from '../../hooks/useGoTo';
import { PASTELS } from '../../theme/colors';

export default function AboutScreen() {
  const goTo = useGoTo();
  return (
    <Screen testID="screen-about">
      <ScrollBody>
        <TabTitle title="About" />
        <StorageBanner />
        <AppText variant="small" shade="muted">
          Your data stays on this device, so Export is the way to keep your records or move them to
          a new phone.
        </AppText>
        <BackupRows />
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
      </ScrollBody>
    </Screen>
  );
}
