import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { UPLOADS_PER_SENDER } from '../src/uploads/uploads';
import {
  MB,
  offsetOf,
  openRequest,
  outcome,
  patchHeaders,
  startUpload,
  trySend,
  TUS,
  upload,
  useRaceDay,
} from './moments/support';
import { callerAt, makePhoto, RACE_START_MS } from './support';

const day = useRaceDay();
let photo;
beforeAll(async () => {
  photo = await makePhoto({ width: 1200, height: 900 });
});

const send = (file, metadata = {}, sent?) => upload(day.guest, file, { raceId: day.race.id, ...metadata }, sent);
const patch = (caller, id, offset, bytes) => caller.call('PATCH', `/uploads/${id}`, bytes, patchHeaders(offset));
const claim = (uploadId, caller = day.guest, headers?) =>
  trySend(caller, day.race, { kind: 'photo', uploadId }, headers);
const heldBytes = (id) => fs.readFileSync(path.join(day.server.ctx.holdingDir, day.race.id, 'uploads', id));

function openPatch(id, offset, length) {
  return openRequest(day.server, 'PATCH', `/uploads/${id}`, {
    ...day.guest.headers,
    ...patchHeaders(offset),
    'content-length': length,
  });
}

describe('a resumable upload', () => {
  it('goes on from each break and arrives whole', async () => {
    const file = randomBytes(6 * MB);
    const id = await send(file, {}, 0);
    for (let offset = 0; offset < 5 * MB; offset += MB) {
      const { request } = openPatch(id, offset, file.length - offset);
      request.write(file.subarray(offset, offset + MB));
      await vi.waitFor(() => expect(heldBytes(id).length).toBe(offset + MB), 10_000);
      // A phone that loses signal often never closes its connection.
      if (offset % (2 * MB) === 0) request.destroy();
      expect(await offsetOf(day.guest, id)).toBe(offset + MB);
    }
    expect(outcome(await patch(day.guest, id, 0, file))).toBe('409 not_ready');
    expect(outcome(await patch(day.guest, id, 5 * MB, file))).toBe('413 too_large');
    expect(outcome(await patch(day.guest, id, 5 * MB, file.subarray(5 * MB)))).toBe('204');
    expect(heldBytes(id).equals(file)).toBe(true);
  });

  it('is not overwritten by a stalled request after another process has gone on with it', async () => {
    const id = await send(photo, {}, 0);
    const stalled = openPatch(id, 0, photo.length);
    stalled.request.write(photo.subarray(0, 1000));
    await vi.waitFor(() => expect(heldBytes(id).length).toBe(1000), 10_000);
    fs.appendFileSync(path.join(day.server.ctx.holdingDir, day.race.id, 'uploads', id), photo.subarray(1000));
    stalled.request.end(Buffer.alloc(photo.length - 1000));
    expect(outcome(await stalled.reply)).toBe('409 not_ready');
    expect(heldBytes(id).equals(photo)).toBe(true);
  });

  it('becomes one moment however often it is claimed, and then is gone', async () => {
    const id = await send(photo, {}, 1000);
    expect(outcome(await claim(id))).toBe('409 not_ready');
    await patch(day.guest, id, 1000, photo.subarray(1000));
    const replies = [...(await Promise.all([claim(id), claim(id), claim(id)])), await claim(id)];
    expect(replies.map(outcome).sort()).toEqual(['200', '200', '200', '201']);
    expect(outcome(await claim(id, day.guest, { 'idempotency-key': 'new' }))).toBe('404 not_found');
    expect([day.stored().length, day.held(), await offsetOf(day.guest, id)]).toEqual([3, [], null]);
  });

  it('is removed when its file is refused, when it repeats an earlier one, or when it is given up', async () => {
    expect(outcome(await claim(await send(Buffer.from('%PDF-1.7'))))).toBe('422 bad_file');
    const key = { 'idempotency-key': 'same' };
    await claim(await send(photo), day.guest, key);
    expect(outcome(await claim(await send(photo), day.guest, key))).toBe('200');
    await day.guest.delete(`/uploads/${await send(photo, {}, 1000)}`, undefined, TUS);
    expect(day.held()).toEqual([]);
  });

  it('belongs to its sender, and needs the live link', async () => {
    const id = await send(photo);
    for (const other of [day.server.guestOf(day.race), day.owner]) {
      expect(await offsetOf(other, id)).toBeNull();
      expect(outcome(await claim(id, other))).toBe('404 not_found');
    }
    const owners = await upload(day.owner, photo, { raceId: day.race.id });
    expect(await offsetOf(await day.server.signIn(), owners)).toBeNull();
    expect((await claim(owners, day.owner)).body.state).toBe('approved');
    await day.owner.post(`/races/${day.race.id}/invite`);
    expect(outcome(await patch(day.guest, id, 0, photo))).toBe('404 link_ended');
  });

  it.each([
    [25 * MB + 1, { kind: 'photo' }, '413 too_large'],
    [100 * MB + 1, { kind: 'clip' }, '413 too_large'],
    [0, { kind: 'photo' }, '422 bad_file'],
    [10, { kind: 'cheer' }, '400 bad_input'],
    [10, { kind: 'photo', raceId: '../files' }, '400 bad_input'],
    [10, { kind: 'photo', raceId: 'another' }, '404 link_ended'],
    [10, { kind: 'photo', momentId: 'another' }, '404 not_found'],
    ['ten', { kind: 'photo' }, '400 bad_input'],
  ])('of %s bytes with %j is refused at its start', async (length, metadata, refusal) => {
    expect(outcome(await startUpload(day.guest, length, { raceId: day.race.id, ...metadata }))).toBe(refusal);
  });

  it('is one of a bounded number for each sender and each race', async () => {
    const ids = [];
    for (let i = 0; i <= UPLOADS_PER_SENDER; i++) {
      ids.push(await send(photo, {}, 10));
      day.server.advanceClock(1);
    }
    expect([await offsetOf(day.guest, ids[0]), day.held().length]).toEqual([null, UPLOADS_PER_SENDER]);

    const start = () => startUpload(day.server.guestOf(day.race), 100 * MB, { raceId: day.race.id, kind: 'clip' });
    const outcomes = (await Promise.all(Array.from({ length: 35 }, start))).map(outcome);
    expect(outcomes.filter((text) => text === '201')).toHaveLength(50 - UPLOADS_PER_SENDER);
    expect(outcomes).toContain('429 rate_limited');
  });
});

describe('the full file of a small copy', () => {
  const smallCopy = async () => day.guest.photo(await makePhoto({ width: 400, height: 300 }), { copy: 'small' });
  const putFull = (caller, moment, uploadId) => caller.call('PUT', `/moments/${moment.id}/full`, { uploadId });

  it('replaces it once, stays approved and brings its capture time, with the secret alone', async () => {
    const small = await smallCopy();
    expect(small).toMatchObject({ placedBy: 'finish', media: { fullSize: false, width: 400 } });
    await day.owner.approve(small);
    await day.owner.post(`/races/${day.race.id}/invite`);
    const smallKeys = day.stored();

    const device = callerAt(day.server.url, { 'x-device-secret': day.guest.secret });
    const file = await makePhoto({ width: 1200, height: 900, takenMs: RACE_START_MS + 600_000 });
    const id = await upload(device, file, { raceId: day.race.id, momentId: small.id });
    const replies = await Promise.all([putFull(device, small, id), putFull(device, small, id)]);
    const late = await upload(device, await makePhoto({ seed: 9 }), { raceId: day.race.id, momentId: small.id });
    for (const { body } of [...replies, await putFull(device, small, late)]) {
      expect(body).toMatchObject({ state: 'approved', placedBy: 'capture', media: { fullSize: true, width: 1200 } });
      expect(body.media.thumbUrl).not.toBe(small.media.thumbUrl);
    }
    expect(day.stored().filter((key) => !smallKeys.includes(key))).toEqual(day.stored());
    expect([day.stored().length, day.held()]).toEqual([3, []]);
  });

  it.each([
    ['approved', 'pending'],
    ['hidden', 'hidden'],
  ])('that is another picture takes a moment from %s to %s, and leaves the owner’s placing', async (state, after) => {
    const small = await smallCopy();
    await day.owner.patch(`/moments/${small.id}`, { state, placedDistM: 1234 });
    const other = await makePhoto({ seed: 2, takenMs: RACE_START_MS });
    const { body } = await putFull(day.guest, small, await send(other, { momentId: small.id }));
    expect(body).toMatchObject({ state: after, placedDistM: 1234 });
    expect(await day.story()).toEqual([]);
  });

  it('leaves the small copy standing if it is damaged, or is not from its sender', async () => {
    const small = await smallCopy();
    const keys = day.stored();
    expect(outcome(await putFull(day.guest, small, await send(photo.subarray(0, 5000))))).toBe('422 bad_file');
    expect(outcome(await putFull(day.server.guestOf(day.race), small, 'any'))).toBe('404 not_found');
    expect(outcome(await putFull(day.owner, small, 'any'))).toBe('403 forbidden');
    expect([day.stored(), day.held()]).toEqual([keys, []]);
  });

  it('is removed in mid-upload when the moment is deleted', async () => {
    const small = await smallCopy();
    const id = await send(photo, { momentId: small.id }, 0);
    const { request, reply } = openPatch(id, 0, photo.length);
    request.write(photo.subarray(0, 1000));
    await vi.waitFor(() => expect(heldBytes(id).length).toBe(1000), 10_000);
    await day.guest.delete(`/moments/${small.id}`);
    expect([day.stored(), day.held()]).toEqual([[], []]);
    request.end(photo.subarray(1000));
    expect([outcome(await reply), day.held()]).toEqual(['404 not_found', []]);
  });
});
