import fs from 'node:fs';
import path from 'node:path';
import { toRouteUpload, writeTestReceipt } from '@race-story/core';
import { randomId, randomToken } from '../../src/secrets';
import { makePhoto, makePoints, RACE_DETAILS } from './fixtures';

/** Calls as one caller. `call` resolves to `{status, headers, body}`; the others to the body, and throw on a refusal. */
export function callerAt(url: string, headers: Record<string, string> = {}) {
  async function call(method: string, address: string, body?, extraHeaders = {}) {
    const asJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(new URL(address, url), {
      method,
      headers: {
        accept: 'application/json',
        ...(asJson && { 'content-type': 'application/json' }),
        ...headers,
        ...extraHeaders,
      },
      body: asJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  }
  const expecting = (method) => async (address: string, body?, extraHeaders?) => {
    const reply = await call(method, address, body, extraHeaders);
    if (reply.status >= 300) throw new Error(`${method} ${address}: ${reply.status} ${reply.body.error?.message}`);
    return reply.body;
  };
  return {
    headers,
    call,
    get: expecting('GET'),
    post: expecting('POST'),
    put: expecting('PUT'),
    patch: expecting('PATCH'),
    delete: expecting('DELETE'),
  };
}

/** The body of `POST /races/:id/moments`. */
export function momentForm({ file = undefined, ...fields }) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  if (file) form.set('file', new Blob([file]), 'upload');
  return form;
}

export function clientFor(url: string, dataDir: string) {
  /** The newest code in the outbox for an address. */
  function codeFor(email: string): string {
    const outbox = path.join(dataDir, 'outbox');
    const mails = fs
      .readdirSync(outbox)
      .sort()
      .map((name) => fs.readFileSync(path.join(outbox, name), 'utf8'));
    return /^Subject: .*?(\d{6})/m.exec(mails.findLast((mail) => mail.startsWith(`To: ${email}\n`)))[1];
  }

  function ownerWith(token: string) {
    const owner = callerAt(url, { authorization: `Bearer ${token}` });
    return {
      ...owner,
      token,
      /** A race with a route, unless `points` is null. Other keys are the race's details. */
      async createRace({ points = makePoints(), ...details } = {}) {
        const race = await owner.post('/races', { ...RACE_DETAILS, ...details });
        return points ? owner.put(`/races/${race.id}/route`, toRouteUpload(points)) : race;
      },
      async publishedRace(options = {}) {
        return owner.post(`/races/${(await this.createRace(options)).id}/publish`);
      },
      /** Resolves to the race, with its new share link. */
      buyPro: async (race) =>
        (await owner.post(`/races/${race.id}/purchases`, { receipt: writeTestReceipt(race.id, randomId()) })).race,
      approve: (moment) => owner.patch(`/moments/${moment.id}`, { state: 'approved' }),
      moments: async (race) => (await owner.get(`/races/${race.id}/moments`)).moments,
    };
  }

  async function signIn(email = `runner-${randomId()}@example.com`) {
    await callerAt(url).post('/auth/code', { email });
    const { token, user } = await callerAt(url).post('/auth/verify', { email, code: codeFor(email) });
    return { ...ownerWith(token), email, user };
  }

  function guestOf(race, { nickname = 'Gran', secret = randomToken() } = {}) {
    const guest = callerAt(url, { 'x-invite-token': race.inviteToken, 'x-device-secret': secret });
    const send = (fields, headers?) =>
      guest.post(`/races/${race.id}/moments`, momentForm({ nickname, ...fields }), headers);
    return {
      ...guest,
      secret,
      send,
      cheer: (text = 'Keep going!', fields = {}) => send({ kind: 'cheer', text, ...fields }),
      photo: async (file?, fields = {}) => send({ kind: 'photo', file: file ?? (await makePhoto()), ...fields }),
    };
  }

  return { url, dataDir, nobody: callerAt(url), codeFor, signIn, ownerWith, guestOf };
}
