import fs from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { newInstallation } from './faults/processes';
import { readWhole } from './support';

// The first release wrote this folder from generated inputs, and the JSON file is what it read back from it. Then the
// session was given a readable token, the zip no expiry, and the waiting alert a time in the past.
// Neither is ever made again: a later format must open them as they are.
const FOLDER = path.join(import.meta.dirname, 'fixtures/format-001');
const SESSION = 'the-owners-session';

it('opens a data folder of the first format whole, and carries on with it', async () => {
  const { race, user, purchases, route, moments, exports } = JSON.parse(fs.readFileSync(`${FOLDER}.json`, 'utf8'));
  const installation = await newInstallation();
  fs.cpSync(FOLDER, installation.dataDir, { recursive: true });
  const server = await installation.serve();

  const approved = moments.filter(({ state }) => state === 'approved').map(({ id, media }) => ({ id, media }));
  expect(await readWhole(server, SESSION, race.id)).toMatchObject([
    race,
    user,
    { purchases },
    { whole: route },
    { moments },
    { exports },
    { moments: approved },
  ]);
  const alerts = async () => (await server.ownerWith(SESSION).get('/me/alerts')).alerts;
  await expect.poll(alerts, { timeout: 20_000 }).toHaveLength(2);

  const guest = server.guestOf(race, { secret: 'the-guest-who-sent-the-clip' });
  const clip = moments.find(({ kind }) => kind === 'clip');
  expect((await guest.send({ kind: 'cheer', text: 'Again' }, { 'idempotency-key': 'clip' })).id).toBe(clip.id);
  expect((await guest.photo()).contributorId).toBe(clip.contributorId);
  expect((await server.signIn(user.email)).user).toMatchObject(user);
});
