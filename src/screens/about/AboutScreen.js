import Constants from 'expo-constants';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import IconDisc from '../../components/IconDisc';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StorageNotice from '../../components/StorageNotice';
import TabTitle from '../../components/TabTitle';
import { MEDICAL_NOTICE } from '../../data/messages';
import { ROUTES } from '../../data/routes';
import { PASTELS } from '../../theme/colors';
import BackupRows from './components/BackupRows';

export default function AboutScreen({ navigation }) {
  return (
    <Screen testID="screen-about">
      <ScrollBody>
        <TabTitle title="About" />
        <StorageNotice />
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
          onPress={() => navigation.navigate(ROUTES.MANAGER)}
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
