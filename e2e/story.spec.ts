import fs from 'node:fs';
import { decodeRouteView } from '@race-story/core';
import { makePhoto, makePoints, RACE_START_MS, startServerProcess } from '@race-story/server/testing';
import { distance } from '@turf/distance';
import sharp from 'sharp';
import { findLeaks } from '../apps/server/test/media/support/leaks';
import { openApp, pressAndConfirm } from './support/app';
import { expect, expectAccessible, test } from './support/fixtures';

const GONE = 'This story is no longer available';
const minutesIn = (minutes: number) => RACE_START_MS + minutes * 60_000;
const writtenAt = (minutes: number) => ({ capturedAt: new Date(minutesIn(minutes)).toISOString() });
const timelineOf = (page) => page.getByRole('region', { name: 'The day' });
const sidewaysOverflow = (page) => page.evaluate(() => document.documentElement.scrollWidth - screen.width);

test('acceptance check 5: the displayed photo and its download hold no location', async ({
  page,
  server,
  owner,
}, info) => {
  const race = await owner.publishedRace();
  const original = await makePhoto({ width: 2400, height: 1800 });
  await owner.approve(await server.guestOf(race).photo(original));

  await page.goto(race.shareUrl);
  await timelineOf(page).getByAltText('Photo from Gran').click();
  const viewer = page.getByRole('dialog');
  const displayed = await page.request.get(await viewer.getByAltText('Photo from Gran').getAttribute('src'));
  const downloading = page.waitForEvent('download');
  await viewer.getByRole('link', { name: 'Download' }).click();
  const download = await downloading;

  const [sentPath, displayedPath] = [info.outputPath('sent.jpg'), info.outputPath('displayed.jpg')];
  fs.writeFileSync(sentPath, original);
  fs.writeFileSync(displayedPath, await displayed.body());
  const [sent, ...served] = await findLeaks([sentPath, displayedPath, await download.path()]);
  expect(sent).toContain('GPS:GPSLatitude');
  expect(served).toEqual([[], []]);
  expect(await sharp(await download.path()).metadata()).toMatchObject({ width: 2400, height: 1800 });
  expect(download.suggestedFilename()).toMatch(/Riverside.*Gran.*\.jpg$/i);
});

test('acceptance check 6: the shared line starts and ends 200 m from the recorded ends', async ({ page, owner }) => {
  const points = makePoints();
  const race = await owner.publishedRace({ points });
  const metresFromEnds = async () => {
    await page.goto(race.shareUrl);
    await expect(page.getByRole('img', { name: 'Map of the route' })).toBeVisible();
    const { lat, lon } = decodeRouteView(JSON.parse(await page.locator('#page-props').textContent()).story.route);
    return [0, -1].map((end) => 1000 * distance([lon.at(end), lat.at(end)], [points.at(end).lon, points.at(end).lat]));
  };

  expect(Math.min(...(await metresFromEnds()))).toBeGreaterThanOrEqual(200);
  await owner.patch(`/races/${race.id}`, { trimEnds: false });
  expect(Math.max(...(await metresFromEnds()))).toBeLessThan(2);
});

test('acceptance check 7: a revoked link says so, as an unknown one does', async ({ page, context, server, owner }) => {
  const race = await owner.publishedRace();
  await owner.approve(await server.guestOf(race).photo());
  await page.goto(race.shareUrl);
  const picture = await timelineOf(page).getByAltText('Photo from Gran').getAttribute('src');

  const app = await context.newPage();
  await openApp(app, owner, `/app/races/${race.id}?tab=share`);
  await pressAndConfirm(app, 'Revoke link');

  const revoked = await page.reload();
  expect(revoked.status()).toBe(404);
  await expect(page.getByRole('heading', { name: GONE })).toBeVisible();
  expect((await page.request.get(picture)).status()).toBe(404);
  expect(await revoked.text()).toBe(await (await page.request.get('/story/no-such-link')).text());
  await expectAccessible(page);
});

test('the story tells the day in order, in the race’s time zone, and calls nobody else', async ({
  page,
  server,
  owner,
}) => {
  const race = await owner.publishedRace({ points: makePoints({ origin: { lat: 40.78, lon: -73.96 } }) });
  const guest = server.guestOf(race);
  await owner.approve(await guest.cheer('Well done', writtenAt(70)));
  await owner.approve(await guest.photo(await makePhoto({ takenMs: minutesIn(10) })));
  await owner.approve(await guest.cheer('Good luck', writtenAt(-15)));
  await guest.cheer('Not yet approved');
  const origins = new Set();
  const complaints = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  page.on('pageerror', (error) => complaints.push(error.message));

  const response = await page.goto(race.shareUrl);
  expect(response.headers()['x-robots-tag']).toContain('noindex');
  expect(response.headers()['content-security-policy']).toContain("default-src 'none'");
  expect(await response.text()).not.toContain('Not yet approved');
  await expect(page.getByRole('definition')).toHaveText(['50:00', '10.0 km', '5:00 /km', `${race.elevationGainM} m`]);
  await expect(timelineOf(page).getByRole('listitem')).toHaveText([
    /^Before the start04:45Good luck/,
    /^Start0.0 km · 05:00/,
    /^[12]\.\d km05:10 · \d:\d\d \/km · \d+ m high/,
    /^Halfway5.0 km/,
    /^Finish10.0 km · 05:5050:00/,
    /^After the finish06:10Well done/,
  ]);
  await expect(page.getByRole('region', { name: 'Cheers' }).getByRole('blockquote')).toHaveText([
    'Good luck',
    'Well done',
  ]);
  await page.getByText('Every kilometre').click();
  await expect(page.getByRole('rowheader')).toHaveCount(10);
  await expect(page.getByText('Made with Race Story')).toBeVisible();
  expect([...origins]).toEqual([server.url]);
  expect(complaints).toEqual([]);
  expect(await page.context().cookies()).toEqual([]);
  await expectAccessible(page);

  await page.goto((await owner.buyPro(race)).shareUrl);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(race.name);
  await expect(page.getByText('Race Story')).toHaveCount(0);
});

test('a long story leaves nothing out, and its tabs still reach the cheers', async ({ page, server, owner }) => {
  const race = await owner.publishedRace();
  const guest = server.guestOf(race);
  const texts = Array.from({ length: 70 }, (_, index) => `Cheer ${index}`);
  for (const [index, text] of texts.entries()) await owner.approve(await guest.cheer(text, writtenAt(index * 0.7)));

  await page.goto(race.shareUrl);
  await expect(page.locator('blockquote')).toHaveText([...texts, ...texts]);
  await page.getByRole('link', { name: 'Cheers' }).click();
  await expect(page.getByRole('heading', { name: 'Cheers' })).toBeInViewport();
});

test('markup and long words stay text, and fit the screen at 200% text', async ({ page, server, owner }) => {
  const name = `</title><b>${'W'.repeat(69)}`;
  const cheer = '</script><img src=x onerror="document.title=1"> مبروك 👨‍👩‍👧';
  const race = await owner.publishedRace({ name, finishSeconds: 100 * 3600 });
  await owner.approve(await server.guestOf(race, { nickname: '<i>Gran</i>' }).cheer(cheer));

  await page.goto(race.shareUrl);
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect(page.getByRole('button', { name: 'Play replay' })).toBeEnabled();
  await expect(page).toHaveTitle(`${name} · 100:00:00`);
  await expect(page.getByRole('blockquote')).toHaveText([cheer, cheer]);
  expect(await sidewaysOverflow(page)).toBe(0);
});

test('a track race with no times, no heights and nothing left of its line still has a story', async ({
  page,
  owner,
}) => {
  const laps = makePoints({ shape: 'laps', laps: 25, startMs: null }).map((point) => ({ ...point, eleM: null }));
  await page.goto((await owner.publishedRace({ points: laps })).shareUrl);

  await expect(page.getByText('There’s no map')).toBeVisible();
  await expect(page.getByRole('definition')).toHaveText(['50:00', '10.0 km', '5:00 /km']);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['The route', 'The day', 'Cheers']);
  await expectAccessible(page);
});

test('the demo is a finished story marked as a sample, and a second start finds it again', async ({ page }, info) => {
  const startDemo = () => startServerProcess({ args: ['--demo'], dataDir: info.outputPath('data') });
  const storyUrlOf = (demo) => /Sample story: +(\S+)/.exec(demo.output())[1];
  const first = await startDemo();
  await first.stop();
  const second = await startDemo();
  try {
    expect(new URL(storyUrlOf(second)).pathname).toBe(new URL(storyUrlOf(first)).pathname);
    await page.goto(storyUrlOf(second));
    await expect(page.getByText('Sample story.')).toBeVisible();
    await expect(page.getByText('6 photos, 1 clip and 6 cheers')).toBeVisible();
  } finally {
    await second.stop();
  }
});
