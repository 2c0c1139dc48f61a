import path from 'node:path';
import { formatKm, formatMetres, formatPace } from '@race-story/core';
import { makeGpx } from '@race-story/server/testing';
import { findSamples } from '../test/samples';
import {
  button,
  chooseGpx,
  expectAccessible,
  gpxFile,
  openApp,
  pressAndConfirm,
  shown,
  signInToApp,
} from './support/app';
import { expect, test } from './support/fixtures';

const samples = findSamples('gpx');

test('acceptance check 1: a new account imports a GPX file and sees its distance and pace', async ({
  page,
  server,
}) => {
  await signInToApp(page, server, 'first-race@example.com');
  await expect(shown(page, 'Add your first race')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'New race').click();
  await chooseGpx(page, gpxFile(makeGpx({ distanceM: 42_195, points: 4000 })));
  await expect(page.getByLabel('Race name')).toHaveValue('Riverside 10K');
  await expect(page.getByLabel('Date')).toHaveValue('2026-04-26');
  await expect(page.getByRole('radio', { name: 'Marathon', exact: true })).toBeChecked();
  await page.getByLabel('Finish time').fill('3:45:10');
  await expect(shown(page, '3:45:10 is a pace of 5:20 /km')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save race').click();

  await expect(page.getByRole('tab', { name: 'Overview' })).toBeVisible();
  await expect(shown(page, '3:45:10')).toBeVisible();
  await expect(shown(page, /^42\.(19|20) km$/)).toBeVisible();
  await expect(shown(page, '5:20 /km')).toBeVisible();
  await expect(page.getByTestId('hidden-ends')).toBeAttached();
  await expectAccessible(page);

  await page.goBack();
  await expect(button(page, /Riverside 10K/)).toContainText('Draft');
});

test('a real trail race goes from the picker to a published story', async ({ page, owner }) => {
  test.skip(!samples, 'The GPX samples are absent');
  await openApp(page, owner, '/app/race-form');
  await chooseGpx(page, path.join(samples, 'trail-30k-strava.gpx'));
  await expect(shown(page, '959 m')).toBeVisible();
  await button(page, 'Save race').click();
  await button(page, 'Publish and share').click();
  await button(page, 'Publish story').click();

  const opening = page.context().waitForEvent('page');
  await button(page, 'Open story').click();
  const story = await opening;
  const [race] = (await owner.get('/races')).races;
  await expect(story).toHaveURL(race.shareUrl);
  await expect(story.getByRole('heading', { name: race.name })).toBeVisible();
  for (const figure of [formatMetres(959), formatPace(race.avgPaceSecPerKm)]) {
    await expect(story.locator('body')).toContainText(figure);
  }
});

test('signing in explains a bad address and a wrong code, and says where a local code went', async ({
  page,
  server,
}) => {
  await page.goto('/app/profile');
  await page.getByLabel('Email').fill('not an address');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
  await expectAccessible(page);

  await page.getByLabel('Email').fill(' Careful@Example.com ');
  await button(page, 'Send code').click();
  await expect(shown(page, /local mode.*terminal.*outbox/)).toBeVisible();
  const code = server.codeFor('careful@example.com');
  await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText(/code/);
  await expectAccessible(page);

  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(shown(page, 'Add your first race')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Add your first race')).toBeVisible();
});

test('a race is saved before it is run, and completed afterwards', async ({ page, owner }) => {
  await openApp(page, owner, '/app/race-form');
  await button(page, 'Save race').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Give the race a name',
    'Choose the date of the race',
    'Choose the type of race',
  ]);

  await page.getByLabel('Race name').fill('Spring <b>10K</b> {{name}}');
  await page.getByLabel('Date').fill('2099-04-26');
  await page.getByRole('radio', { name: '10K' }).click();
  await button(page, 'Save race').click();
  await button(page, 'Invite supporters').click();
  await expect(shown(page, /To publish your story, add your route/)).toBeVisible();

  await button(page, 'Add your route').click();
  await chooseGpx(page, gpxFile(Buffer.from('<gpx></gpx>')));
  await expect(shown(page, 'No route found in this file')).toBeVisible();
  await chooseGpx(page, gpxFile(makeGpx()));
  await expect(page.getByLabel('Finish time')).not.toHaveValue('');
  await expect(page.getByLabel('Race name')).toHaveValue('Spring <b>10K</b> {{name}}');
  await button(page, 'Save race').click();

  await expect(button(page, 'Publish story')).toBeVisible();
  const { races } = await owner.get('/races');
  expect(races).toMatchObject([{ name: 'Spring <b>10K</b> {{name}}', date: '2099-04-26' }]);
  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(shown(page, formatKm(races[0].distanceM, 2))).toBeVisible();
});

test('a form with typed text asks before Back or the browser drops it', async ({ page, owner }) => {
  await openApp(page, owner);
  await button(page, 'New race').click();
  await page.getByLabel('Race name').fill('Half typed');

  await page.evaluate(() => history.back());
  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');
  await expectAccessible(page);
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Race name')).toHaveValue('Half typed');
  await expect(page).toHaveURL(/race-form$/);

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Add your first race')).toBeVisible();
});

test('the owner copies, revokes and replaces links, shows the ends, and deletes the race', async ({
  page,
  owner,
  server,
}) => {
  const race = await owner.publishedRace();
  const current = () => owner.get(`/races/${race.id}`);
  const statusOf = async (url) => (await server.nobody.call('GET', url)).status;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, owner, `/app/races/${race.id}?tab=share`);

  await button(page, 'Copy share link').click();
  await expect(shown(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(race.shareUrl);
  await button(page, 'Show QR code').click();
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  await button(page, 'Close').click();

  await pressAndConfirm(page, 'Revoke link');
  expect(await statusOf(race.shareUrl)).toBe(404);
  await button(page, 'Make a new link').click();
  await expect(button(page, 'Open story')).toBeVisible();
  await pressAndConfirm(page, 'Replace link');
  expect(await statusOf(race.inviteUrl)).toBe(404);

  await page.reload();
  await expect(shown(page, (await current()).shareUrl)).toBeVisible();
  await expect(shown(page, (await current()).inviteUrl)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(page.getByTestId('hidden-ends')).toBeAttached();
  await page.getByRole('switch', { name: 'Hide the first and last 200 m' }).click();
  await expect(page.getByTestId('hidden-ends')).not.toBeAttached();
  expect((await current()).trimEnds).toBe(false);

  await pressAndConfirm(page, 'Delete race');
  await expect(shown(page, 'Add your first race')).toBeVisible();
  expect((await owner.get('/races')).races).toEqual([]);
});
