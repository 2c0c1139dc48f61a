import { palette } from '@race-story/core';
import { makePoints } from '@race-story/server/testing';
import sharp from 'sharp';
import { answerPaymentSheet, button, download, expectAccessible, openApp, shown } from './support/app';
import { expect, test } from './support/fixtures';

const choose = (page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const plain = (background: string) => sharp({ create: { width: 1600, height: 1200, channels: 3, background } });

/** The share of a picture's pixels, or of an area's, that have this colour. */
async function shareOf(colour: string, picture: Buffer, area?): Promise<number> {
  const wanted = Buffer.from(colour.slice(1), 'hex');
  const pixels = await (area ? sharp(picture).extract(area) : sharp(picture)).removeAlpha().raw().toBuffer();
  let matches = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (wanted.every((level, channel) => Math.abs(pixels[at + channel] - level) < 12)) matches++;
  }
  return (3 * matches) / pixels.length;
}

test('acceptance check 9: paying gives the Pro badge, music and cards with no mark', async ({ page, owner }) => {
  const race = await owner.publishedRace();
  const besideTheTime = { left: 740, top: 860, width: 300, height: 160 };
  const markInk = async () => shareOf(palette.navy, await download(page, 'Export card'), besideTheTime);
  await openApp(page, owner, `/app/races/${race.id}?tab=share`);
  await button(page, 'Make a card').click();
  expect(await markInk()).toBeGreaterThan(0.2);

  await button(page, 'Remove the mark with Pro').click();
  await answerPaymentSheet(page, /^Pay/);
  expect(await markInk()).toBe(0);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(shown(page, 'Pro')).toBeVisible();
  await button(page, 'Play replay').click();
  await button(page, 'Choose music').click();
  await choose(page, 'Home Straight');
  await expect.poll(() => owner.get(`/races/${race.id}`)).toMatchObject({ isPro: true, musicTrackId: 'home-straight' });
});

test('both templates export at both sizes, with a long name and only an approved photo', async ({
  page,
  owner,
  server,
}) => {
  const [approvedColour, pendingColour] = ['#c020c0', '#ff8000'];
  const race = await owner.createRace({ name: 'W'.repeat(80) });
  const guest = server.guestOf(race);
  await guest.photo(await plain(pendingColour).jpeg().toBuffer());
  await owner.approve(await guest.photo(await plain(approvedColour).jpeg().toBuffer()));
  await openApp(page, owner, `/app/races/${race.id}/cards`);
  const preview = page.getByTestId('share-card');
  const heightOf = async (part) => (await part.boundingBox()).height;

  for (const template of ['Route', 'Photo']) {
    for (const [size, height] of Object.entries({ Square: 1080, Story: 1920 })) {
      await choose(page, template);
      await choose(page, size);
      await expect
        .poll(async () => (await heightOf(preview.getByText(race.name))) / (await heightOf(preview)))
        .toBeLessThan(0.15);
      const card = await download(page, 'Export card');
      expect(await sharp(card).metadata()).toMatchObject({ width: 1080, height });
      expect(await shareOf(pendingColour, card)).toBe(0);
      expect((await shareOf(approvedColour, card)) > 0.4).toBe(template === 'Photo');
    }
  }
  await expectAccessible(page);
});

test('a card draws no route that the trim hides', async ({ page, owner }) => {
  const race = await owner.createRace({ points: makePoints({ shape: 'laps', laps: 25 }) });
  const routeRoom = { left: 400, top: 360, width: 620, height: 320 };
  const routeInk = async () => shareOf(palette.lime, await download(page, 'Export card'), routeRoom);
  await openApp(page, owner, `/app/races/${race.id}/cards`);
  expect(await routeInk()).toBe(0);

  await owner.patch(`/races/${race.id}`, { trimEnds: false });
  await page.reload();
  await expect.poll(routeInk).toBeGreaterThan(0.01);
});
