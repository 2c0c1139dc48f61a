import { answerPaymentSheet, button, download, expectAccessible, openApp, shown } from './support/app';
import { expect, test } from './support/fixtures';

test('acceptance check 2: with three free races, New race opens the Pro explainer', async ({ page, owner }) => {
  for (const name of ['One', 'Two', 'Three']) await owner.createRace({ name, points: null });
  await openApp(page, owner);
  await button(page, 'New race').click();

  await expect(shown(page, 'You have used your 3 free races')).toBeVisible();
  await expect(page.getByLabel('Race name')).toHaveCount(0);
  expect((await owner.get('/races')).races).toHaveLength(3);
  await expectAccessible(page);

  await button(page, 'Upgrade Two').click();
  await answerPaymentSheet(page, /^Pay/);
  await expect(button(page, /Two/)).toContainText('Pro');
  await button(page, 'New race').click();
  await expect(page.getByLabel('Race name')).toBeVisible();
});

test('acceptance check 10: a declined card shows an error and the race stays free', async ({ page, owner }) => {
  const race = await owner.publishedRace();
  await openApp(page, owner, `/app/pro/${race.id}`);
  await expect(shown(page, /replaces your share link/)).toBeVisible();
  await answerPaymentSheet(page, 'Decline the card');
  await expect(page.getByRole('alert')).toContainText('Your payment was declined');
  await expectAccessible(page);

  await answerPaymentSheet(page, 'Cancel');
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await owner.get(`/races/${race.id}`)).toMatchObject({ isPro: false, shareUrl: race.shareUrl });
});

test('a Pro race downloads its zip and poster, and its purchase is listed', async ({ page, owner, server }) => {
  const race = await owner.buyPro(await owner.createRace());
  await owner.approve(await server.guestOf(race).photo());
  await openApp(page, owner, `/app/races/${race.id}?tab=share`);

  for (const [kind, signature] of [
    ['zip', 'PK'],
    ['poster', '%PDF'],
  ]) {
    await button(page, `Make ${kind}`).click();
    expect((await download(page, `Download ${kind}`)).toString('latin1', 0, signature.length)).toBe(signature);
  }

  await button(page, 'Profile').click();
  await expect(shown(page, /· Paid$/)).toBeVisible();
});

test('acceptance check 11: alerts start off, and once on, a guest’s cheer brings one', async ({
  page,
  owner,
  server,
}) => {
  const race = await owner.createRace();
  await openApp(page, owner, '/app/profile');
  const alerts = page.getByRole('switch', { name: 'Alerts' });
  await expect(alerts).not.toBeChecked();
  await expectAccessible(page);

  await alerts.click();
  await expect.poll(async () => (await owner.get('/me')).notificationsEnabled).toBe(true);
  await server.guestOf(race).cheer('Go on!');

  await page.getByRole('alert').filter({ hasText: '1 new moment' }).click();
  await expect(page.getByRole('tab', { name: /Moments/, selected: true })).toBeVisible();
  await expect(page.getByText('Go on!')).toBeVisible();
  expect((await owner.get('/me/alerts')).alerts).toEqual([]);
});

test('acceptance check 12: deleting the account ends its share and invite links', async ({ page, owner }) => {
  const race = await owner.publishedRace();
  await openApp(page, owner, '/app/profile');
  await button(page, 'Delete account').click();
  const confirm = button(page.getByRole('dialog'), 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELET');
  await expect(confirm).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await confirm.click();
  await expect(shown(page, /Your account .* has been deleted/)).toBeVisible();

  expect((await page.goto(race.inviteUrl)).status()).toBe(404);
  expect((await page.goto(race.shareUrl)).status()).toBe(404);
  await expect(page.getByText('This story is no longer available')).toBeVisible();
});

test('signing out ends the token and leaves nothing of the account on the device', async ({ page, owner }) => {
  await owner.createRace({ name: 'Private race' });
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await openApp(page, owner);
  await expect.poll(stored).toContain('Private race');

  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`Private race|${owner.email}|${owner.token}`));
  expect((await owner.call('GET', '/me')).status).toBe(401);
});
