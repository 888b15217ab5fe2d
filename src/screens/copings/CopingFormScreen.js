import { useEffect, useRef, useState } from 'react';

import CopingFields from './components/CopingFields';
import CopingRemoval from './components/CopingRemoval';
import CopingsTopBar from './components/CopingsTopBar';
import Screen from '../../components/layout/Screen';
import ScrollBody from '../../components/layout/ScrollBody';
import Button from '../../components/ui/Button';
import { GUIDE_BY_ID } from '../../data/guides';
import useGoBack from '../../hooks/useGoBack';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useTask from '../../hooks/useTask';
import { nameProblem } from '../../rules/copings/names';
import { newId } from '../../services/ids';
import { confirmLoss } from '../../stores/dialogs';
import { currentDraft } from '../../stores/draft';
import { archiveCoping, deleteCoping, saveCoping } from '../../stores/savedCopings';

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
  const { run, error } = useTask();
  const nameError = isChecked && nameProblem(fields, []);
  const isEdited = ['name', 'icon', 'guideType'].some((key) => fields[key] !== initial[key]);

  useLeaveGuard(isEdited && !isDone, () => confirmLoss(DISCARD), fields);
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone, goBack]);

  const finishWith = async (task) => (await run(task)) && setIsDone(true);

  function saveThen(afterwards) {
    setIsChecked(true);
    if (nameProblem(fields, [])) body.current.scrollTo({ y: 0 });
    else finishWith(() => saveCoping(fields).then(afterwards));
  }

  const footer = <Button testID="save" label="Save" onPress={() => saveThen()} />;

  return (
    <Screen testID="screen-form" error={error} footer={footer}>
      <CopingsTopBar title={coping ? 'Edit coping' : 'New coping'} />
      <ScrollBody ref={body}>
        <CopingFields fields={fields} nameError={nameError} onChange={setFields} />
        {coping && (
          <CopingRemoval
            coping={coping}
            onArchive={() => saveThen(() => archiveCoping(coping.id))}
            onDelete={() => finishWith(() => deleteCoping(coping.id, currentDraft()))}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
