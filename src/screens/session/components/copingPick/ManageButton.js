import Button from '../../../../components/ui/Button';
import { ROUTES } from '../../../../data/routes';
import useGoTo from '../../../../hooks/useGoTo';

export default function ManageButton(props) {
  const goTo = useGoTo();
  return (
    <Button
      testID="manage"
      kind="quiet"
      label="Edit copings"
      onPress={() => goTo(ROUTES.MANAGER)}
      {...props}
    />
  );
}
