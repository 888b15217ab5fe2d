import AppText from '../../../components/ui/AppText';
import usePhrase from '../../../hooks/usePhrase';

export default function Encouragement() {
  return <AppText shade="muted">{usePhrase('empty')}</AppText>;
}
