import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { launch, press, reach, slide, textOf } from './support/app';
import { all } from './support/views';

const sizeOf = (testID) => {
  let text = screen.getByTestId(testID);
  while (!StyleSheet.flatten(text.props.style)?.fontSize) text = text.parent;
  return StyleSheet.flatten(text.props.style).fontSize;
};

describe('Result', () => {
  async function endAt(level) {
    await launch();
    await reach('recheck');
    slide(level);
    await press('next');
  }

  test('with relief, the number leads, and the outline of the old size stays', async () => {
    await endAt(20);
    expect(screen.getByRole('heading', { name: /60/ })).toHaveTextContent('60 points lighter');
    expect([all('outline').length, all('support').length]).toEqual([1, 0]);
  });

  test('without relief, there is no outline, and no number is as loud as the support', async () => {
    await endAt(95);
    const numbers = ['relief', 'total-sessions', 'total-cleared'];
    expect([all('outline').length, ...numbers.map(textOf)]).toEqual([0, '0', '1', '0']);
    expect(Math.max(...numbers.map(sizeOf))).toBeLessThan(sizeOf('support'));
  });
});
