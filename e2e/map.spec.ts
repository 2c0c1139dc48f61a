import { decodeRouteView } from '@race-story/core';
import { startServerProcess } from '@race-story/server/testing';
import { button } from './support/app';
import { expect, test } from './support/fixtures';
import { standInForGoogle } from './support/googleStandIn';
import { centreOf, dragAcross, PLAYERS, visitRace } from './support/replay';
import { stageRace } from './support/replayRaces';

let keyed;
test.beforeAll(async () => {
  keyed = await startServerProcess({ env: { GOOGLE_MAPS_API_KEY: 'a-test-key' } });
});
test.afterAll(() => keyed.stop());

async function openMap(page, player: string, server, behaviour: string) {
  const outside = await standInForGoogle(page.context(), behaviour);
  const race = await stageRace(server);
  await visitRace(page, player, race);
  await button(page, 'Play replay').click();
  const stage = page.getByTestId('replay-stage');
  const backdrop = stage.locator('iframe');
  const inBackdrop = (read) => backdrop.contentFrame().locator('html').evaluate(read);
  const hasTiles = () => backdrop.evaluate((frame) => frame.checkVisibility({ opacityProperty: true }));
  return { outside, race, stage, backdrop, inBackdrop, hasTiles };
}

for (const player of PLAYERS) {
  test.describe(`the map in the ${player}`, () => {
    test('shows tiles with their credits uncovered, and tells Google only the camera', async ({ page }) => {
      const { outside, race, stage, backdrop, inBackdrop, hasTiles } = await openMap(page, player, keyed, 'load');
      await expect.poll(hasTiles).toBe(true);
      for (const name of ['Google', 'Terms']) {
        const { x, y } = await centreOf(backdrop.contentFrame().getByText(name));
        await page.mouse.click(x, y);
        await expect.poll(() => inBackdrop(() => location.hash)).toBe(`#${name}`);
      }
      await button(stage, 'Zoom in').click();
      await expect.poll(() => inBackdrop(() => window.views.at(-1).zoom - window.views[0].zoom)).toBeCloseTo(1);

      const inReach = await inBackdrop(() => [location.href, document.referrer, document.cookie, { ...localStorage }]);
      const known = JSON.stringify([outside, inReach]);
      expect(known).toContain('a-test-key');
      for (const secret of [race.id, race.shareToken, race.owner.token]) expect(known).not.toContain(secret);
      const { lat, lon } = decodeRouteView((await keyed.nobody.get(race.shareUrl)).route);
      const isOnRoute = (view) =>
        lat.some((north, index) => Math.hypot(north - view.lat, lon[index] - view.lng) < 1e-4);
      expect((await inBackdrop(() => window.views)).filter(isOnRoute)).toEqual([]);
    });

    for (const [behaviour, when] of Object.entries({
      refuse: 'the key is refused',
      stall: 'no tile arrives',
      unreachable: 'Google is out of reach',
    })) {
      test(`plays on the plain ground when ${when}`, async ({ page }) => {
        const { inBackdrop, hasTiles } = await openMap(page, player, keyed, behaviour);
        const hasTried = behaviour === 'unreachable' ? () => 'google' in window : () => 'views' in window;
        await expect.poll(() => inBackdrop(hasTried)).toBe(true);
        const distance = page.getByTestId('replay-distance');
        await expect(distance).not.toHaveText(await distance.textContent());
        expect(await hasTiles()).toBe(false);
      });
    }

    test('pans, pinches and fits, and with no key contacts nobody', async ({ page, server }) => {
      const { outside, stage } = await openMap(page, player, server, 'load');
      await button(page, 'Pause').click();
      await dragAcross(page, page.getByRole('slider'), 0.2, 0.5);
      await expect(page.getByTestId('replay-distance')).toHaveText('5.0 km');
      const middle = await centreOf(stage);
      const dotX = async () => (await centreOf(page.getByTestId('replay-dot'))).x - middle.x;
      const fitted = await dotX();
      async function fit() {
        await button(stage, /Fit the route|Show the whole route/).click();
        await expect.poll(dotX).toBeCloseTo(fitted);
      }

      await dragAcross(page, stage, 0.4, 0.6);
      await expect.poll(dotX).toBeGreaterThan(fitted + 40);
      await fit();

      const cdp = await page.context().newCDPSession(page);
      for (let reach = 40; reach <= 140; reach += 10) {
        const touchPoints = [-1, 1].map((side, id) => ({ id, x: middle.x + side * reach, y: middle.y }));
        await cdp.send('Input.dispatchTouchEvent', { type: reach === 40 ? 'touchStart' : 'touchMove', touchPoints });
      }
      await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await expect.poll(async () => (await dotX()) / fitted).toBeGreaterThan(1.8);
      await fit();
      expect([outside, page.frames().length]).toEqual([[], 1]);
    });
  });
}
