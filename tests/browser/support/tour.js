import { expect } from '@playwright/test';

import { COPINGS, aBackup, aCoping, aHistory } from '../../support/histories';

const LONG_NAME = aCoping(8, { name: 'Mmmmmmmmmmmmmmmmmmmm' });
const ARCHIVED = aCoping(9, { name: 'Old habit', archived: true });

/** Visits every screen and dialog, and calls `look(name)` at each. */
export default async function tour(phone, look) {
  const go = async (name, ...targets) => {
    await phone.press(...targets);
    await look(name);
  };

  await phone.open({}, { isFirstLaunch: true });
  await phone.find('confirm').waitFor();
  await look('medical notice');
  await phone.press('confirm');
  await go('empty records', 'tab-records');
  await go('empty stats', 'tab-stats');
  await phone.press('tab-pofu');
  await phone.reachCopingPick();
  await look('empty coping pick');
  await go('ideas taken', 'suggestion-walk', 'suggestion-music');
  await go('new coping', 'add');
  await go('coping error', 'save');

  await phone.open({
    copings: [...COPINGS, LONG_NAME, ARCHIVED],
    sessions: aHistory(41, { until: Date.now() }),
  });
  await look('emotion pick');
  await phone.press('emotion-loneliness');
  await look('strength at zero');
  await phone.tapBlob(13);
  await expect(phone.find('percent')).toHaveText('65%');
  for (const number of await phone.text('+5').all()) await expect(number).toHaveCSS('opacity', '0');
  await look('strength');
  await go('quit dialog', 'close');
  await go('coping pick', 'cancel', 'next');
  await go('manager', 'manage');
  await go('edit coping', phone.button('Edit Walk'));
  await phone.press('back', 'back');
  await go('stretch guide', phone.coping('Stretch'));
  await go('music guide', 'back', phone.coping('Music'));
  await go('walk guide', 'back', phone.coping('Walk'));
  await go('drink guide', 'back', phone.coping('Warm drink'));
  await go('bath guide', 'back', phone.coping('Bath'));
  await go('generic guide', 'back', phone.coping(LONG_NAME.name));
  await go('write guide', 'back', phone.coping('Write it out'));
  await go('breathe guide', 'back', phone.coping('Deep breath'));
  await phone.press('next');
  await phone.slideTo(28);
  await look('recheck');
  await go('second pick', 'another');
  await phone.press('back');
  await phone.breakWrites();
  await go('failed save', 'next');
  await phone.breakWrites(false);
  await go('result', 'next', 'trigger-work');
  await phone.press('next');
  await phone.reachResult({ before: 80, after: 90 });
  await look('result with no relief');
  await phone.find('note').fill('x'.repeat(112));
  await go('note dialog', 'next');
  await go('records', 'confirm', 'tab-records');
  await go('months', 'month');
  await go('record', 'cancel', phone.find(/^record-/).first());
  await go('delete dialog', 'delete');
  await go('wipe', 'cancel', 'back', 'wipe');
  await go('wipe dialog', 'confirm');
  await go('stats', 'cancel', 'cancel', 'tab-stats');
  await go('about', 'tab-about');
  await phone.pick(aBackup({ sessions: aHistory(3, { seed: 2 }) }));
  await phone.find('import-merge').waitFor();
  await look('import preview');
  await phone.press('import-merge');
  await phone.find('import-done').waitFor();
  await look('import done');
}
