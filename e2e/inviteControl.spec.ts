import { expectAccessible } from './support/fixtures';
import { expect, guestOn, test } from './support/guest';
import { writeCameraPhoto, writeClip } from './support/guestFiles';

test('acceptance check 8: a clip that its sender deletes is gone for the owner and the viewer', async ({
  guest,
  owner,
  server,
  folder,
}) => {
  const race = await owner.publishedRace();
  await guest.open(race.inviteUrl);
  await guest.files.setInputFiles(writeClip(folder));
  await expect(guest.added).toBeVisible();
  await expect.poll(() => owner.moments(race)).toMatchObject([{ media: { status: 'ready' } }]);
  const owners = await owner.approve((await owner.moments(race))[0]);
  const [viewers] = (await server.nobody.get(race.shareUrl)).moments;
  const files = [owners, viewers].flatMap(({ media }) => [media.thumbUrl, media.displayUrl, media.fullUrl]);
  const statuses = () => Promise.all(files.map(async (url) => (await server.nobody.call('GET', url)).status));
  expect(await statuses()).toEqual(Array(6).fill(200));

  await guest.deleteCard();
  await expect(guest.cards).toHaveCount(0);
  expect(await owner.moments(race)).toEqual([]);
  expect((await server.nobody.get(race.shareUrl)).moments).toEqual([]);
  expect(await statuses()).toEqual(Array(6).fill(404));
});

test('a deletion that fails says so and leaves the moment listed', async ({ page, context, guest, race }) => {
  await guest.open(race.inviteUrl);
  await guest.sendCheer('Still here');
  await guest.expectAllSent(1);
  await context.setOffline(true);
  await guest.cards.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('dialog')).toContainText('Couldn’t delete it');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await guest.expectAllSent(1);
});

test('deleting a photo stops its full file for good', async ({ page, guest, owner, race, line, folder }) => {
  line.hangAfterBytes = 0;
  await guest.open(line.to(race.inviteUrl));
  await guest.files.setInputFiles(await writeCameraPhoto(folder));
  await expect.poll(() => line.uploadedBytes).toBeGreaterThan(0);
  await guest.deleteCard();

  line.hangAfterBytes = Infinity;
  await page.reload();
  await expect(page.getByText('Nothing yet')).toBeVisible();
  expect(await owner.moments(race)).toEqual([]);
  expect(line.requests.filter((request) => /^(HEAD|PUT)/.test(request))).toEqual([]);
});

test('with storage blocked and no secure-context features, a guest still sends and deletes', async ({
  page,
  guest,
  owner,
  race,
  folder,
}) => {
  await page.addInitScript(() => {
    const refuse = () => {
      throw new DOMException('Blocked', 'SecurityError');
    };
    for (const name of ['localStorage', 'sessionStorage', 'indexedDB']) {
      Object.defineProperty(window, name, { get: refuse });
    }
    for (const name of ['randomUUID', 'subtle']) Reflect.deleteProperty(Crypto.prototype, name);
    for (const name of ['clipboard', 'wakeLock', 'locks']) Reflect.deleteProperty(Navigator.prototype, name);
  });
  await guest.open(race.inviteUrl, 'Gran');
  await guest.sendCheer('No storage here');
  await guest.files.setInputFiles(await writeCameraPhoto(folder));
  await guest.expectAllSent(2);
  await expect(page.getByText('Press and hold it to copy it')).toBeVisible();

  // Only the server's cookie can tell the page who this is.
  await page.reload();
  await guest.expectAllSent(2);
  await expect(guest.name).toHaveValue('Gran');
  await guest.deleteCard(guest.cards.filter({ hasText: 'No storage here' }));
  expect(await owner.moments(race)).toMatchObject([{ kind: 'photo', media: { fullSize: true } }]);
});

test('the manage link works in another browser, and leaves that browser’s own uploads alone', async ({
  page,
  browser,
  guest,
  owner,
  race,
}) => {
  await guest.open(race.inviteUrl, 'Gran');
  await guest.sendCheer('From Gran');
  const link = await page.getByRole('link', { name: 'Manage my uploads' }).getAttribute('href');

  const otherPage = await (await browser.newContext()).newPage();
  const other = guestOn(otherPage);
  await other.open(race.inviteUrl, 'Uncle');
  await other.sendCheer('From Uncle');
  await other.expectAllSent(1);
  await otherPage.goto(link);
  await expect(other.cards).toHaveText([/From Gran.*Riverside 10K/]);
  await expectAccessible(otherPage);
  await other.deleteCard();
  expect(await owner.moments(race)).toMatchObject([{ text: 'From Uncle' }]);

  await otherPage.goto(race.inviteUrl);
  await expect(other.cards).toHaveText([/From Uncle/]);
  await otherPage.context().close();
});

test('after the invite link is replaced, a guest can still delete, and the new link sends what was left', async ({
  page,
  guest,
  owner,
  race,
}) => {
  await guest.open(race.inviteUrl);
  await guest.sendCheer('In time');
  await guest.expectAllSent(1);
  const { inviteUrl } = await owner.post(`/races/${race.id}/invite`);
  await guest.sendCheer('Too late');
  await expect(guest.cards.first()).toContainText(/Too late.*link/);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'This invite link has ended' })).toBeVisible();
  await expect(guest.files).toHaveCount(0);
  await guest.deleteCard(guest.cards.filter({ hasText: 'In time' }));
  expect(await owner.moments(race)).toEqual([]);

  await page.goto(inviteUrl);
  await expect(guest.added).toBeVisible();
  expect(await owner.moments(race)).toMatchObject([{ text: 'Too late' }]);
});
