import * as fc from 'fast-check';

import { SEEDED } from '../support/arbitraries';
import { disk } from '../support/memoryStorage';
import SessionModel, { walks } from '../support/SessionModel';
import {
  WAYS_BACK,
  launch,
  nativeScreens,
  press,
  shownScreen,
  slide,
  stroke,
  tap,
  textOf,
} from './support/app';

const MOVES = {
  pick: ({ emotionId, copingId }) =>
    press(shownScreen() === 'emotion' ? `emotion-${emotionId}` : `coping-${copingId}`),
  next: () => (shownScreen() === 'recheck' ? press('next', 'next') : press('next')),
  back: ({ level }) => WAYS_BACK[level % 2][1](),
  tap: () => tap(),
  stroke: () => stroke(),
  slide: ({ level }) => slide(level),
  // At 0%, the hint has its place.
  reset: () => (textOf('percent') === '0%' ? textOf('hint') : press('reset')),
  tryAnother: () => press('another'),
  quit: () => press('close', 'confirm'),
  cancel: () => press('close', 'cancel'),
};

test('random walks through the rendered app agree with the model', async () => {
  let savedCount = 0;

  await fc.assert(
    fc.asyncProperty(walks(60), async (walk) => {
      const model = new SessionModel();
      await launch();
      for (const numbers of walk) {
        const move = model.choose(numbers);
        await MOVES[move.name](move);
        model.apply(move);

        expect([shownScreen(), nativeScreens().length]).toEqual([
          model.screen,
          model.screens.length,
        ]);
        if (['strength', 'recheck'].includes(model.screen))
          expect(textOf('percent')).toBe(`${model.level}%`);
      }
      expect(disk.read('sessions') ?? []).toMatchObject(model.saved);
      savedCount += model.saved.length;
    }),
    { ...SEEDED, numRuns: 8, endOnFailure: true },
  );

  expect(savedCount).toBeGreaterThan(3);
});
