import { decodeRouteView, measureRoute, toRouteUpload } from '@race-story/core';
import { raceSchema, storySchema } from '@race-story/core/api';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { makeGpx, makePoints, RACE_DETAILS, startTestServer } from './support';

const GPX = { 'content-type': 'application/gpx+xml' };
let server, owner;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await server.signIn();
});
afterAll(() => server.stop());

describe('a race', () => {
  it('can be saved before it is run, and says what publishing still needs', async () => {
    const race = await owner.post('/races', { name: '  Spring 10K ', date: '2026-04-26', type: '10K' });
    expect(race).toStrictEqual(raceSchema.parse(race));
    expect(race).toMatchObject({
      name: 'Spring 10K',
      status: 'draft',
      trimEnds: true,
      distanceM: null,
      shareUrl: null,
    });
    const { body } = await owner.call('POST', `/races/${race.id}/publish`);
    expect(body.error.message).toBe('Add the route and your finish time before you publish');
  });

  it.each([
    [{ name: ' ' }, 'Give the race a name'],
    [{ name: 'x'.repeat(81) }, 'Keep the name to 80 characters'],
    [{ date: '2026-02-30' }, 'Choose the date of the race'],
    [{ type: 'swim' }, 'Choose marathon, half, 10K, trail, parkrun or other'],
    [{ finishSeconds: 0 }, 'The finish time must be more than zero'],
    [{ timeZone: 'Mars/Olympus' }, 'Use a time zone name such as Europe/London'],
  ])('refuses %j', async (change, message) => {
    const { status, body } = await owner.call('POST', '/races', { ...RACE_DETAILS, ...change });
    expect([status, body.error]).toEqual([400, { code: 'bad_input', message }]);
  });

  it('takes no figure, plan or owner from the client', async () => {
    const claims = { isPro: true, distanceM: 1, ownerId: 'x', status: 'published', shareToken: 'mine', revision: 0 };
    const race = await owner.createRace(claims);
    expect(race).toMatchObject({ isPro: false, ownerId: owner.user.id, status: 'draft', shareToken: null });
    expect(await owner.patch(`/races/${race.id}`, claims)).toEqual(race);
  });

  it('holds three free races under simultaneous requests, and Pro frees a place', async () => {
    const replies = await Promise.all(Array.from({ length: 8 }, () => owner.call('POST', '/races', RACE_DETAILS)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 201, 403, 403, 403, 403, 403]);
    await owner.buyPro((await owner.get('/races')).races[0]);
    expect((await owner.call('POST', '/races', RACE_DETAILS)).status).toBe(201);
  });

  it('accepts a call with a JSON type and no body', async () => {
    const race = await owner.createRace();
    const reply = await owner.call('POST', `/races/${race.id}/publish`, undefined, {
      'content-type': 'application/json',
    });
    expect(reply.body.status).toBe('published');
  });

  it('says so when a body is not JSON', async () => {
    const { status, body } = await owner.call('POST', '/races', Buffer.from('{"name":'), {
      'content-type': 'application/json',
    });
    expect([status, body.error.code]).toEqual([400, 'bad_input']);
  });
});

describe('a route', () => {
  it('gives the same figures from points and from a file, and its zone from where it starts', async () => {
    const options = { origin: { lat: 40.77, lon: -73.97 } };
    const race = await owner.createRace({ points: makePoints(options), timeZone: 'Europe/Paris' });
    const fromFile = await owner.put(`/races/${race.id}/route`, makeGpx(options), GPX);
    expect(race.distanceM).toBe(Math.round(measureRoute(makePoints(options)).distanceM));
    expect(race.avgPaceSecPerKm).toBe(Math.round(3000 / (race.distanceM / 1000)));
    expect(Math.abs(fromFile.distanceM - race.distanceM)).toBeLessThanOrEqual(1);
    expect((await owner.patch(`/races/${race.id}`, { timeZone: 'Asia/Tokyo' })).timeZone).toBe('America/New_York');
  });

  it('gives the same figures and refusals when it is large enough to be read in a thread', async () => {
    const points = makePoints({ points: 30_000 });
    const race = await owner.createRace({ points });
    expect(race.distanceM).toBe(measureRoute(points).distanceM);
    const refusal = async (...args) => (await owner.call('PUT', `/races/${race.id}/route`, ...args)).body.error.message;
    expect(await refusal({ points: Array(1_000_000).fill({}) })).toBe('A route can hold up to 500,000 points');
  });

  it('keeps the old route when the new one is refused', async () => {
    const race = await owner.createRace();
    const put = (...args) => owner.call('PUT', `/races/${race.id}/route`, ...args);
    expect((await put(Buffer.from('<gpx><trk/></gpx>'), GPX)).body.error.message).toMatch(
      /^No route found in this file/,
    );
    expect((await put(toRouteUpload(makePoints().slice(0, 1)))).body.error.message).toBe('No route found in this file');
    expect((await put({ points: [{ lat: 91, lon: 0 }] })).body.error.message).toMatch(/^points\.0\.lat/);
    for (const body of [undefined, null, [], { points: Array(400_000).fill(0) }])
      expect((await put(body)).status).toBe(400);
    expect(await owner.get(`/races/${race.id}`)).toEqual(race);
  });
});

describe('a story', () => {
  it('shows only the trimmed route and nothing of the owner, until trim is turned off', async () => {
    const race = await owner.publishedRace();
    const { body: story, headers } = await server.nobody.call('GET', race.shareUrl);
    expect(story).toStrictEqual(storySchema.parse(story));
    expect(headers.get('x-robots-tag')).toContain('noindex');
    expect(story.route).toEqual((await owner.get(`/races/${race.id}/route`)).shared);
    expect(story.route.distM[0]).toBeGreaterThanOrEqual(200);
    for (const secret of [race.id, race.inviteToken, owner.email, owner.user.id])
      expect(JSON.stringify(story)).not.toContain(secret);

    await owner.patch(`/races/${race.id}`, { trimEnds: false });
    const line = decodeRouteView((await server.nobody.get(race.shareUrl)).route);
    expect(line.lat[0]).toBeCloseTo(makePoints()[0].lat, 4);
  });

  it('keeps its link when published twice, and gets a new one after revoking', async () => {
    const race = await owner.publishedRace();
    expect((await owner.post(`/races/${race.id}/publish`)).shareUrl).toBe(race.shareUrl);
    await server.nobody.get(race.shareUrl);
    expect(await owner.post(`/races/${race.id}/revoke`)).toMatchObject({
      shareUrl: null,
      shareRevokedAt: expect.any(String),
    });
    const again = await owner.post(`/races/${race.id}/publish`);
    expect((await server.nobody.get(again.shareUrl)).race.name).toBe(race.name);

    for (const address of [race.shareUrl, '/story/unknown', '/story/%00', `/story/${'x'.repeat(300)}`]) {
      const page = await server.nobody.call('GET', address, undefined, { accept: 'text/html' });
      expect([page.status, page.headers.get('x-robots-tag')]).toEqual([404, 'noindex, nofollow']);
      expect(page.body.toString()).toContain('This story is no longer available');
    }
  });

  it('cannot lose its finish time while it is shared', async () => {
    const race = await owner.publishedRace();
    expect((await owner.call('PATCH', `/races/${race.id}`, { finishSeconds: null })).status).toBe(409);
  });
});
