import { ROUTES } from '../data/routes';
import useGoTo from '../hooks/useGoTo';
import Button from './ui/Button';

export default function AddCopingButton({ kind }) {
  const goTo = useGoTo();
  return (
    <Button
      testID="add"
      kind={kind}
      icon="plus"
      label="Add a coping"
      onPress={() => goTo(ROUTES.COPING_FORM, {})}
    />
  );
}
