import Button from '../../../components/ui/Button';

/**
 * A step's main button. The next step has its own in the same place, which a run of taps must not
 * reach.
 */
export default function StepButton(props) {
  return <Button testID="next" shieldsUntilPause {...props} />;
}
