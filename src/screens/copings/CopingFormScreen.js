import { useEffect, useRef, useState } from 'react';

import CopingFields from './components/CopingFields';
import CopingRemoval from './components/CopingRemoval';
import CopingsTopBar from './components/CopingsTopBar';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Button from '../../components/ui/Button';
import { GUIDE_BY_ID } from '../../data/guides';
import { MAX_NAME_LENGTH } from '../../data/limits';
import useCopingTask from '../../hooks/useCopingTask';
import useGoBack from '../../hooks/useGoBack';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useSavedData from '../../hooks/useSavedData';
import { nameProblem, namesakeOf } from '../../rules/copings/names';
import { COPING, fieldsOf } from '../../rules/schema';
import { lengthProblem } from '../../rules/text';
import { newId } from '../../services/ids';
import { confirmLoss } from '../../stores/dialogs';
import { restoreCoping, saveCoping } from '../../stores/savedCopings';

const DISCARD = {
  title: 'Leave without saving?',
  message: 'Your changes to this coping will be lost.',
  confirm: 'Leave',
  cancel: 'Keep editing',
};

const blankCoping = () => ({
  id: newId(),
  name: '',
  icon: GUIDE_BY_ID.generic.icon,
  guideType: 'generic',
  followsGuide: true,
});

/** Edits the coping in the route's params, or adds one if there is none. */
export default function CopingFormScreen({ route }) {
  const { coping, edits } = route.params;
  const [initial] = useState(() => coping ?? blankCoping());
  const [fields, setFields] = useState(edits ?? initial);
  const [isDone, setIsDone] = useState(false);
  const [isChecked, setIsChecked] = useState(false);
  const body = useRef(null);
  const goBack = useGoBack();
  const { run, error } = useCopingTask();
  const copings = useSavedData((saved) => saved.copings);
  const problem = nameProblem(fields, copings);
  // A name that is too long says so at once. The other faults may pass as the typing goes on.
  const nameError = isChecked ? problem : lengthProblem(fields.name, MAX_NAME_LENGTH);
  const namesake = isChecked && problem && !coping && namesakeOf(fields, copings);
  const isEdited = fieldsOf(COPING).some((key) => fields[key] !== initial[key]);

  useLeaveGuard(isEdited && !isDone, () => confirmLoss(DISCARD), fields);
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone, goBack]);

  const finishWith = async (task) => (await run(task)) && setIsDone(true);

  function handleSave() {
    setIsChecked(true);
    if (problem) body.current.scrollTo({ y: 0 });
    else finishWith(() => saveCoping(fields));
  }

  const footer = <Button testID="save" label="Save" onPress={handleSave} />;

  return (
    <Screen testID="screen-form" error={error} footer={footer}>
      <CopingsTopBar title={coping ? 'Edit coping' : 'New coping'} />
      <ScrollBody ref={body}>
        <CopingFields fields={fields} nameError={nameError} onChange={setFields}>
          {namesake?.archived && (
            <Button
              testID="restore"
              kind="second"
              icon="rotate-ccw"
              label="Restore it"
              onPress={() => finishWith(() => restoreCoping(namesake.id))}
            />
          )}
        </CopingFields>
        {coping && <CopingRemoval coping={coping} isEdited={isEdited} finishWith={finishWith} />}
      </ScrollBody>
    </Screen>
  );
}
