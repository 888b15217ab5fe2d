import { StyleSheet, View } from 'react-native';

import CopingDisc from '../../../components/CopingDisc';
import Heading from '../../../components/ui/Heading';
import RoundButton from '../../../components/ui/RoundButton';
import Row from '../../../components/ui/Row';
import { ROUTES } from '../../../data/routes';
import useGoTo from '../../../hooks/useGoTo';
import useScreenFit from '../../../hooks/useScreenFit';
import { shownName } from '../../../rules/copings/names';
import { moveCoping, restoreCoping } from '../../../stores/savedCopings';
import { SPACE } from '../../../theme/measures';

/** A row of the manager. `isFirst` and `isLast` are within its part, active or archived. */
export default function ManagedCoping({ coping, isFirst, isLast, run }) {
  const goTo = useGoTo();
  const { isNarrow } = useScreenFit();
  const { id, archived } = coping;
  const name = shownName(coping);

  return (
    <>
      {archived && isFirst && (
        <Heading level={2} style={styles.heading}>
          Archived
        </Heading>
      )}
      <View style={styles.line}>
        <Row
          aria-label={`Edit ${name}`}
          disc={!isNarrow && <CopingDisc coping={coping} size={40} />}
          label={name}
          isBare
          style={styles.row}
          onPress={() => goTo(ROUTES.COPING_FORM, { coping })}
        />
        {archived ? (
          <RoundButton
            icon="rotate-ccw"
            label={`Restore ${name}`}
            onPress={() => run(() => restoreCoping(id))}
          />
        ) : (
          <>
            <RoundButton
              icon="chevron-up"
              label={`Move ${name} up`}
              disabled={isFirst}
              onPress={() => run(() => moveCoping(id, -1))}
            />
            <RoundButton
              icon="chevron-down"
              label={`Move ${name} down`}
              disabled={isLast}
              onPress={() => run(() => moveCoping(id, 1))}
            />
          </>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACE.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginVertical: SPACE.xs },
  row: { flex: 1 },
});
