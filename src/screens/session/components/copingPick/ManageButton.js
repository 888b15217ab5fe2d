import Button from '../../../../components/ui/Button';
import { ROUTES } from '../../../../data/routes';
import useGoTo from '../../../../hooks/useGoTo';

export default function ManageButton({ kind }) {
  const goTo = useGoTo();
  return (
    <Button testID="manage" kind={kind} label="Edit copings" onPress={() => goTo(ROUTES.MANAGER)} />
  );
}
