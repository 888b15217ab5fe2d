import { NavigationBar } from 'expo-navigation-bar';

import { toneOfStep } from '../data/steps';
import useDraft from '../stores/draft';

/** Android's three buttons, in a colour that shows against the screen. */
export default function AndroidButtons() {
  // Its types say that this is the bar's colour. Its native code takes it as the buttons'.
  return <NavigationBar style={useDraft((draft) => toneOfStep(draft?.step).statusBar)} />;
}
