import AppText from '../../../components/AppText';
import usePhrase from '../../../hooks/usePhrase';

export default function Encouragement() {
  return <AppText shade="muted">{usePhrase('empty')}</AppText>;
}
