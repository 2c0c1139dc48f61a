import { makeGpx, startTestServer } from '@race-story/server/testing';
import { button, chooseGpx, expectAccessible, gpxFile, loseNextReply, openApp, shown } from './support/app';
import { test as base, expect } from './support/fixtures';

/** These run against the in-memory stand-in, which can delay, fail and refuse. */
const test = base.extend({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});

test.afterEach(({ server }) => server.setFault());

const expectCached = (page, text: string) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

test('an unreachable server leaves cached races readable after a cold start, and the app recovers', async ({
  page,
  owner,
  server,
}) => {
  const race = await owner.createRace();
  await openApp(page, owner, `/app/races/${race.id}`);
  await expectCached(page, 'polyline');
  await button(page, 'Back').click();
  await expectCached(page, 'list');

  server.setFault({ fail: true });
  // The second start shows that a failed refresh does not empty the cache.
  for (let start = 0; start < 2; start++) {
    await page.reload();
    await expect(shown(page, 'Offline')).toBeVisible();
    await expect(button(page, 'New race')).toBeDisabled();
    await expectAccessible(page);
  }
  await button(page, /Riverside 10K/).click();
  await expect(page.getByTestId('hidden-ends')).toBeAttached();
  for (const control of [page.getByRole('switch'), button(page, 'Edit race'), button(page, 'Delete race')]) {
    await expect(control).toBeDisabled();
  }

  server.setFault({ fail: true, only: /^GET/ });
  await owner.patch(`/races/${race.id}`, { name: 'Renamed meanwhile' });
  server.setFault();
  await expect(page.getByRole('heading', { name: 'Renamed meanwhile' })).toBeVisible();
  await expect(shown(page, 'Offline')).toBeHidden();
  await expect(button(page, 'Edit race')).toBeEnabled();
});

test('a slow server counts as offline', async ({ page, owner, server }) => {
  await owner.createRace();
  await openApp(page, owner);
  await expectCached(page, 'Riverside 10K');
  server.setFault({ delayMs: 15_000 });
  await page.reload();
  await expect(button(page, /Riverside 10K/)).toBeVisible();
  await expect(shown(page, 'Offline')).toBeVisible();
  server.setFault();
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('with nothing cached, the app says that there is no connection and then loads by itself', async ({
  page,
  owner,
  server,
}) => {
  server.setFault({ fail: true });
  await openApp(page, owner);
  await expect(shown(page, 'No connection')).toBeVisible();
  server.setFault();
  await expect(shown(page, 'Add your first race')).toBeVisible();
});

test('403, 404 and 401 each show their own message in place of a cached race', async ({ page, owner, server }) => {
  const race = await owner.createRace();
  await openApp(page, owner, `/app/races/${race.id}`);
  await expectCached(page, race.name);

  const messages = [
    [403, 'You are not allowed to do that'],
    [404, 'This race no longer exists'],
    [401, 'You have been signed out. Sign in again to carry on.'],
  ];
  for (const [refuse, message] of messages) {
    server.setFault({ refuse, only: /^GET \/races/ });
    await page.reload();
    await expect(shown(page, message)).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
    await expect(shown(page, 'Offline')).toBeHidden();
  }
});

test('a save that fails at each step keeps the form and makes one race', async ({ page, owner, server }) => {
  await loseNextReply(page, '**/races');
  server.setFault({ fail: true, only: /^PUT/ });
  await openApp(page, owner, '/app/race-form');
  await page.getByLabel('Race name').fill('Only once');
  await chooseGpx(page, gpxFile(makeGpx()));
  await expect(shown(page, 'race.gpx')).toBeVisible();

  await button(page, 'Save race').click();
  await expect(shown(page, /Couldn’t reach the server/)).toBeVisible();
  await button(page, 'Save race').click();
  await expect(shown(page, 'The race is saved, but its route is not yet')).toBeVisible();
  await expect(page.getByLabel('Race name')).toHaveValue('Only once');

  server.setFault();
  await button(page, 'Save race').click();
  await expect(button(page, 'Play replay')).toBeVisible();
  expect((await owner.get('/races')).races).toMatchObject([{ name: 'Only once', routeVersion: 1 }]);
});

test('a payment that the server never heard of is completed at the next start, once', async ({
  page,
  owner,
  server,
}) => {
  const race = await owner.createRace();
  server.setFault({ fail: true, only: /purchases/ });
  await openApp(page, owner, `/app/pro/${race.id}`);
  await button(page, /^Pay .* for this race$/).click();
  await button(page.getByRole('dialog'), /^Pay/).click();
  await expect(shown(page, /You won’t be charged twice/)).toBeVisible();
  await page.goto('about:blank');

  server.setFault();
  await loseNextReply(page, '**/purchases');
  await page.goto('/app');
  await expect(button(page, /Riverside 10K/)).toContainText('Pro');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('receipt');
  expect((await owner.get('/me/purchases')).purchases).toMatchObject([{ status: 'paid' }]);
});

test('offline, moments can be read but not changed', async ({ page, owner, server }) => {
  const race = await owner.createRace();
  await server.guestOf(race).cheer('Nearly there!');
  await openApp(page, owner, `/app/races/${race.id}?tab=moments`);
  await expectCached(page, 'Nearly there!');

  server.setFault({ fail: true });
  await page.reload();
  for (const name of ['Approve all', /^Approve: /, /^Add yours/]) await expect(button(page, name)).toBeDisabled();
  await button(page, /^Cheer from Gran/).click();
  await expect(shown(page, 'Nearly there!')).toBeVisible();
  for (const name of ['Approve', 'Hide', 'Delete', 'Move position']) await expect(button(page, name)).toBeDisabled();
});
