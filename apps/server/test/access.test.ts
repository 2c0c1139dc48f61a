import { toRouteUpload, writeTestReceipt } from '@race-story/core';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { patchHeaders, TUS, upload } from './moments/sending';
import {
  callerAt,
  furnishedRace,
  makePhoto,
  makePoints,
  momentForm,
  RACE_DETAILS,
  readWhole,
  startTestServer,
} from './support';

const OUTSIDERS = ['nobody', 'another owner', 'another race’s guest', 'a fellow guest', 'a viewer', 'a revoked link'];
const ANYONE = ['the owner', 'the guest', ...OUTSIDERS];
const OWNER = ['the owner'];
/** Each is served their own account. */
const ANY_OWNER = ['the owner', 'another owner'];
const SENDERS = ['the owner', 'the guest', 'a fellow guest'];

const file = await makePhoto({ width: 64, height: 48 });
const uploadHeaders = ({ race }) => ({
  ...TUS,
  'upload-length': '9',
  'upload-metadata': `raceId ${btoa(race.id)},kind ${btoa('photo')}`,
});

/** For every route: who is served, and the body and headers to send. Everyone else must be refused. */
const ROUTES = {
  'GET /app': [ANYONE],
  'GET /config': [ANYONE],
  'GET /health': [ANYONE],
  'GET /music': [ANYONE],
  'GET /openapi.json': [ANYONE],
  'GET /privacy': [ANYONE],
  'GET /invite/my-uploads': [ANYONE],
  'POST /auth/code': [ANYONE, () => ({ email: newAddress() })],
  'POST /auth/verify': [ANYONE, mailedCode],
  'POST /auth/sign-out': [ANY_OWNER],
  'GET /me': [ANY_OWNER],
  'PATCH /me': [ANY_OWNER, () => ({ notificationsEnabled: false })],
  'DELETE /me': [ANY_OWNER],
  'GET /me/purchases': [ANY_OWNER],
  'GET /me/alerts': [ANY_OWNER],
  'DELETE /me/alerts/{id}': [OWNER],
  'GET /races': [ANY_OWNER],
  'POST /races': [ANY_OWNER, () => RACE_DETAILS],
  'GET /races/{id}': [OWNER],
  'PATCH /races/{id}': [OWNER, () => ({ trimEnds: false })],
  'DELETE /races/{id}': [OWNER],
  'POST /races/{id}/publish': [OWNER],
  'POST /races/{id}/revoke': [OWNER],
  'POST /races/{id}/invite': [OWNER],
  'GET /races/{id}/route': [OWNER],
  'PUT /races/{id}/route': [OWNER, () => toRouteUpload(makePoints({ points: 50 }))],
  'GET /races/{id}/price': [OWNER],
  'POST /races/{id}/purchases': [OWNER, ({ race }) => ({ receipt: writeTestReceipt(race.id, race.id) })],
  'GET /races/{id}/exports': [OWNER],
  'POST /races/{id}/exports': [OWNER, () => ({ kind: 'zip' })],
  'GET /exports/{id}/file': [OWNER],
  'GET /races/{id}/moments': [OWNER],
  'POST /races/{id}/moments': [SENDERS, () => momentForm({ kind: 'cheer', nickname: 'Sam', text: 'Go!' })],
  'POST /races/{id}/moments/approve': [OWNER, ({ small }) => ({ ids: [small.id] })],
  'PATCH /moments/{id}': [OWNER, () => ({ state: 'approved' })],
  'DELETE /moments/{id}': [['the owner', 'the guest']],
  'PUT /moments/{id}/full': [['the guest'], ({ uploadId }) => ({ uploadId })],
  'GET /moments/{id}/media/{file}': [['the owner', 'the guest']],
  'POST /uploads': [SENDERS, undefined, uploadHeaders],
  'HEAD /uploads/{id}': [['the guest'], undefined, () => TUS],
  'PATCH /uploads/{id}': [['the guest'], () => Buffer.alloc(0), () => patchHeaders(file.length)],
  'DELETE /uploads/{id}': [['the guest'], undefined, () => TUS],
  'GET /guest/moments': [['the guest', 'another race’s guest', 'a fellow guest', 'a viewer', 'a revoked link']],
  'GET /invite/{inviteToken}': [[...SENDERS, 'another race’s guest']],
  'GET /story/{shareToken}': [['the owner', 'a viewer', 'another owner']],
  'GET /story/{shareToken}/media/{id}/{file}': [['the owner', 'a viewer']],
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function newAddress() {
  return `${crypto.randomUUID()}@example.com`;
}

async function mailedCode() {
  const email = newAddress();
  await server.nobody.post('/auth/code', { email });
  return { email, code: server.codeFor(email) };
}

/** One owner's race, and each caller with the best credentials that they hold. */
async function setScene() {
  const [owner, rival] = [await server.signIn(), await server.signIn()];
  const rivalRace = await rival.publishedRace({ points: makePoints({ points: 50 }) });
  const { race: old, guest: oldGuest, photo, zip } = await furnishedRace(server, owner, 'Private');
  const small = await oldGuest.photo(file, { copy: 'small' });
  const uploadId = await upload(oldGuest, file, { raceId: old.id, momentId: small.id });

  const grantIn = (address) => new URL(address).searchParams.get('grant');
  const grantsOf = async (session) => ({
    moments: grantIn((await session.moments(old)).find(({ id }) => id === small.id).media.fullUrl),
    exports: grantIn((await session.get(`/races/${old.id}/exports`)).exports[0].downloadUrl),
  });
  const signedOut = await server.signIn(owner.email);
  const deadGrants = await grantsOf(signedOut);
  await signedOut.post('/auth/sign-out');
  for (const action of ['revoke', 'invite']) await owner.post(`/races/${old.id}/${action}`);
  const race = await owner.post(`/races/${old.id}/publish`);

  const stranger = server.guestOf(rivalRace);
  const strangerGrant = grantIn((await stranger.photo(file)).media.fullUrl);
  const rivalGrant = grantIn((await rival.moments(rivalRace))[0].media.fullUrl);
  const { inviteToken, shareToken } = race;
  const callers = {
    'the owner': { headers: owner.headers, inviteToken, shareToken, ...(await grantsOf(owner)) },
    'the guest': {
      headers: server.guestOf(race, oldGuest).headers,
      token: inviteToken,
      grant: grantIn(small.media.fullUrl),
    },
    nobody: { headers: {}, token: race.id },
    'another owner': { headers: rival.headers, token: rivalRace.shareToken, grant: rivalGrant },
    'another race’s guest': { headers: stranger.headers, token: rivalRace.inviteToken, grant: strangerGrant },
    'a fellow guest': { headers: server.guestOf(race).headers, token: inviteToken },
    'a viewer': { headers: server.guestOf({ inviteToken: shareToken }).headers, token: shareToken },
    'a revoked link': {
      headers: server.guestOf(old).headers,
      inviteToken: old.inviteToken,
      shareToken: old.shareToken,
      ...deadGrants,
    },
  };
  const alert = await vi.waitUntil(async () => (await owner.get('/me/alerts')).alerts[0], 20_000);
  const ids = { races: race.id, moments: small.id, story: photo.id, exports: zip.id, uploads: uploadId, me: alert.id };
  return { owner, race, small, uploadId, callers, ids };
}

async function callAs(name, route, scene) {
  const caller = scene.callers[name];
  const [method, pattern] = route.split(' ');
  const subject = pattern.split('/')[1];
  const values = { id: scene.ids[subject], file: 'full.jpg', ...caller };
  const grant = pattern.includes('file') ? `?grant=${caller[subject] ?? caller.grant ?? caller.token}` : '';
  const address = pattern.replace(/{(\w+)}/g, (_, key) => values[key] ?? caller.token) + grant;
  const [, body, headers] = ROUTES[route];
  return callerAt(server.url, caller.headers).call(method, address, await body?.(scene), headers?.(scene));
}

describe('who may call what', () => {
  it('has a row for every route in the OpenAPI document', async () => {
    const { paths } = await server.nobody.get('/openapi.json');
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
    );
    expect(routes.sort()).toEqual(Object.keys(ROUTES).sort());
  });

  it('refuses everyone else, and their calls change nothing', async () => {
    const scene = await setScene();
    const before = await readWhole(server, scene.owner.token, scene.race.id);
    for (const [route, [served]] of Object.entries(ROUTES)) {
      for (const name of ANYONE.filter((caller) => !served.includes(caller))) {
        const { status, body } = await callAs(name, route, scene);
        expect.soft([401, 403, 404], `${route} as ${name}`).toContain(status);
        if (!route.startsWith('HEAD'))
          expect.soft(body).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
      }
    }
    expect(await readWhole(server, scene.owner.token, scene.race.id)).toEqual(before);
  });

  it('serves those that it names, and tells a stranger nothing of the race', async () => {
    let scene = await setScene();
    for (const [route, [served]] of Object.entries(ROUTES)) {
      for (const name of served) {
        const { status, body } = await callAs(name, route, scene);
        expect.soft(status, `${route} as ${name}`).toBeLessThan(300);
        if (/^(nobody|another|a revoked)/.test(name)) {
          expect
            .soft(JSON.stringify(body), `${route} as ${name}`)
            .not.toMatch(new RegExp(`Private|${scene.race.id}|${scene.owner.email}`));
        }
        // These use up something that the next call needs.
        if (/^DELETE|^PUT|^PATCH \/races|sign-out|revoke|^POST.*(invite|exports)/.test(route)) scene = await setScene();
      }
    }
  });

  it('answers a malformed id with a refusal on every route', async () => {
    const scene = await setScene();
    for (const subject of Object.keys(scene.ids)) scene.ids[subject] = '%00..%2f';
    for (const route of Object.keys(ROUTES).filter((pattern) => pattern.includes('{id}'))) {
      expect.soft([400, 404], route).toContain((await callAs('the owner', route, scene)).status);
    }
  });
});
