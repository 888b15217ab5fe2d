import { StyleSheet, View } from 'react-native';

import AddCopingButton from '../../../../components/AddCopingButton';
import Button from '../../../../components/ui/Button';
import { ROUTES } from '../../../../data/routes';
import useGoTo from '../../../../hooks/useGoTo';
import { SPACE } from '../../../../theme/measures';

/** The quiet way to the manager and, for a list that is still empty, straight to its form. */
export default function ListButtons({ canAdd }) {
  const goTo = useGoTo();

  return (
    <View style={styles.row}>
      {canAdd && <AddCopingButton kind="quiet" />}
      <Button
        testID="manage"
        kind="quiet"
        label="Edit copings"
        onPress={() => goTo(ROUTES.MANAGER)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACE.xs },
});
