import path from 'node:path';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { filesUnder, startTestServer } from '../support';

export * from './sending';

/** One server for the file, and for each test a new owner with a published race and a guest. */
export function useRaceDay() {
  const day = {
    server: undefined,
    owner: undefined,
    race: undefined,
    guest: undefined,
    /** The race's files in the store, and in the holding folder. */
    stored: () => [...day.server.files.contents.keys()].filter((key) => key.startsWith(day.race.id)),
    held: () => filesUnder(path.join(day.server.ctx.holdingDir, day.race.id)),
    story: async () => (await day.server.nobody.get(day.race.shareUrl)).moments,
    statusOf: async (url) => (await day.server.nobody.call('GET', url)).status,
  };
  beforeAll(async () => {
    day.server = await startTestServer();
  });
  beforeEach(async () => {
    day.owner = await day.server.signIn();
    day.race = await day.owner.publishedRace();
    day.guest = day.server.guestOf(day.race);
  });
  afterAll(() => day.server.stop());
  return day;
}
