import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { MEDICAL_NOTICE } from '../data/messages';
import useSavedData from '../hooks/useSavedData';
import { sweepCachedFiles } from '../stores/backups';
import { ask, dropDialogs } from '../stores/dialogs';
import { watchReduceMotion } from '../stores/reduceMotion';
import { dismissMedicalNotice, needsOpening, openSavedData } from '../stores/savedData';
import { FONT } from '../theme/type';

const NOTICE = {
  title: 'Before you start',
  message: MEDICAL_NOTICE,
  choices: [{ id: 'confirm', label: 'Got it', kind: 'main' }],
};

/** Starts the app, and says when its first screen can show. */
export default function useLaunch() {
  const [hasFonts, fontError] = useFonts({
    [FONT.regular]: Nunito_600SemiBold,
    [FONT.bold]: Nunito_800ExtraBold,
  });
  const isReady = hasFonts || Boolean(fontError);
  const isMedicalNoticeDue = useSavedData((saved) => saved.isMedicalNoticeDue);

  useEffect(watchReduceMotion, []);
  // Questions belong to the screens that asked them.
  useEffect(() => dropDialogs, []);

  // The history is read behind the first screen, so its length never delays that screen.
  useEffect(() => {
    if (!isReady) return;
    hideSplash();
    if (needsOpening()) openSavedData().then(sweepCachedFiles);
  }, [isReady]);

  useEffect(() => {
    if (isMedicalNoticeDue) ask(NOTICE).then(dismissMedicalNotice);
  }, [isMedicalNoticeDue]);

  return isReady;
}
