import fs from 'node:fs';
import { toRouteUpload } from '@race-story/core';
import { makePhoto, makePoints } from '@race-story/server/testing';
import { expectAccessible } from './support/fixtures';
import { expect, test } from './support/guest';
import { writeCameraPhoto, writeClip } from './support/guestFiles';

const jpeg = async (name, seed = 1) => ({ name, mimeType: 'image/jpeg', buffer: await makePhoto({ seed }) });

test('acceptance check 3: a guest with no account adds a cheer, and the owner has it as pending', async ({
  page,
  guest,
  owner,
  race,
  server,
}) => {
  await server.guestOf(race, { nickname: 'Somebody else' }).cheer('Not for other guests');
  await guest.open(race.inviteUrl, 'Gran');
  await expect(page.getByRole('heading', { name: 'Riverside 10K' })).toBeVisible();
  await expect(page.getByText('26 April 2026')).toBeVisible();
  await expect(page.getByText('Your uploads')).toBeVisible();

  await guest.sendCheer('Keep going!');
  await expect(guest.added).toBeVisible();
  await expect(guest.cheer).toHaveValue('');
  expect(await owner.moments(race)).toContainEqual(
    expect.objectContaining({ kind: 'cheer', nickname: 'Gran', text: 'Keep going!', state: 'pending' }),
  );

  await page.reload();
  await expect(guest.name).toHaveValue('Gran');
  await expect(guest.cards).toHaveText([/Keep going!/]);
  await expect(guest.added).toBeHidden();
});

test('a small upright copy is added first, placed by its capture time, and the full file replaces it', async ({
  guest,
  owner,
  race,
  line,
  folder,
}) => {
  const photo = await writeCameraPhoto(folder, { taken: '2026:04:26 11:20:00', offset: '+02:00', orientation: 6 });
  line.hangAfterBytes = 0;
  await guest.open(line.to(race.inviteUrl));
  await guest.files.setInputFiles(photo);
  await expect(guest.added).toBeVisible();
  await expect(guest.cards.getByRole('progressbar')).toBeVisible();

  const [small] = await owner.moments(race);
  expect(small).toMatchObject({ placedBy: 'capture', media: { fullSize: false } });
  expect(Date.parse(small.capturedAt)).toBe(Date.parse('2026-04-26T09:20:00Z'));
  expect(small.media.width / small.media.height).toBeCloseTo(3 / 4);
  await owner.approve(small);

  // The full file is stuck on the line, and a cheer must not wait behind it.
  await expect.poll(() => line.uploadedBytes).toBeGreaterThan(0);
  line.hangAfterBytes = Infinity;
  await guest.sendCheer('Ahead of the queue');
  await guest.expectAllSent(2);
  const full = (await owner.moments(race)).find(({ id }) => id === small.id);
  expect(full).toMatchObject({ state: 'approved', media: { fullSize: true, width: 1500, height: 2000 } });
});

test('photos sent before the GPX are placed when it comes, in the time zone of the route', async ({
  guest,
  owner,
  folder,
}) => {
  const race = await owner.createRace({ points: null, timeZone: 'Asia/Tokyo' });
  await guest.open(race.inviteUrl);
  await guest.files.setInputFiles([
    await writeCameraPhoto(folder, { seed: 1, taken: '2026:04:26 10:10:00' }),
    await writeCameraPhoto(folder, { seed: 2, taken: '2026:04:26 10:40:00' }),
  ]);
  await guest.expectAllSent(2);

  const london = makePoints({ origin: { lat: 51.5, lon: -0.12 } });
  await owner.put(`/races/${race.id}/route`, toRouteUpload(london));
  const moments = await owner.moments(race);
  expect(moments.map(({ placedBy }) => placedBy)).toEqual(['capture', 'capture']);
  expect(moments.map(({ placedDistM }) => Math.round(placedDistM / 1000)).sort()).toEqual([2, 8]);
});

test('a photo that the browser cannot decode is sent as it is', async ({ page, guest, owner, race, folder }) => {
  await page.addInitScript(() => {
    window.createImageBitmap = () => Promise.reject(new DOMException('Cannot decode', 'InvalidStateError'));
  });
  await guest.open(race.inviteUrl);
  await guest.files.setInputFiles(await writeCameraPhoto(folder));
  await expect(guest.added).toBeVisible();
  expect(await owner.moments(race)).toMatchObject([{ media: { fullSize: true, width: 2000 } }]);
});

test('pressing Send after a photo explains that the photo has gone already', async ({ page, guest, race, folder }) => {
  await guest.open(race.inviteUrl);
  await guest.files.setInputFiles(await writeCameraPhoto(folder, { width: 400, height: 300 }));
  await guest.send.click();
  await expect(page.getByText('Photos and clips go as soon as you choose them')).toBeVisible();
  await guest.expectAllSent(1);
});

test('photos chosen before a name wait for it, even across a reload', async ({ page, guest, owner, race }) => {
  await page.goto(race.inviteUrl);
  await guest.files.setInputFiles([await jpeg('one.jpg', 1), await jpeg('two.jpg', 2)]);
  await expect(guest.name).toBeFocused();
  await expect(guest.name).toHaveAccessibleDescription(/Add your name/);
  await expect(guest.cards).toHaveCount(2);

  await page.reload();
  await guest.name.fill('Grandad');
  await page.getByRole('button', { name: 'Continue with the 2 you chose' }).click();
  await guest.expectAllSent(2);
  expect(await owner.moments(race)).toMatchObject([{ nickname: 'Grandad' }, { nickname: 'Grandad' }]);
});

test('what is typed and chosen before the script arrives is kept', async ({ page, guest, owner, race }) => {
  let releaseScript;
  const scriptHeld = new Promise((resolve) => (releaseScript = resolve));
  await page.route('**/assets/*.js', (route) => scriptHeld.then(() => route.continue()));
  await page.goto(race.inviteUrl, { waitUntil: 'commit' });
  await guest.name.fill('Quick Ann');
  await guest.files.setInputFiles(await jpeg('early.jpg'));
  await guest.cheer.fill('Typed early');
  await expect(guest.send).toBeDisabled();

  releaseScript();
  await guest.expectAllSent(1);
  await expect(guest.cheer).toBeFocused();
  await guest.send.click();
  await guest.expectAllSent(2);
  expect((await owner.moments(race)).map(({ nickname, text }) => [nickname, text]).sort()).toEqual([
    ['Quick Ann', null],
    ['Quick Ann', 'Typed early'],
  ]);
});

test('type, size and length are checked before anything is sent', async ({ guest, race, line, folder }) => {
  const longClip = writeClip(folder, { seconds: 45 });
  const sized = (name, bytes) => {
    fs.writeFileSync(`${folder}/${name}`, '');
    fs.truncateSync(`${folder}/${name}`, bytes);
    return `${folder}/${name}`;
  };
  await guest.open(line.to(race.inviteUrl));
  await guest.files.setInputFiles([
    longClip,
    sized('huge.jpg', 25 * 2 ** 20 + 1),
    sized('huge.mp4', 100 * 2 ** 20 + 1),
    sized('results.pdf', 10),
    sized('empty.jpg', 0),
  ]);
  for (const message of ['lasts 45 seconds', 'up to 25 MB', 'up to 100 MB', 'isn’t a photo or a clip', 'is empty']) {
    await expect(guest.cards.filter({ hasText: message })).toBeVisible();
  }
  expect(line.requests.filter((request) => !request.startsWith('GET'))).toEqual([]);
});

test('markup, emoji and right-to-left text stay as they were typed', async ({ page, guest, owner }) => {
  const race = await owner.createRace({ name: '</script><b>Fun & "run"</b>' });
  const name = '<i>سلمى</i> 🏃🏽‍♀️';
  const family = '👨‍👩‍👧‍👦';
  const cheers = ['<img src=x onerror="alert(1)">\n&amp; more', 'כל הכבוד! 42', family.repeat(280)];
  await guest.open(race.inviteUrl, name);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(race.name);

  await guest.sendCheer(family.repeat(281));
  await expect(guest.cheer).toHaveAccessibleDescription(/Keep your cheer to 280 characters\s*281 of 280/);
  await expect(guest.cheer).toHaveValue(family.repeat(281));
  for (const cheer of cheers) await guest.sendCheer(cheer);
  await guest.expectAllSent(3);

  await page.reload();
  await expect(guest.name).toHaveValue(name);
  await expect(guest.cards).toContainText(cheers.toReversed());
  await expect(guest.cards.locator('img')).toHaveCount(0);
  await expect(page.getByText(cheers[1])).toHaveCSS('direction', 'rtl');
  const moments = await owner.moments(race);
  expect(moments.map(({ text }) => text).sort()).toEqual(cheers.toSorted());
  expect(moments[0].nickname).toBe(name);
});

test('a cheer can be sent and deleted with the keyboard alone', async ({ page, guest, owner, race }) => {
  const press = async (...keys) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await page.goto(race.inviteUrl);
  await press('Tab', 'A', 'l', 'Tab');
  await expect(guest.files).toBeFocused();
  await press('Tab', 'Tab', 'Enter', 'Tab', 'Tab', 'Tab', 'Tab', 'Enter');
  await expect(page.getByRole('status')).toContainText('Added');
  expect(await owner.moments(race)).toMatchObject([{ nickname: 'Al', text: 'Go, go, go! 🎉' }]);

  await press('Tab', 'Enter');
  await expect(page.getByRole('button', { name: 'Keep it' })).toBeFocused();
  await press('Escape');
  await expect(guest.cards.getByRole('button', { name: 'Delete' })).toBeFocused();
  await press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await press('Shift+Tab', 'Enter');
  await expect(guest.cards).toHaveCount(0);
  expect(await owner.moments(race)).toEqual([]);
});

test('the page passes axe, and fits a small phone at 200% text', async ({ page, guest, race }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await guest.open(race.inviteUrl);
  await guest.sendCheer(`W${'o'.repeat(80)}!`);
  await guest.files.setInputFiles([await jpeg('one.jpg'), { ...(await jpeg('a.pdf')), mimeType: 'application/pdf' }]);
  await expect(guest.cards.filter({ hasText: 'Sent' })).toHaveCount(2);
  await guest.send.click();
  await expectAccessible(page);

  await page.setViewportSize({ width: 320, height: 568 });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  const misfits = await page.locator('button, a, input, textarea, label, h1, h2, p').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const tooSmall = element.matches('button, a, input, textarea') && Math.min(width, height) < 44;
        return left < 0 || right > 320 || tooSmall;
      })
      .map((element) => element.outerHTML),
  );
  expect(misfits).toEqual([]);

  await guest.cards.last().getByRole('button', { name: 'Delete' }).click();
  await expectAccessible(page);
});
