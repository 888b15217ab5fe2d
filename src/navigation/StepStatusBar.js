import { StatusBar } from 'expo-status-bar';

import useDraft from '../stores/draft';
import { toneOfStep } from '../theme/colors';

export default function StepStatusBar() {
  const style = useDraft((draft) => toneOfStep(draft?.step).statusBar);
  return <StatusBar style={style} />;
}
