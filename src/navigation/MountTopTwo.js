import { useNavigationState } from '@react-navigation/native';

/** Mounts a screen only while it is on top or a swipe could reveal it, however deep the stack. */
export default function MountTopTwo({ routeKey, children }) {
  const isInTopTwo = useNavigationState(({ routes }) =>
    routes.slice(-2).some(({ key }) => key === routeKey),
  );
  return isInTopTwo ? children : null;
}
