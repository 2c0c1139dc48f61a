import fs from 'node:fs';
import { RACE_START_MS } from '@race-story/server/testing';
import { expect, guestOn, test } from './support/guest';
import { writeCameraPhoto, writeClip } from './support/guestFiles';

const MB = 2 ** 20;
const GAVE_UP = "Couldn't send, try again";
const isMomentPost = (request) => /^POST .*\/moments$/.test(request);
const count = (line, pattern) => line.requests.filter((request) => pattern.test(request)).length;

/** Skips the page's pauses between retries until a check passes. Needs `page.clock.install()`. */
function hurry(page, check) {
  return expect(async () => {
    await page.clock.fastForward(1000);
    expect(await check()).toBe(true);
  }).toPass({ intervals: [50], timeout: 60_000 });
}

test('offline then back: everything waits, and a cheer keeps the time it was written', async ({
  page,
  context,
  guest,
  owner,
  race,
  folder,
}) => {
  await page.clock.install({ time: RACE_START_MS + 20 * 60_000 });
  // The signal goes before the page has fetched the parts that photos need.
  await page.route(/assets\/(captureTime|resumable)/, (route) => route.abort(), { times: 2 });
  await guest.open(race.inviteUrl);
  await context.setOffline(true);
  await guest.sendCheer('Written with no signal');
  await guest.files.setInputFiles(await writeCameraPhoto(folder, { taken: '2026:04:26 09:05:00', offset: '+00:00' }));
  await hurry(page, async () => (await page.getByText(GAVE_UP).count()) === 2);
  await expect(guest.added).toBeHidden();

  await page.clock.fastForward('25:00');
  await page.unrouteAll();
  await context.setOffline(false);
  await guest.expectAllSent(2);
  const moments = await owner.moments(race);
  expect(moments.map(({ kind, placedDistM }) => [kind, Math.round(placedDistM / 1000)]).sort()).toEqual([
    ['cheer', 4],
    ['photo', 1],
  ]);
});

test('a failing server gets three retries, then the guest gets a button that works', async ({
  page,
  guest,
  owner,
  race,
  line,
}) => {
  await page.clock.install();
  await guest.open(line.to(race.inviteUrl));
  line.fault = (request) => isMomentPost(request) && 503;
  await guest.sendCheer('Keep going!');
  await hurry(page, () => page.getByText(GAVE_UP).isVisible());
  await expect(page.getByText(GAVE_UP)).toBeInViewport();
  await page.clock.fastForward('10:00');
  expect(count(line, /^POST/)).toBe(4);

  line.fault = () => undefined;
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(guest.added).toBeVisible();
  expect(await owner.moments(race)).toHaveLength(1);
});

test('a request or an upload that hangs is dropped and tried again', async ({ page, guest, race, line, folder }) => {
  await page.clock.install();
  await guest.open(line.to(race.inviteUrl));
  line.fault = (request) => isMomentPost(request) && count(line, /^POST/) === 1 && 'hang';
  await guest.sendCheer('Keep going!');
  await hurry(page, () => guest.added.isVisible());

  line.fault = (request) => request.startsWith('PATCH') && count(line, /^PATCH/) === 1 && 'hang';
  await guest.files.setInputFiles(writeClip(folder));
  await hurry(page, () => count(line, /^PATCH/) > 1);
  await guest.expectAllSent(2);
});

test('a lost reply makes no duplicate, and no file is sent again', async ({ guest, owner, race, line, folder }) => {
  const files = [await writeCameraPhoto(folder), writeClip(folder)];
  await guest.open(line.to(race.inviteUrl));
  // Each call that makes or completes a moment is heard by the server, and loses its first answer.
  let calls = 0;
  line.fault = (request) => (isMomentPost(request) || request.startsWith('PUT')) && calls++ % 2 === 0 && 'loseReply';
  await guest.sendCheer('Only once');
  await guest.expectAllSent(1);
  await guest.files.setInputFiles(files[0]);
  await guest.expectAllSent(2);
  await guest.files.setInputFiles(files[1]);
  await guest.expectAllSent(3);

  expect(calls).toBe(8);
  expect((await owner.moments(race)).map(({ kind }) => kind).sort()).toEqual(['cheer', 'clip', 'photo']);
  expect(line.uploadedBytes).toBe(files.reduce((bytes, file) => bytes + fs.statSync(file).size, 0));
});

test('a reload in mid-upload goes on where it stopped, with the screen held awake', async ({
  page,
  guest,
  owner,
  race,
  line,
  folder,
}) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => (window.wakeLocks++, { release: async () => window.wakeLocks-- });
  });
  line.hangAfterBytes = 4 * MB;
  await guest.open(line.to(race.inviteUrl));
  await guest.files.setInputFiles(writeClip(folder, { bytes: 8 * MB }));
  await guest.cheer.fill('Half written');
  await expect.poll(() => line.uploadedBytes).toBeGreaterThan(4 * MB);
  await expect(guest.added).toBeHidden();
  expect(await page.evaluate(() => window.wakeLocks)).toBe(1);

  line.hangAfterBytes = Infinity;
  // A passing fault on the question "how much have you got?" must not send the clip back to its first byte.
  line.fault = (request) => request.startsWith('HEAD') && count(line, /^HEAD/) === 1 && 502;
  await page.reload();
  await expect(guest.added).toBeVisible();
  await expect(guest.cheer).toHaveValue('Half written');
  expect(await owner.moments(race)).toMatchObject([{ kind: 'clip' }]);
  expect(line.uploadedBytes).toBeLessThan(9 * MB);
  await expect.poll(() => page.evaluate(() => window.wakeLocks)).toBe(0);
});

test('a clip cut off five times arrives, as one upload', async ({ page, guest, owner, race, line, folder }) => {
  await page.clock.install();
  line.cutAtBytes = [2.2, 4.4, 6.6, 8.8, 11].map((megabytes) => megabytes * MB);
  await guest.open(line.to(race.inviteUrl));
  await guest.files.setInputFiles(writeClip(folder, { bytes: 12 * MB }));
  await hurry(page, () => line.requests.some(isMomentPost));
  await expect(guest.added).toBeVisible();

  expect([line.cutAtBytes, count(line, /^POST \/uploads/)]).toEqual([[], 1]);
  await expect.poll(() => owner.moments(race)).toMatchObject([{ kind: 'clip', media: { status: 'ready' } }]);
});

test('a second tab takes an upload over instead of sending it too', async ({
  context,
  guest,
  owner,
  race,
  line,
  folder,
}) => {
  line.hangAfterBytes = 2 * MB;
  await guest.open(line.to(race.inviteUrl));
  await guest.files.setInputFiles(writeClip(folder, { bytes: 8 * MB }));
  await expect.poll(() => line.uploadedBytes).toBeGreaterThan(2 * MB);

  line.hangAfterBytes = Infinity;
  const secondTab = await context.newPage();
  await secondTab.goto(line.to(race.inviteUrl));
  await guestOn(secondTab).expectAllSent(1);
  await guest.expectAllSent(1);
  expect(await owner.moments(race)).toHaveLength(1);
  expect(line.requests.filter(isMomentPost)).toHaveLength(1);
  expect(line.uploadedBytes).toBeLessThan(9 * MB);
});

test('a full race says so, keeps the words and is not asked again', async ({ page, guest, server, race, line }) => {
  for (let guests = 0; guests < 10; guests++) await server.guestOf(race).cheer();
  const { message } = await server
    .guestOf(race)
    .cheer()
    .catch((error) => error);
  await page.clock.install();
  await guest.open(line.to(race.inviteUrl));
  await guest.sendCheer('One too many');
  await expect(guest.cards).toContainText(message.split(' 409 ')[1]);

  await page.clock.fastForward('01:00');
  await page.reload();
  await expect(guest.cards).toContainText('One too many');
  await expect(guest.added).toBeHidden();
  expect(line.requests.filter(isMomentPost)).toHaveLength(1);
});
