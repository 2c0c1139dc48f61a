import { button, openApp } from './app';
import { expect } from './fixtures';

export const PLAYERS = ['story page', 'app'];
const TWO_FRAMES_MS = 32;

export async function visitRace(page, player: string, race) {
  if (player === 'story page') await page.goto(race.shareUrl);
  else await openApp(page, race.owner, new URL(`/app/races/${race.id}`, race.shareUrl).href);
  await expect(button(page, 'Play replay')).toBeEnabled({ timeout: 60_000 });
}

/** Presses "Play replay" under a stopped clock. Resolves to the function that lets time pass until `ms` after that. */
export async function pressPlay(page) {
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 10_000);
  await button(page, 'Play replay').click();
  let nowMs = 0;
  await expect(async () => {
    // The app measures its screen in a timer.
    await page.clock.runFor(1);
    nowMs += 1;
    expect(await page.getByTestId('replay-stage').locator('> *').count()).toBeGreaterThan(0);
  }).toPass();

  async function passUntil(ms: number) {
    await page.clock.fastForward(Math.max(ms - nowMs - TWO_FRAMES_MS * 2, 0));
    await page.clock.runFor(TWO_FRAMES_MS);
    await page.clock.runFor(TWO_FRAMES_MS);
    nowMs = ms;
  }
  await passUntil(100);
  return passUntil;
}

export async function startReplay(page, player: string, race) {
  await page.clock.install();
  await visitRace(page, player, race);
  return pressPlay(page);
}

/** Like `expect.poll`, and each try first lets the stopped clock draw a frame. */
export const expectDrawn = (page, read) => expect.poll(() => page.clock.runFor(16).then(read));

export const popupOf = (page, moment) => page.locator(`[data-popup-moment="${moment.id}"]`);

export const distanceShown = (page) => () => page.getByTestId('replay-distance').textContent();

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags across an element, between two fractions of its width. */
export async function dragAcross(page, locator, from: number, to: number) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * from, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * to, y + height / 2, { steps: 6 });
  await page.mouse.up();
}
