import { COPINGS, aSession } from '../support/histories';
import { disk } from '../support/memoryStorage';
import { launch, nativeScreens, press, reach, remount, shownScreen, textOf } from './support/app';

const FEAR = aSession(1, { emotionId: 'fear' });
const WORRY = aSession(2, { emotionId: 'worry', note: 'Exam' });
const STORED = { copings: COPINGS, sessions: [FEAR, WORRY] };

describe('after a remount', () => {
  test.each(['strength', 'coping', 'guide', 'recheck', 'result'])(
    '%s is still there, and back still works',
    async (step) => {
      await launch();
      await reach(step);
      const depth = nativeScreens().length;
      await remount();
      expect([shownScreen(), nativeScreens().length]).toEqual([step, depth]);
      await press('back');
      expect(nativeScreens()).toHaveLength(step === 'result' ? 1 : depth - 1);
    },
  );

  test('the data is not read again, and a question from a screen that has gone is not asked', async () => {
    await launch(STORED);
    await press('tab-records', `record-${FEAR.id}`, 'delete');
    disk.heal();
    await remount();
    await press('tab-stats');
    expect([textOf('stat-sessions'), disk.calls]).toEqual(['2', []]);
  });

  test('a read that had failed is tried again', async () => {
    await launch(STORED, () => disk.failOn('getItem'));
    disk.heal();
    await remount();
    await press('tab-stats');
    expect(textOf('stat-sessions')).toBe('2');
  });
});
