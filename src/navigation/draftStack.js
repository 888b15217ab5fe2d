// The session's screens are derived from the draft. Nothing pushes or pops them directly.
import { CommonActions } from '@react-navigation/native';

import { screensOf } from '../rules/session/screens';
import useDraft, { dispatch } from '../stores/draft';

/** Keeps the stack equal to the draft's screens until the returned function is called. */
export function followDraft(navigation) {
  return useDraft.subscribe((draft, previous) => {
    const screens = screensOf(draft);
    if (screens.length === screensOf(previous).length) return;

    const state = navigation.getRootState();
    const [tabs, ...shown] = state.routes;
    const routes = screens.map(({ step, ...params }, index) =>
      shown[index]?.name === step ? shown[index] : { name: step, params },
    );
    navigation.dispatch(
      CommonActions.reset({ ...state, routes: [tabs, ...routes], index: routes.length }),
    );
  });
}

/** The header button, Android's back and the iOS swipe all arrive here, and go to the draft. */
export const STEP_LISTENERS = {
  beforeRemove(event) {
    const { type, payload } = event.data.action;
    if (type === 'RESET') return;
    event.preventDefault();
    // A native dismissal says how many screens have already gone.
    for (let count = payload?.count ?? 1; count > 0; count -= 1) dispatch({ type: 'back' });
  },
};
