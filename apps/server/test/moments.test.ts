import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { addLocalMoment } from '../src/moments/addLocal';
import { outcome, trySend, useRaceDay } from './moments/support';
import { callerAt, makePhoto, momentForm } from './support';

const day = useRaceDay();
const CHEER = { kind: 'cheer', text: 'Go!' };
const contributors = () =>
  day.server.ctx.db.selectFrom('contributors').select('nickname').where('raceId', '=', day.race.id).execute();

describe('adding a moment', () => {
  it('keeps a guest’s moment off the story until it is approved, and again once hidden', async () => {
    const cheer = await day.guest.cheer('Line one\nline two');
    expect(await day.owner.moments(day.race)).toMatchObject([
      { state: 'pending', nickname: 'Gran', text: 'Line one\nline two' },
    ]);
    expect(await day.story()).toEqual([]);
    await day.owner.approve(cheer);
    expect(await day.story()).toMatchObject([{ id: cheer.id }]);
    await day.owner.patch(`/moments/${cheer.id}`, { state: 'hidden' });
    expect(await day.story()).toEqual([]);
  });

  it('approves the owner’s own at once, and counts the owner as no contributor', async () => {
    const { status, body } = await trySend(day.owner, day.race, { kind: 'photo', file: await makePhoto(), text: '' });
    expect([status, body.state, body.contributorId, body.text]).toEqual([201, 'approved', null, null]);
    expect((await day.owner.get(`/races/${day.race.id}`)).counts).toMatchObject({ media: 1, contributors: 0 });
  });

  it('answers only once three clean copies are stored and the original is gone', async () => {
    const original = await makePhoto();
    const { media } = await day.guest.photo(original);
    expect([day.stored().length, day.held()]).toEqual([3, []]);
    expect(original.includes('Exif')).toBe(true);
    for (const url of [media.thumbUrl, media.displayUrl, media.fullUrl]) {
      expect((await day.server.nobody.get(url)).includes('Exif')).toBe(false);
    }
  });

  it('counts an emoji as one character', async () => {
    const family = '👨‍👩‍👧‍👦';
    expect((await day.guest.cheer(family.repeat(280), { nickname: family.repeat(30) })).text).toBe(family.repeat(280));
    expect((await trySend(day.guest, day.race, { ...CHEER, text: family.repeat(281) })).body.error.message).toMatch(
      /280/,
    );
  });

  it.each([
    [{ kind: 'cheer' }, /Write a few words/],
    [{ ...CHEER, text: ' \n ' }, /Write a few words/],
    [{ ...CHEER, nickname: '' }, /Add your name/],
    [{ ...CHEER, capturedAt: 'yesterday' }, /Use a time/],
    [{ ...CHEER, file: Buffer.from('x') }, /no file/],
    [{ kind: 'poem' }, /a photo, a clip or a cheer/],
    [{ kind: 'photo' }, /Choose a photo/],
    [{ kind: 'photo', uploadId: 'abc', file: Buffer.from('x') }, /not both/],
  ])('refuses the fields %j', async (fields, message) => {
    const reply = await trySend(day.guest, day.race, fields);
    expect([outcome(reply), reply.body.error.message]).toEqual(['400 bad_input', expect.stringMatching(message)]);
    expect(await contributors()).toEqual([]);
  });

  it('takes no state, place or contributor from the form', async () => {
    const cheer = await day.guest.cheer('Go!', { state: 'approved', placedDistM: '5', contributorId: 'x' });
    expect(cheer).toMatchObject({ state: 'pending', placedBy: 'finish' });
  });

  it('refuses a body that is no form, or has a part on the wrong side of its file', async () => {
    const address = `/races/${day.race.id}/moments`;
    const fileFirst = momentForm({ file: await makePhoto() });
    fileFirst.set('kind', 'photo');
    const textLast = momentForm({ kind: 'photo', nickname: 'Gran', file: await makePhoto() });
    textLast.set('text', 'A caption that must not be dropped in silence');
    for (const body of [CHEER, undefined, fileFirst, textLast]) {
      expect(outcome(await day.guest.call('POST', address, body))).toBe('400 bad_input');
    }
    for (const type of ['multipart/form-data', 'multipart/form-data; boundary=x']) {
      expect(outcome(await day.guest.call('POST', address, Buffer.from('junk'), { 'content-type': type }))).toBe(
        '400 bad_input',
      );
    }
    expect([day.stored(), day.held()]).toEqual([[], []]);
  });

  it('needs this race’s live link and a long enough secret', async () => {
    const otherRace = await day.owner.createRace();
    expect(outcome(await trySend(day.server.nobody, day.race, CHEER))).toBe('401 signed_out');
    expect(outcome(await trySend(day.server.guestOf(otherRace), day.race, CHEER))).toBe('404 link_ended');
    expect(outcome(await trySend(day.server.guestOf(day.race, { secret: 'short' }), day.race, CHEER))).toBe(
      '400 bad_input',
    );
    expect(outcome(await trySend(await day.server.signIn(), day.race, CHEER))).toBe('404 not_found');
    await day.owner.post(`/races/${day.race.id}/invite`);
    expect(outcome(await trySend(day.guest, day.race, CHEER))).toBe('404 link_ended');
  });

  it('adds a local file without HTTP, and leaves the file where it is', async () => {
    const file = path.join(day.server.dataDir, 'local.jpg');
    fs.writeFileSync(file, await makePhoto());
    const { ctx } = day.server;
    const race = await ctx.db.selectFrom('races').selectAll().where('id', '=', day.race.id).executeTakeFirst();
    await addLocalMoment(ctx, race, { kind: 'photo', nickname: 'Gran', path: file, deviceSecret: day.guest.secret });
    expect((await day.guest.get('/guest/moments')).moments).toMatchObject([{ kind: 'photo', state: 'pending' }]);
    expect(fs.existsSync(file)).toBe(true);
  });
});

describe('an Idempotency-Key', () => {
  const key = { 'idempotency-key': 'k1' };

  it('gives one moment to simultaneous repeats', async () => {
    const fields = { kind: 'photo', file: await makePhoto() };
    const replies = await Promise.all(Array.from({ length: 6 }, () => trySend(day.guest, day.race, fields, key)));
    expect(replies.map(outcome).sort()).toEqual(['200', '200', '200', '200', '200', '201']);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect([day.stored().length, day.held()]).toEqual([3, []]);
  });

  it('never returns another sender’s moment', async () => {
    const ids = [];
    for (const sender of [day.guest, day.server.guestOf(day.race), day.owner]) {
      ids.push((await trySend(sender, day.race, CHEER, key)).body.id);
    }
    expect(new Set(ids).size).toBe(3);
  });

  it('never brings back a deleted moment', async () => {
    await day.guest.delete(`/moments/${(await day.guest.send(CHEER, key)).id}`);
    expect(outcome(await trySend(day.guest, day.race, CHEER, key))).toBe('404 not_found');
    expect(await day.owner.moments(day.race)).toEqual([]);
  });
});

describe('a guest’s control', () => {
  it('lists and deletes with the secret alone, after the link is replaced', async () => {
    const otherRace = await day.owner.createRace({ name: 'Hill Race' });
    const photo = await day.guest.photo();
    await day.server.guestOf(otherRace, { secret: day.guest.secret }).cheer();
    await day.server.guestOf(day.race).cheer('Somebody else’s');
    await day.owner.post(`/races/${day.race.id}/invite`);

    const device = callerAt(day.server.url, { 'x-device-secret': day.guest.secret });
    expect((await device.get('/guest/moments')).moments.map((moment) => moment.raceName)).toEqual([
      'Hill Race',
      day.race.name,
    ]);
    expect((await device.get(`/guest/moments?raceId=${day.race.id}`)).moments).toMatchObject([{ id: photo.id }]);
    await device.delete(`/moments/${photo.id}`);
    expect([day.stored(), await day.statusOf(photo.media.fullUrl)]).toEqual([[], 404]);
  });

  it('does not reach anyone else’s moments', async () => {
    const theirs = await day.server.guestOf(day.race).cheer();
    const owners = (await trySend(day.owner, day.race, CHEER)).body;
    for (const { id } of [theirs, owners])
      expect(outcome(await day.guest.call('DELETE', `/moments/${id}`))).toBe('404 not_found');
    expect(await day.owner.moments(day.race)).toHaveLength(2);
  });

  it('leaves no nickname behind that only deleted moments had', async () => {
    const first = await day.guest.cheer('One', { nickname: 'Gran' });
    const second = await day.guest.cheer('Two', { nickname: 'Margaret' });
    await day.guest.delete(`/moments/${second.id}`);
    expect(await contributors()).toEqual([{ nickname: 'Gran' }]);
    await day.owner.delete(`/moments/${first.id}`);
    expect(await contributors()).toEqual([]);
  });

  it('gets its secret back from a cookie that authorises nothing', async () => {
    const { headers, body } = await trySend(day.guest, day.race, CHEER);
    const [cookie, ...attributes] = headers.get('set-cookie').split('; ');
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'Path=/invite', 'SameSite=Lax']));
    const browser = callerAt(day.server.url, { cookie, accept: 'text/html' });
    for (const page of [day.race.inviteUrl, '/invite/my-uploads', '/invite/ended']) {
      expect(String((await browser.call('GET', page)).body)).toContain(day.guest.secret);
    }
    expect(outcome(await browser.call('DELETE', `/moments/${body.id}`))).toBe('401 signed_out');
    const rows = await day.server.ctx.db.selectFrom('contributors').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(day.guest.secret);
  });

  it('learns only the race’s name, date and type from the link', async () => {
    const { id, name, date, type } = day.race;
    expect(await day.server.nobody.get(day.race.inviteUrl)).toEqual({
      race: { id, name, date, type, isSample: false },
    });
  });
});

describe('approving several', () => {
  it('touches only the named moments of this race', async () => {
    const [named, unnamed] = [await day.guest.cheer(), await day.guest.cheer()];
    const stranger = await day.server.signIn();
    const theirRace = await stranger.createRace();
    const theirs = await day.server.guestOf(theirRace).cheer();
    const approve = (ids) => day.owner.post(`/races/${day.race.id}/moments/approve`, { ids });

    expect((await approve([named.id, theirs.id, 'gone'])).moments).toMatchObject([{ id: named.id, state: 'approved' }]);
    expect((await approve([])).moments).toEqual([]);
    expect(await day.owner.moments(day.race)).toContainEqual(
      expect.objectContaining({ id: unnamed.id, state: 'pending' }),
    );
    expect(await stranger.moments(theirRace)).toMatchObject([{ state: 'pending' }]);
  });
});
