import { button } from './support/app';
import { expect, test } from './support/fixtures';
import { distanceShown, dragAcross, expectDrawn, PLAYERS, startReplay } from './support/replay';
import { stageRace } from './support/replayRaces';

const WITH_MUSIC = { pro: true, musicTrackId: 'steady-stride' };

// Neither player puts its audio element in the page.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      Object.assign(window, { music: this, musicFromSec: this.currentTime });
      return play.call(this);
    };
  }),
);

for (const player of PLAYERS) {
  test(`a Pro race's music follows pause, scrub and mute in the ${player}, and fades`, async ({ page, server }) => {
    const passUntil = await startReplay(page, player, await stageRace(server, WITH_MUSIC));
    const expectMusic = (expression: string) => expectDrawn(page, () => page.evaluate(`window.music && ${expression}`));
    const expectHeard = (isHeard: boolean) => expectMusic('!music.paused && !music.muted').toBe(isHeard);
    await expectHeard(true);
    await expectMusic('music.loop').toBe(true);
    await button(page, 'Pause').click();
    await expectHeard(false);
    await dragAcross(page, page.getByRole('slider'), 0.1, 0.5);
    await expectDrawn(page, distanceShown(page)).toBe('5.0 km');
    await button(page, 'Play').click();
    await expectMusic('Math.round(musicFromSec)').toBe(30);
    await button(page, /^Mute/).click();
    await expectHeard(false);
    await button(page, /^Unmute/).click();
    await expectHeard(true);
    await passUntil(28_600);
    await expectMusic('music.volume').toBeLessThan(0.4);
    await passUntil(31_000);
    await expectHeard(false);
  });

  test(`a free race is silent in the ${player}`, async ({ page, server }) => {
    const race = await stageRace(server);
    const refusal = await race.owner.call('PATCH', `/races/${race.id}`, { musicTrackId: 'first-light' });
    expect(refusal.status).toBeGreaterThanOrEqual(400);
    await (
      await startReplay(page, player, race)
    )(6000);
    await expectDrawn(page, distanceShown(page)).toBe('1.0 km');
    expect(await page.evaluate('window.music')).toBeUndefined();
    await expect(button(page, /^Mute/)).toHaveCount(0);
  });

  test(`the ${player} plays on when the music fails`, async ({ page, server }) => {
    await page.route(/steady-stride/, (route) => route.abort());
    const passUntil = await startReplay(page, player, await stageRace(server, WITH_MUSIC));
    await passUntil(6000);
    await expectDrawn(page, distanceShown(page)).toBe('1.0 km');
    await expectDrawn(page, () => button(page, /^Mute/).count()).toBe(0);
  });
}
