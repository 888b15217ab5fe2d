import { StatusBar } from 'expo-status-bar';

import { toneOfStep } from '../data/steps';
import useDraft from '../stores/draft';

export default function StepStatusBar() {
  const style = useDraft((draft) => toneOfStep(draft?.step).statusBar);
  return <StatusBar style={style} />;
}
