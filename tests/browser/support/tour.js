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
  await go('new coping', 'add');
  await go('coping error', 'save');

  await phone.open({
    copings: [...COPINGS, LONG_NAME, ARCHIVED],
    sessions: aHistory(41, { until: Date.now() }),
  });
  await look('emotion pick');
  await phone.press('emotion-loneliness');
  await phone.tapBlob(13);
  await look('strength');
  await go('quit dialog', 'close');
  await go('coping pick', 'cancel', 'next');
  await go('manager', 'manage');
  await go('edit coping', phone.button('Edit Walk'));
  await phone.press('back', 'back');
  await go('stretch guide', phone.button('Stretch'));
  await go('music guide', 'back', phone.button('Music'));
  await go('write guide', 'back', phone.button('Write it out'));
  await go('breathe guide', 'back', phone.button('Deep breath'));
  await phone.press('next');
  await phone.slideTo(28);
  await look('recheck');
  await phone.breakWrites();
  await go('failed save', 'next');
  await phone.breakWrites(false);
  await go('result', 'next', 'trigger-work');
  await go('records', 'next', 'tab-records');
  await go('record', phone.find(/^record-/).first());
  await go('delete dialog', 'delete');
  await go('wipe', 'cancel', 'back', 'wipe');
  await go('wipe dialog', 'confirm');
  await go('stats', 'cancel', 'cancel', 'tab-stats');
  await go('about', 'tab-about');
  await phone.pick(aBackup({ sessions: aHistory(3, { seed: 2 }) }));
  await phone.find('import-merge').waitFor();
  await look('import preview');
  await go('import done', 'import-merge');
}
