import { once } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { makeClip, MB, openForm, outcome, trySend, useRaceDay } from './moments/support';
import { makePhoto } from './support';

const day = useRaceDay();
const formFor = (kind, headers?) => openForm(day.server, day.guest, day.race, { kind }, headers);

async function expectNothingKept() {
  await vi.waitFor(() => expect(day.held()).toEqual([]), 10_000);
  expect([day.stored(), await day.owner.moments(day.race)]).toEqual([[], []]);
}

describe('a file that cannot be used', () => {
  it.each([
    ['empty', async () => Buffer.alloc(0), '422 bad_file', /empty/],
    ['cut off', async () => (await makePhoto()).subarray(0, 4000), '422 bad_file', /cut off/],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), '422 bad_file', /SVG/],
    ['a PDF', async () => Buffer.from('%PDF-1.7\n'), '422 bad_file', /PDF/],
    ['over 30 s', async () => makeClip({ seconds: 35 }), '413 too_large', /30 seconds/],
    ['one byte over 25 MB', async () => Buffer.alloc(25 * MB + 1), '413 too_large', /25 MB/],
    ['far over 25 MB', async () => Buffer.alloc(60 * MB), '413 too_large', /25 MB/],
  ])('is refused by name and leaves nothing: %s', async (_name, make, refusal, message) => {
    const reply = await trySend(day.guest, day.race, { kind: 'photo', file: await make() });
    expect([outcome(reply), reply.body.error.message]).toEqual([refusal, expect.stringMatching(message)]);
    await expectNothingKept();
  });

  it('does not include a photo of exactly 25 MB', async () => {
    expect((await day.guest.photo(Buffer.concat([await makePhoto()], 25 * MB))).media.status).toBe('ready');
  });
});

describe('a refusal comes', () => {
  it('before any bytes, where the stated length, the fields or the link say no', async () => {
    const tooLong = formFor('clip', { 'content-length': 101 * MB });
    const nameless = openForm(day.server, day.guest, day.race, { kind: 'photo', nickname: '' });
    const uninvited = formFor('photo', { 'x-invite-token': 'another' });
    const forms = [tooLong, nameless, uninvited];
    for (const { request } of forms) request.write('first bytes');
    const replies = await Promise.all(forms.map(({ reply }) => reply));
    expect(replies.map(outcome)).toEqual(['413 too_large', '400 bad_input', '404 link_ended']);
    expect(replies[0].body.error.message).toMatch(/100 MB/);
    for (const { request } of forms) request.destroy();
  });

  it('as soon as a body of unstated length passes the limit', async () => {
    const { request, reply } = formFor('photo');
    request.write(Buffer.alloc(25 * MB + 1000));
    expect(outcome(await reply)).toBe('413 too_large');
    await expectNothingKept();
    request.destroy();
  });

  it.each(['keep-alive', 'close'])('to a sender who reads only after sending everything (%s)', async (connection) => {
    const { request, finish } = formFor('photo', { connection });
    const sent = once(request, 'finish');
    const reply = finish(Buffer.alloc(60 * MB));
    await sent;
    expect(outcome(await reply)).toBe('413 too_large');
  });
});

describe('in mid-upload', () => {
  async function halfSent() {
    const photo = await makePhoto();
    const form = formFor('photo');
    form.request.write(photo.subarray(0, 5000));
    await vi.waitFor(() => expect(day.held()).toHaveLength(1), 10_000);
    return { ...form, sendRest: () => form.finish(photo.subarray(5000)) };
  }

  it('a lost connection leaves nothing, and the guest’s file name is never written', async () => {
    const { request } = await halfSent();
    expect(day.held().join()).not.toContain('house');
    request.destroy();
    await expectNothingKept();
  });

  it('a form that ends too soon is refused', async () => {
    const { request, reply } = await halfSent();
    request.end();
    expect(outcome(await reply)).toBe('400 bad_input');
    await expectNothingKept();
  });

  it('replacing the invite link still shuts the sender out', async () => {
    const { sendRest } = await halfSent();
    await day.owner.post(`/races/${day.race.id}/invite`);
    expect(outcome(await sendRest())).toBe('404 link_ended');
    await expectNothingKept();
  });

  it('deleting the race removes the partial file at once', async () => {
    const { sendRest } = await halfSent();
    await day.owner.delete(`/races/${day.race.id}`);
    expect(day.held()).toEqual([]);
    expect(outcome(await sendRest())).toBe('404 link_ended');
    expect([day.stored(), day.held()]).toEqual([[], []]);
  });
});
