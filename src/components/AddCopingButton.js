import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../data/routes';
import Button from './ui/Button';

export default function AddCopingButton() {
  const navigation = useNavigation();
  return (
    <Button
      testID="add"
      icon="plus"
      label="Add a coping"
      onPress={() => navigation.navigate(ROUTES.COPING_FORM, {})}
    />
  );
}
