const isStop = ({ type, props }) => props.accessible || type === 'TextInput';
const nameOf = ({ type, props }) =>
  props.testID ?? props['aria-label'] ?? props.accessibilityLabel ?? type;

/** TalkBack stops at an accessible view and again at one inside it. VoiceOver never reaches that one. */
export default function checkAccess(rendered, around) {
  for (const node of [rendered ?? []].flat()) {
    if (typeof node === 'string') continue;
    if (around && isStop(node))
      throw new Error(`${nameOf(node)} is accessible inside ${nameOf(around)}`);
    checkAccess(node.children, isStop(node) ? node : around);
  }
}
