// The session's screens are derived from the draft. Nothing pushes or pops them directly.
import { CommonActions } from '@react-navigation/native';

import { ROUTES } from '../data/routes';
import { whenGoingBack } from '../hooks/useLeaveGuard';
import { screensOf } from '../rules/session/screens';
import useDraft, { currentDraft, dispatch } from '../stores/draft';

const routesOf = (draft) => screensOf(draft).map(({ step, ...params }) => ({ name: step, params }));

/** Android can mount the app afresh in mid-session, so the stack starts from the draft. */
export function initialStack() {
  const routes = routesOf(currentDraft());
  return { routes: [{ name: ROUTES.TABS }, ...routes], index: routes.length };
}

/** Keeps the stack equal to the draft's screens until the returned function is called. */
export function followDraft(navigation) {
  return useDraft.subscribe((draft, previous) => {
    // Most changes are taps and strokes, which leave the step alone.
    if (draft?.step === previous?.step) return;
    const wanted = routesOf(draft);
    if (wanted.length === screensOf(previous).length) return;

    const state = navigation.getRootState();
    const [tabs, ...shown] = state.routes;
    const routes = wanted.map((route, index) =>
      shown[index]?.name === route.name ? shown[index] : route,
    );
    navigation.dispatch(
      CommonActions.reset({ ...state, routes: [tabs, ...routes], index: routes.length }),
    );
  });
}

/**
 * The header button, Android's back and the iOS swipe all arrive here, and go to the draft. They go
 * back from the `route` that was left: a swipe can land after the draft has moved on from it.
 */
export const stepListeners = ({ route, navigation }) => ({
  beforeRemove: whenGoingBack((event) => {
    event.preventDefault();
    const { routes } = navigation.getState();
    const place = routes.findIndex(({ key }) => key === route.key);
    // A native dismissal says how many screens have gone.
    const depth = place - (event.data.action.payload?.count ?? 1);
    for (let extra = screensOf(currentDraft()).length - depth; extra > 0; extra -= 1)
      dispatch({ type: 'back' });
  }),
});
