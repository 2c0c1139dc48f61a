import fs from 'node:fs';
import { makeGpx, makePhoto, makePoints, RACE_START_MS } from '@race-story/server/testing';
import sharp from 'sharp';
import {
  button,
  chooseFiles,
  chooseGpx,
  download,
  expectAccessible,
  gpxFile,
  loseNextReply,
  openApp,
  pressAndConfirm,
  shown,
} from './support/app';
import { expect, test } from './support/fixtures';
import { guestOn } from './support/guest';
import { writeClip } from './support/guestFiles';

const minutesIn = (minutes: number) => RACE_START_MS + minutes * 60_000;
const writtenAt = (minutes: number) => ({ capturedAt: new Date(minutesIn(minutes)).toISOString() });
const momentsTab = (race) => `/app/races/${race.id}?tab=moments`;
const heading = (page, name: string) => page.getByRole('heading', { name });

test('a cheer from the invite page appears as pending in the open Moments tab', async ({ page, context, owner }) => {
  const race = await owner.createRace();
  await openApp(page, owner, momentsTab(race));
  await expect(shown(page, 'No moments yet')).toBeVisible();

  const guest = guestOn(await context.newPage());
  await guest.open(race.inviteUrl, '<b>Gran</b> {{name}}');
  await guest.sendCheer('Go on, you star! 🎉');
  await expect(guest.added).toBeVisible();

  await page.bringToFront();
  await expect(page.getByRole('tab', { name: 'Pending 1', selected: true })).toBeVisible();
  await expect(button(page, /^Cheer from <b>Gran<\/b> \{\{name\}\}/)).toContainText('Go on, you star! 🎉');
  await expectAccessible(page);
});

test('acceptance check 4: a photo reaches the story’s timeline only once it is approved in the app', async ({
  page,
  context,
  owner,
  server,
}) => {
  const race = await owner.publishedRace();
  const photo = await server.guestOf(race).photo(await makePhoto({ width: 2000, takenMs: minutesIn(20.5) }));
  const story = await context.newPage();
  const onTimeline = story.getByRole('listitem').locator(`img[src*="${photo.id}"]`);
  await story.goto(race.shareUrl);
  await expect(heading(story, race.name)).toBeVisible();
  await expect(onTimeline).toHaveCount(0);

  await page.bringToFront();
  await openApp(page, owner);
  await button(page, /1 moment to review/).click();
  await button(page, /^Photo from Gran. 4\.\d km · 10:20. Placed by time taken$/).click();
  expect(await sharp(await download(page, 'Download full size')).metadata()).toMatchObject({ width: 2000 });
  await expectAccessible(page);
  await button(page, 'Approve').click();
  await expect(shown(page, 'You’re up to date')).toBeVisible();

  await story.reload();
  await expect(onTimeline).toBeVisible();
});

test('review goes from one pending moment to the next, and Approve all takes the rest', async ({
  page,
  owner,
  server,
}) => {
  const race = await owner.createRace();
  const guests = ['Ann', 'Ben', 'Cat', 'Dev', 'Eve', 'Fay'].map((nickname) => server.guestOf(race, { nickname }));
  const sent = [await guests[0].photo(undefined, { copy: 'small' })];
  for (const guest of guests.slice(1)) sent.push(await guest.cheer());
  await openApp(page, owner, momentsTab(race));

  await button(page, /^Photo from Ann.*Small copy only$/).click();
  await button(page, 'Hide').click();
  await expect(heading(page, 'Cheer from Ben')).toBeVisible();
  await pressAndConfirm(page, 'Delete');
  await expect(heading(page, 'Cheer from Cat')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(heading(page, 'Cheer from Dev')).toBeVisible();

  await guests[3].delete(`/moments/${sent[3].id}`);
  await button(page, 'Back to moments').click();
  await button(page, 'Approve all').click();
  await expect(page.getByRole('tablist', { name: 'Moments to show' })).toHaveText('Pending0Approved3Hidden1');
  expect((await owner.moments(race)).map(({ nickname, state }) => `${nickname} ${state}`)).toEqual([
    'Ann hidden',
    'Cat approved',
    'Eve approved',
    'Fay approved',
  ]);
});

test('a dragged marker stays on the way back of an out-and-back course, and a time moves it too', async ({
  page,
  owner,
  server,
}) => {
  const race = await owner.createRace({ points: makePoints({ shape: 'out-and-back' }) });
  const cheer = await server.guestOf(race).cheer('Home straight!', writtenAt(32));
  await openApp(page, owner, `/app/races/${race.id}/moments/${cheer.id}`);
  await button(page, 'Move position').click();

  // The 2 km mark of the way out stands where the way back reaches 8 km.
  await page.getByRole('slider', { name: 'Position on the route' }).hover();
  const mark = await page.getByTestId('course-map').getByText('2', { exact: true }).boundingBox();
  await page.mouse.down();
  await page.mouse.move(mark.x + mark.width / 2, mark.y + mark.height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(shown(page, /^(7\.9|8\.0)\d km$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save position').click();
  await expect(shown(page, 'You moved it here.')).toBeVisible();
  expect(Math.abs((await owner.moments(race))[0].placedDistM - 8000)).toBeLessThan(110);

  await button(page, 'Move position').click();
  await page.getByRole('slider', { name: 'Distance from the start' }).click();
  await expect(shown(page, /^(4\.9|5\.0)\d km$/)).toBeVisible();
  await page.getByLabel('Or pick a time').fill('14:00');
  await expect(shown(page, 'Pick a time from 10:00 to 10:50')).toBeVisible();
  await expect(button(page, 'Save position')).toBeDisabled();
  await page.getByLabel('Or pick a time').fill('10:10');
  await button(page, 'Save position').click();
  await expect(shown(page, /^2\.\d km · 10:10$/)).toBeVisible();
  expect(await owner.moments(race)).toMatchObject([{ placedBy: 'owner', state: 'pending' }]);
});

test('moments are approved before the race has a route, and placed when it comes', async ({ page, owner, server }) => {
  const race = await owner.createRace({ points: null });
  await server.guestOf(race).cheer('Go!', writtenAt(25.5));
  await openApp(page, owner, momentsTab(race));
  await button(page, 'Approve: Cheer from Gran').click();
  await button(page, 'See approved moments').click();
  await expect(button(page, /^Cheer from Gran/)).toContainText('Waiting for your route');

  await button(page, 'Edit race').press('Enter');
  await chooseGpx(page, gpxFile(makeGpx()));
  await expect(shown(page, 'race.gpx')).toBeVisible();
  await button(page, 'Save race').click();
  await expect(button(page, /^Cheer from Gran/)).toContainText(/5\.\d km · 10:25Placed by time written/);
});

test('the owner’s own photo keeps its time, and a lost reply makes no duplicate', async ({ page, owner }, testInfo) => {
  const race = await owner.createRace();
  await loseNextReply(page, '**/moments');
  await openApp(page, owner, momentsTab(race));
  await chooseFiles(page, /^Add yours/, [
    { name: 'bridge.jpg', mimeType: 'image/jpeg', buffer: await makePhoto({ takenMs: minutesIn(40.5) }) },
    { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a picture') },
    { name: 'finish.mp4', mimeType: 'video/mp4', buffer: fs.readFileSync(writeClip(testInfo.outputPath())) },
  ]);
  await expect(button(page, /^Your clip/)).toBeVisible();
  await expect(shown(page, 'Couldn’t send, try again')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Don’t add notes.jpg').click();
  await button(page, 'Try again').click();
  await expect(shown(page, 'bridge.jpg')).toBeHidden();
  await expect(button(page, /^Your photo/)).toContainText('10:40');
  expect(await owner.moments(race)).toMatchObject([
    { kind: 'photo', state: 'approved', placedBy: 'capture', contributorId: null },
    { kind: 'clip', state: 'approved' },
  ]);
});

test('a long list draws only the rows in view, and keeps its place during a review', async ({
  page,
  owner,
  server,
}) => {
  const race = await owner.createRace();
  const guest = server.guestOf(race);
  for (let number = 1; number <= 80; number++) await guest.cheer(`Cheer ${number}`);
  await openApp(page, owner, momentsTab(race));
  await shown(page, 'Cheer 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(shown(page, 'Cheer 80')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await shown(page, 'Cheer 78').click();
  await expect(heading(page, 'Cheer from Gran')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, /Cheer 78/)).toBeInViewport();
  expect(await button(page, /^Cheer from/).count()).toBeLessThan(40);
});
