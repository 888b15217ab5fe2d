import { useNavigationState } from '@react-navigation/native';

import useDraft from '../stores/draft';

/**
 * Mounts a session's screen only while there is a draft, so that nothing inside has to check, and
 * only while it is on top or a swipe could reveal it, however deep the stack.
 */
export default function SessionGate({ routeKey, children }) {
  const hasDraft = useDraft(Boolean);
  const isInTopTwo = useNavigationState(({ routes }) =>
    routes.slice(-2).some(({ key }) => key === routeKey),
  );
  return hasDraft && isInTopTwo ? children : null;
}
