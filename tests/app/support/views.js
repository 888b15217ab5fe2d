import { screen } from '@testing-library/react-native';

export const HIDDEN_TOO = { includeHiddenElements: true };

export const all = (testID) => screen.queryAllByTestId(testID, HIDDEN_TOO);

/** An animated view's style, as it is now. */
export const styleOf = (view) => view.props.jestAnimatedStyle.value;

export const countSeen = (views) => views.filter((view) => styleOf(view).opacity > 0).length;
