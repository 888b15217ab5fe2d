import { Platform } from 'react-native';

import { MAX_LEVEL } from '../../../../data/limits';
import { roleProps } from '../../../../services/accessibility';

const LABEL = 'How strong it is now';
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = {
  increment: 5,
  decrement: -5,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: MAX_LEVEL,
  Home: -MAX_LEVEL,
};
const HIDDEN = { 'aria-hidden': true, accessibilityRole: 'none' };

/** The props that let a screen reader, a switch or a keyboard move the `slider` in its `frame`. */
export default function sliderAccess({ before, after }, slideTo) {
  // Android gives keys only to its own control, which takes them and a screen reader's moves itself.
  if (Platform.OS === 'android') return { frame: {}, slider: { accessibilityLabel: LABEL } };

  function handleStep(name, event) {
    if (!STEPS[name]) return;
    event?.preventDefault();
    slideTo(after + STEPS[name]);
  }

  // The library's slider tells a browser no value and takes no keys, so the frame does both.
  const frame = {
    accessible: true,
    ...roleProps('slider'),
    tabIndex: 0,
    'aria-label': LABEL,
    'aria-valuemin': 0,
    'aria-valuemax': MAX_LEVEL,
    'aria-valuenow': after,
    'aria-valuetext': `${after}%, was ${before}%`,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: (event) => handleStep(event.nativeEvent.actionName),
    onKeyDown: (event) => handleStep(event.key, event),
  };
  return { frame, slider: HIDDEN };
}
