import { useNavigationState } from '@react-navigation/native';

/** Mounts a screen only while it is on top or a swipe could reveal it, however deep the stack. */
export default function NearTop({ routeKey, children }) {
  const isNearTop = useNavigationState(({ routes }) =>
    routes.slice(-2).some(({ key }) => key === routeKey),
  );
  return isNearTop ? children : null;
}
