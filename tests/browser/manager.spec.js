import { COPINGS, aCoping, aSession } from '../support/histories';
import { expect, test } from './support/journey';

const rowsOf = (page) => page.getByRole('button', { name: /^Edit (?!copings)/ });

test('the manager renames, reorders, archives, restores and deletes', async ({ phone, page }) => {
  await phone.open({ copings: COPINGS.slice(0, 3), sessions: [aSession(1)] });
  await phone.press(
    'tab-about',
    phone.button(/^Your copings/),
    'suggestion-bath',
    phone.button('Edit Stretch'),
  );
  await page.getByLabel('Name').fill('<b>Yoga</b>');
  await phone.press(
    page.getByRole('radio', { name: 'Sun' }),
    page.getByRole('radio', { name: 'Anything else' }),
    'save',
  );
  await phone.press(phone.button('Move Bath up'), phone.button('Move Deep breath down'));
  await expect(rowsOf(page)).toHaveText(['<b>Yoga</b>', 'Deep breath', 'Bath', 'Walk']);

  await phone.press(
    phone.button('Edit Bath'),
    phone.button('Archive'),
    phone.button('Restore Bath'),
  );
  for (const name of ['Walk', 'Deep breath'])
    await phone.press(phone.button(`Edit ${name}`), 'delete', 'confirm');
  await expect(rowsOf(page)).toHaveText(['<b>Yoga</b>', 'Bath', 'Deep breath']);
  expect(await phone.stored('copings')).toMatchObject([
    { name: '<b>Yoga</b>', icon: 'sun', guideType: 'generic', archived: false },
    { name: 'Deep breath', archived: true },
    { name: 'Bath', archived: false },
  ]);
  await phone.press('back', 'tab-records');
  await expect(phone.find(/^record-/)).toContainText('Deep breath');
});

test('a name too long gets a message and stays typed, and a 31st coping is refused at once', async ({
  phone,
  page,
}) => {
  await phone.open({ copings: Array.from({ length: 29 }, (_, number) => aCoping(number)) });
  await phone.press('tab-about', 'edit-copings', 'add');
  await page.getByLabel('Name').fill('😀'.repeat(21));
  await phone.press('save');
  await expect(page.getByRole('alert')).toContainText('1 character too long');
  await expect(page.getByLabel('Name')).toHaveValue('😀'.repeat(21));

  await page.getByLabel('Name').fill('😀'.repeat(20));
  await phone.press('save', 'add');
  await expect(page.getByRole('dialog')).toContainText('up to 30 copings');
});
