import { makePoints } from '@race-story/server/testing';
import { makeClip } from '../apps/server/test/moments/sending';
import { button } from './support/app';
import { expect, expectAccessible, test } from './support/fixtures';
import {
  centreOf,
  distanceShown,
  dragAcross,
  expectDrawn,
  PLAYERS,
  popupOf,
  pressPlay,
  startReplay,
  visitRace,
} from './support/replay';
import { stageRace } from './support/replayRaces';

for (const player of PLAYERS) {
  test.describe(`the replay in the ${player}`, () => {
    for (const [distanceM, runMs] of [
      [10_000, 60_000],
      [42_195, 120_000],
    ]) {
      test(`covers ${distanceM} m in ${runMs / 1000} s`, async ({ page, server }) => {
        const race = await stageRace(server, { points: makePoints({ distanceM }), trimEnds: true });
        const passUntil = await startReplay(page, player, race);
        await passUntil(runMs - 200);
        await expect(button(page, 'Pause')).toBeVisible();
        await expect(button(page, 'Play again')).toBeHidden();
        await passUntil(runMs + 100);
        await expect(page.getByTestId('replay-end')).toContainText('50:00');
      });
    }

    test('shows a moment for 3 s as the dot passes, loads it just before, and passes over a lost file', async ({
      page,
      server,
    }) => {
      const race = await stageRace(server, { moments: [3000, 6000, 6000].map((atM) => ({ atM, kind: 'photo' })) });
      const [lone, lost, kept] = race.moments;
      const fetched = [];
      page.on('request', (request) => fetched.push(request.url()));
      await page.route(new RegExp(`${lost.id}.*thumb`), (route) => route.fulfill({ status: 404 }));
      const passUntil = await startReplay(page, player, race);
      await passUntil(15_000);
      await expect.poll(() => fetched.join()).toContain(lone.id);
      for (const [ms, count] of [
        [17_950, 0],
        [18_100, 1],
        [20_950, 1],
        [21_100, 0],
      ]) {
        await passUntil(ms);
        await expect(popupOf(page, lone)).toHaveCount(count);
      }
      await passUntil(37_000);
      await expect(popupOf(page, kept)).toBeVisible();
      await expect(popupOf(page, lost)).toHaveCount(0);
    });

    test('scrubs both ways, by the scrubber, the profile and the keys', async ({ page, server }) => {
      const race = await stageRace(server, { moments: [{ atM: 4800 }] });
      await startReplay(page, player, race);
      await page.getByRole('slider').focus();
      await page.keyboard.press('Space');
      await expect(button(page, 'Play')).toBeVisible();
      await dragAcross(page, page.getByRole('slider'), 0.1, 0.5);
      await expectDrawn(page, distanceShown(page)).toBe('5.0 km');
      await expect(popupOf(page, race.moments[0])).toBeVisible();
      const halfway = await centreOf(page.getByTestId('replay-dot'));

      for (const [key, distance] of [
        ['ArrowRight', '5.8 km'],
        ['ArrowLeft', '5.0 km'],
        ['ArrowRight', '5.8 km'],
      ]) {
        await page.keyboard.press(key);
        await expectDrawn(page, distanceShown(page)).toBe(distance);
      }
      await expect(popupOf(page, race.moments[0])).toHaveCount(0);
      await dragAcross(page, page.getByTestId('replay-profile'), 0.9, 0.2);
      await expectDrawn(page, distanceShown(page)).toBe('2.0 km');
      await dragAcross(page, page.getByRole('slider'), 0.9, 0.5);
      await expectDrawn(page, () => centreOf(page.getByTestId('replay-dot'))).toEqual(halfway);
    });

    test('plays a clip muted in its popup, and with sound once tapped', async ({ page, server }) => {
      const race = await stageRace(server, { moments: [{ atM: 1000, kind: 'clip', file: makeClip() }] });
      await expect.poll(async () => (await race.owner.moments(race))[0].media.status).toBe('ready');
      const passUntil = await startReplay(page, player, race);
      await passUntil(7200);
      const popup = popupOf(page, race.moments[0]);
      await expect(popup.locator('video')).toHaveJSProperty('muted', true);
      await popup.click();
      const viewer = page.getByLabel('Clip from Gran', { exact: true }).filter({ has: button(page, 'Close') });
      await expect(viewer.locator('video')).toHaveJSProperty('muted', false);
      await passUntil(20_000);
      await expectDrawn(page, distanceShown(page)).toBe('1.2 km');
      await button(viewer, 'Close').click();
      await expectDrawn(page, () => button(page, 'Pause').isVisible()).toBe(true);
    });

    test('has a finish-line sequence that can be skipped, then the end card', async ({ page, server }) => {
      const moments = Array.from({ length: 30 }, (_, index) => ({ atM: 10_000, nickname: index % 2 ? 'Jo' : 'Mum' }));
      const passUntil = await startReplay(page, player, await stageRace(server, { moments }));
      await passUntil(61_500);
      await expect(page.locator('[data-popup-moment]')).toHaveCount(8);
      await button(page, 'Pause').click();
      await page.clock.resume();
      await expectAccessible(page);
      await button(page, 'Skip').click();
      await expect(page.getByTestId('replay-end')).toContainText(/Riverside 10K.*50:00.*Mum.*Jo/);
      await page.waitForFunction(() => document.getAnimations().length === 0);
      await expectAccessible(page);
      await button(page, 'Play again').click();
      await expect(page.getByTestId('replay-end')).toBeHidden();
      await expect(button(page, 'Pause')).toBeVisible();
      await button(page, 'Close replay').click();
      await expect(button(page, 'Play replay')).toBeInViewport();
    });

    test('survives rotation, and pauses in the background', async ({ page, server }) => {
      const race = await stageRace(server, { moments: [{ atM: 4800 }] });
      const passUntil = await startReplay(page, player, race);
      await passUntil(30_000);
      await page.evaluate(() => {
        Object.defineProperties(document, { hidden: { value: true }, visibilityState: { value: 'hidden' } });
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await expect(button(page, 'Play')).toBeVisible();
      await page.setViewportSize({ width: 844, height: 390 });
      await passUntil(45_000);
      await page.clock.resume();
      await expect(page.getByTestId('replay-distance')).toHaveText('5.0 km');
      await expect(popupOf(page, race.moments[0])).toBeInViewport({ ratio: 0.95 });
      await expect(page.getByTestId('replay-dot')).toBeInViewport({ ratio: 0.95 });
    });

    test('with reduced motion keeps its length, and neither animates popups nor starts clips', async ({
      page,
      server,
    }) => {
      const race = await stageRace(server, { moments: [{ atM: 1000, kind: 'clip', file: makeClip() }] });
      await page.emulateMedia({ reducedMotion: 'reduce' });
      const passUntil = await startReplay(page, player, race);
      await passUntil(6100);
      const popup = popupOf(page, race.moments[0]);
      await expect(popup).toBeVisible();
      await expect(popup.locator('video')).toHaveCount(0);
      expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
    });

    test('plays its moments where the whole route is hidden', async ({ page, server }) => {
      const points = makePoints({ shape: 'laps', laps: 12, distanceM: 5000 });
      const race = await stageRace(server, { points, trimEnds: true, moments: [{ atM: 2500 }] });
      await (
        await startReplay(page, player, race)
      )(31_000);
      await expect(popupOf(page, race.moments[0])).toBeVisible();
      await expect(page.getByTestId('replay-dot')).toHaveCount(0);
    });
  });
}

test('the app replays a cached race with the server out of reach', async ({ page, server }) => {
  const race = await stageRace(server, { moments: [{ atM: 4800 }] });
  await page.clock.install();
  await visitRace(page, 'app', race);
  for (const text of ['polyline', race.moments[0].id]) {
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
  }
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(button(page, 'Play replay')).toBeVisible();
  await (
    await pressPlay(page)
  )(30_000);
  await expect(popupOf(page, race.moments[0])).toContainText('Keep going!');
});
