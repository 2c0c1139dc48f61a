import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { startTestServer } from './support';

const MINUTE = 60_000;
let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function ownerWithRace(notificationsEnabled) {
  const owner = await server.signIn();
  if (notificationsEnabled) await owner.patch('/me', { notificationsEnabled, pushToken: 'device-1' });
  const race = await owner.createRace();
  /** The alerts' texts, once no alert is due or being sent. */
  async function settledAlerts() {
    await vi.waitFor(async () => {
      const jobs = await server.ctx.db.selectFrom('jobs').selectAll().where('raceId', '=', race.id).execute();
      expect(jobs.filter((job) => job.lease || job.runAt <= server.ctx.now().toISOString())).toEqual([]);
    }, 20_000);
    return (await owner.get('/me/alerts')).alerts.map((alert) => alert.body);
  }
  return { owner, race, guest: server.guestOf(race), settledAlerts };
}

describe('alerts', () => {
  it('are off until the owner turns them on', async () => {
    const { guest, settledAlerts } = await ownerWithRace(false);
    await guest.cheer();
    expect(await settledAlerts()).toEqual([]);
  });

  it('go at once, then at most every five minutes in a batch', async () => {
    const { guest, settledAlerts } = await ownerWithRace(true);
    await guest.cheer();
    expect(await settledAlerts()).toEqual(['1 new moment']);
    await Promise.all([guest.cheer(), guest.cheer(), guest.photo()]);
    server.advanceClock(4 * MINUTE);
    expect(await settledAlerts()).toEqual(['1 new moment']);
    server.advanceClock(MINUTE);
    expect(await settledAlerts()).toEqual(['1 new moment', '3 new moments']);
  });

  it('drop a waiting batch when they are turned off', async () => {
    const { owner, guest, settledAlerts } = await ownerWithRace(true);
    await guest.cheer();
    await settledAlerts();
    await guest.cheer();
    await owner.patch('/me', { notificationsEnabled: false });
    server.advanceClock(5 * MINUTE);
    expect(await settledAlerts()).toEqual(['1 new moment']);
  });

  it('are sent again when the sender fails, and go away once shown', async () => {
    const { owner, race, guest, settledAlerts } = await ownerWithRace(true);
    const send = vi.spyOn(server.ctx.push, 'send').mockRejectedValueOnce(new Error('The push service is away'));
    await guest.cheer();
    await settledAlerts();
    server.advanceClock(MINUTE);
    expect(await settledAlerts()).toEqual(['1 new moment']);
    expect(send).toHaveBeenLastCalledWith('device-1', race.name, '1 new moment', { raceId: race.id });
    await owner.delete(`/me/alerts/${(await owner.get('/me/alerts')).alerts[0].id}`);
    expect(await settledAlerts()).toEqual([]);
  });
});
