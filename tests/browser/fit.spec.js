// What has to be in view without scrolling.
import { COPINGS, aBackup, aCoping, aHistory, aSession } from '../support/histories';
import { expect, test } from './support/journey';
import wordsOn from './support/wordsOn';

const WHOLE = { ratio: 1 };

async function expectInView(phone, ...testIDs) {
  for (const testID of testIDs) await expect(phone.find(testID), testID).toBeInViewport(WHOLE);
}

for (const [width, height] of [
  [412, 400],
  [320, 568],
]) {
  test(`at ${width}×${height}, the cue, the number and the slider are in view`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await phone.open({ copings: COPINGS });
    await phone.press('emotion-fear');
    await expectInView(phone, 'hint', 'percent', 'blob');
    await phone.tapBlob(4);
    await expectInView(phone, 'less', 'reset');
    await phone.press('next');
    for (const { name } of COPINGS) {
      await phone.press(phone.coping(name));
      await expectInView(phone, 'cue');
      await phone.press('back');
    }
    await phone.press(phone.coping('Deep breath'));
    await expectInView(phone, 'breath', 'cue');
    await phone.press('next');
    await expectInView(phone, 'hint', 'percent', 'slider', 'another');
  });
}

test('at 360×640, Pofu, seven copings and the button are in view, in 40 words', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.open({ copings: COPINGS, sessions: aHistory(400) });
  await phone.reachCopingPick();
  await expectInView(
    phone,
    'pofu',
    'track-record',
    'start',
    ...COPINGS.map(({ id }) => `coping-${id}`),
  );
  expect(await wordsOn(phone, 'coping')).toBeLessThanOrEqual(40);
});

test('with 30 copings, Pofu gives way, the tiles scroll and the button stays', async ({
  phone,
}) => {
  const more = Array.from({ length: 23 }, (_, number) => aCoping(10 + number));
  await phone.open({ copings: [...COPINGS, ...more] });
  await phone.reachCopingPick();
  await phone.find('manage').scrollIntoViewIfNeeded();
  await expect(phone.find('pofu')).toHaveCount(0);
  await expectInView(phone, 'start');
});

for (const after of [20, 95]) {
  test(`at 360×780, a Result at ${after} needs no scrolling, and has two rows of four tags`, async ({
    phone,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 780 });
    await phone.open({ copings: COPINGS, sessions: aHistory(200) });
    await phone.reachResult({ after });
    await expectInView(phone, 'result-blob', 'totals', 'note');
    const tops = await phone
      .find(/^trigger-/)
      .evaluateAll((tags) => tags.map((tag) => tag.getBoundingClientRect().top));
    expect(tops).toEqual([...Array(4).fill(tops[0]), ...Array(4).fill(tops[7])]);
  });
}

test('the note is one line, and grows to show all of a long one', async ({ phone }) => {
  await phone.open({ copings: COPINGS, sessions: [aSession(1)] });
  await phone.press('tab-records', `record-${aSession(1).id}`);
  expect((await phone.boxOf('note')).height).toBeLessThan(56);
  await phone.find('note').fill('Wow, what a long day. '.repeat(4));
  expect(await phone.find('note').evaluate((note) => note.scrollHeight - note.clientHeight)).toBe(
    0,
  );
});

test('the first-launch notice leaves Pofu in view', async ({ phone, page }) => {
  await phone.open({}, { isFirstLaunch: true });
  const [pofu, notice] = [
    await phone.find('pofu').boundingBox(),
    await page.getByRole('dialog').boundingBox(),
  ];
  expect(pofu.y + pofu.height).toBeLessThan(notice.y);
});

test('at 375×667, a short list comes first, and the ideas follow it', async ({ phone, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await phone.open({ copings: COPINGS.slice(0, 4) });
  await phone.reachCopingPick();
  await expect(phone.find(/^coping-/).nth(3)).toBeInViewport(WHOLE);
  await expect(phone.find(/^suggestion-/)).toHaveCount(3);
});

for (const width of [320, 360]) {
  test(`at ${width} wide, a record's row cuts no feeling, time or level`, async ({
    phone,
    page,
  }) => {
    const widest = { emotionId: 'loneliness', before: 100, after: 100 };
    const session = aSession(1, { ...widest, startedAt: '2027-01-05T10:00:00.000+00:00' });
    await page.setViewportSize({ width, height: 640 });
    await phone.open({ copings: COPINGS, sessions: [session] });
    await phone.press('tab-records');
    const facts = phone.find(`record-${session.id}`).locator('[dir=auto]');
    await expect(facts).toHaveText(['Loneliness', '· 10:00 AM', '100', '100', 'Deep breath']);
    const cut = (all) => all.filter((fact) => fact.scrollWidth > fact.clientWidth).length;
    expect(await facts.evaluateAll(cut)).toBe(0);
  });
}

test('in a short window, Replace and the wipe come into view only after their warnings', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 412, height: 300 });
  await phone.open({ copings: COPINGS, sessions: aHistory(5) });
  await phone.press('tab-records', 'wipe');
  await expectInView(phone, 'cancel');
  await expect(phone.find('confirm')).not.toBeInViewport();

  await phone.press('cancel', 'tab-about');
  await phone.pick(aBackup());
  await expectInView(phone, 'cancel');
  await expect(phone.find('import-replace')).not.toBeInViewport();
  await phone.find('import-replace').scrollIntoViewIfNeeded();
  await expect(page.getByText(/It would remove 5 records\.$/)).toBeInViewport();
  await expectInView(phone, 'import-merge');
});

test("at large text, a refused import's message is in view", async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.setTextSize(200);
  await phone.open();
  await phone.press('tab-about');
  await phone.pick({ groceries: ['tea'] });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
