import { useEffect } from 'react';

import { MEDICAL_NOTICE } from '../data/messages';
import useSavedData from '../hooks/useSavedData';
import { wasPickerLost } from '../services/folders';
import { sweepCachedFiles } from '../stores/backups';
import { keepDerived } from '../stores/derived';
import { ask, dropDialogs } from '../stores/dialogs';
import { watchReduceMotion } from '../stores/reduceMotion';
import { dismissMedicalNotice, needsOpening, openSavedData } from '../stores/savedData';

const WELCOME = 'Pofu is a blob to tap in a bad moment. Everything stays on this phone.';

const MEDICAL_QUESTION = {
  title: 'Before you start',
  message: `${WELCOME}\n${MEDICAL_NOTICE}`,
  isLow: true,
  choices: [{ id: 'confirm', label: 'Got it', kind: 'main' }],
};

const NOT_EXPORTED = {
  title: "Your file wasn't saved",
  message: 'Android restarted the app while you were choosing a folder. Please export again.',
  choices: [{ id: 'confirm', label: 'OK', kind: 'main' }],
};

/** The history is read behind the first screen, so its length never delays that screen. */
export default function useLaunch() {
  const isMedicalNoticeDue = useSavedData((saved) => saved.isMedicalNoticeDue);

  useEffect(watchReduceMotion, []);
  useEffect(keepDerived, []);

  useEffect(() => {
    if (needsOpening()) openSavedData().then(sweepCachedFiles);
    wasPickerLost().then((isLost) => isLost && ask(NOT_EXPORTED));
    // Questions go with the screens that asked them.
    return dropDialogs;
  }, []);

  useEffect(() => {
    if (isMedicalNoticeDue) ask(MEDICAL_QUESTION).then(dismissMedicalNotice);
  }, [isMedicalNoticeDue]);
}
