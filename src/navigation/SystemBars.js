import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { toneOfStep } from '../data/steps';
import useDraft from '../stores/draft';

/** The status bar and Android's three buttons, in a colour that shows against the screen. */
export default function SystemBars() {
  const style = useDraft((draft) => toneOfStep(draft?.step).statusBar);
  return (
    <>
      <StatusBar style={style} />
      {/* Its types say that this is the bar's colour. Its native code takes it as the buttons'. */}
      <NavigationBar style={style} />
    </>
  );
}
