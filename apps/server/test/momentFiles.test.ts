import { describe, expect, it, vi } from 'vitest';
import { makeClip, outcome, useRaceDay } from './moments/support';
import { makePhoto } from './support';

const day = useRaceDay();
const fetchFile = (url, headers = {}, method = 'GET') => day.server.nobody.call(method, url, undefined, headers);

/** An approved photo, and the address of its full-size copy that each kind of caller is given. */
async function sharedPhoto(fields = {}) {
  const photo = await day.guest.photo(undefined, fields);
  const owner = (await day.owner.approve(photo)).media.fullUrl;
  const viewer = (await day.story()).find(({ id }) => id === photo.id).media.fullUrl;
  const statuses = () => Promise.all([photo.media.fullUrl, owner, viewer].map(day.statusOf));
  return { id: photo.id, guest: photo.media.fullUrl, owner, viewer, statuses };
}

describe('access to a file', () => {
  it('ends for viewers on hiding or revoking, for a session on signing out, and for all on deleting', async () => {
    const photo = await sharedPhoto();
    expect(await photo.statuses()).toEqual([200, 200, 200]);
    await day.owner.patch(`/moments/${photo.id}`, { state: 'hidden' });
    expect(await photo.statuses()).toEqual([200, 200, 404]);
    await day.owner.approve(photo);
    await day.owner.post(`/races/${day.race.id}/revoke`);
    await day.owner.post(`/races/${day.race.id}/publish`);
    expect(await photo.statuses()).toEqual([200, 200, 404]);
    await day.owner.post('/auth/sign-out');
    expect(await photo.statuses()).toEqual([200, 404, 404]);
    await day.guest.delete(`/moments/${photo.id}`);
    expect(await photo.statuses()).toEqual([404, 404, 404]);
  });

  it('does not carry over to another moment', async () => {
    const photo = await sharedPhoto();
    const pending = await day.server.guestOf(day.race).photo();
    const elsewhere = await day.server.guestOf(await day.owner.publishedRace()).photo();
    await day.owner.approve(elsewhere);
    for (const url of [photo.guest, photo.owner, photo.viewer]) {
      for (const { id } of [pending, elsewhere]) expect(await day.statusOf(url.replace(photo.id, id))).toBe(404);
      expect(await day.statusOf(url.replace('full.jpg', 'original'))).toBe(404);
    }
    for (const grant of ['', '?grant=', '?grant=%00.x'])
      expect(await day.statusOf(photo.owner.split('?')[0] + grant)).toBe(404);
  });

  it('is checked even when the browser has a copy, which no shared cache may keep', async () => {
    const photo = await sharedPhoto();
    const { headers } = await fetchFile(photo.viewer);
    expect(headers.get('cache-control')).toBe('private, no-cache');
    const cached = { 'if-none-match': headers.get('etag') };
    expect((await fetchFile(photo.viewer, cached)).status).toBe(304);
    await day.owner.post(`/races/${day.race.id}/revoke`);
    expect(outcome(await fetchFile(photo.viewer, cached))).toBe('404 link_ended');
  });
});

describe('serving', () => {
  it('answers byte ranges', async () => {
    const { viewer } = await sharedPhoto();
    const whole = (await fetchFile(viewer)).body;
    const size = whole.length;
    for (const [range, start, end] of [
      ['0-1', 0, 1],
      ['100-', 100, size - 1],
      ['-50', size - 50, size - 1],
      ['10-99999999', 10, size - 1],
    ]) {
      const { status, headers, body } = await fetchFile(viewer, { range: `bytes=${range}` });
      expect([status, headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/${size}`]);
      expect(body.equals(whole.subarray(start, end + 1))).toBe(true);
    }
    const past = await fetchFile(viewer, { range: `bytes=${size}-` });
    expect([past.status, past.headers.get('content-range')]).toEqual([416, `bytes */${size}`]);
    expect((await fetchFile(viewer, { range: 'bytes=0-1', 'if-range': '"another"' })).body.length).toBe(size);
    expect((await fetchFile(viewer, {}, 'HEAD')).headers.get('content-length')).toBe(String(size));
  });

  it.each([
    ['Gran', 'Gran'],
    ['../"a"\\b; x=<y>', 'a b x y'],
    ['جدتي', encodeURIComponent('جدتي')],
  ])('names a download from %s readably and safely', async (nickname, shown) => {
    const photo = await sharedPhoto({ nickname });
    const disposition = (await fetchFile(`${photo.viewer}?download=1`)).headers.get('content-disposition');
    expect(disposition.replaceAll('%20', ' ')).toContain(`Riverside 10K - ${shown} - ${photo.id.slice(0, 6)}.jpg`);
    expect(disposition).toMatch(/^attachment; /);
  });
});

describe('a clip', () => {
  const converted = (id) =>
    vi.waitFor(async () => {
      const { media } = (await day.owner.moments(day.race)).find((moment) => moment.id === id);
      expect(media.displayUrl).toContain('/display.mp4');
      return media;
    }, 60_000);
  const hevc = (options = {}) => makeClip({ codec: 'libx265', ...options });

  it('in H.264 plays at once from its full-size copy, whatever kind it was sent as', async () => {
    const clip = await day.guest.send({ kind: 'photo', file: makeClip() });
    expect(clip).toMatchObject({ kind: 'clip', media: { status: 'ready', displayUrl: clip.media.fullUrl } });
    const { displayUrl } = await converted(clip.id);
    expect((await fetchFile(displayUrl)).headers.get('content-type')).toBe('video/mp4');
    expect(await day.statusOf(clip.media.displayUrl)).toBe(200);
  });

  it('in HEVC has a poster at once, and joins the story when it is converted', async () => {
    await day.server.ctx.jobs.stop();
    const clip = await day.guest.send({ kind: 'clip', file: hevc() });
    await day.owner.approve(clip);
    expect(clip.media).toMatchObject({ status: 'processing', displayUrl: null });
    expect([await day.statusOf(clip.media.thumbUrl), await day.story()]).toEqual([200, []]);
    day.server.ctx.jobs.start();
    await converted(clip.id);
    expect(await day.story()).toMatchObject([{ id: clip.id, media: { status: 'ready' } }]);
  });

  it('is marked failed, and never shown, if it cannot be converted', async () => {
    await day.server.ctx.jobs.stop();
    const clip = await day.guest.send({ kind: 'clip', file: hevc() });
    await day.owner.approve(clip);
    day.server.files.contents.set(
      day.stored().find((key) => key.endsWith('.mp4')),
      await makePhoto(),
    );
    day.server.ctx.jobs.start();
    await vi.waitFor(async () => {
      day.server.advanceClock(1000);
      expect(await day.owner.moments(day.race)).toMatchObject([{ media: { status: 'failed', displayUrl: null } }]);
    }, 60_000);
    expect(await day.story()).toEqual([]);
  });

  it('leaves nothing when it is deleted in mid-transcode', async () => {
    const clip = await day.guest.send({ kind: 'clip', file: makeClip({ seconds: 20, size: '1280x720' }) });
    await vi.waitFor(() => expect(day.held().join()).toContain('display.mp4'), { timeout: 60_000, interval: 5 });
    await day.guest.delete(`/moments/${clip.id}`);
    expect([day.stored(), day.held()]).toEqual([[], []]);
    // Transcodes run one at a time, so the next one ending shows that the first has.
    const next = await day.guest.send({ kind: 'clip', file: makeClip() });
    await converted(next.id);
    expect(day.stored().join()).not.toContain(clip.id);
  });
});
