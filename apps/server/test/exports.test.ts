import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { makeClip, outcome, useRaceDay } from './moments/support';
import { filesUnder, finishedExport, makeExport, makePhoto, RACE_START_MS, temporaryFolder } from './support';

const day = useRaceDay();
const start = (kind, race = day.race) => day.owner.call('POST', `/races/${race.id}/exports`, { kind });
const listed = async () => (await day.owner.get(`/races/${day.race.id}/exports`)).exports;
const exportFiles = () => [...day.stored(), ...day.held()].filter((key) => key.includes('exports/'));

/** Each file's bytes by its name, as the system's unzip reads them. */
async function unzipped({ downloadUrl }) {
  const folder = temporaryFolder();
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  fs.writeFileSync(path.join(folder, 'all.zip'), await day.server.nobody.get(downloadUrl));
  execFileSync('unzip', ['-q', 'all.zip', '-d', 'out'], { cwd: folder, env: { ...process.env, LC_ALL: 'C.UTF-8' } });
  const out = path.join(folder, 'out');
  return Object.fromEntries(filesUnder(out).map((name) => [name, fs.readFileSync(path.join(out, name))]));
}

/** Makes the zip wait at the second file that it reads, until that stream is ended. */
function stallSecondFile() {
  const { files } = day.server;
  const { open } = files;
  const stream = new PassThrough();
  const spy = vi
    .spyOn(files, 'open')
    .mockImplementationOnce(open)
    .mockResolvedValueOnce({ read: () => stream });
  onTestFinished(() => spy.mockRestore());
  return stream;
}

it('refuses both exports to a free race, and the poster to a race with no result', async () => {
  expect([outcome(await start('zip')), outcome(await start('poster'))]).toEqual(Array(2).fill('403 pro_required'));
  const unrun = await day.owner.buyPro(await day.owner.createRace({ points: null, finishSeconds: undefined }));
  expect((await start('poster', unrun)).body.error.message).toBe(
    'Add the route and your finish time before you make the poster',
  );
  expect(outcome(await start('film', unrun))).toBe('400 bad_input');
  expect(Object.keys(await unzipped(await makeExport(day.owner, unrun, 'zip')))).toEqual(['Cheers.txt']);
});

describe('a Pro race’s export', () => {
  beforeEach(async () => {
    day.race = await day.owner.buyPro(day.race);
  });

  it('holds every full-size file under a readable name, in the order of the day, and the words as text', async () => {
    const photoAt = async (minutes, fields) =>
      day.guest.photo(await makePhoto({ seed: minutes, takenMs: RACE_START_MS + minutes * 60_000 }), fields);
    const late = await day.owner.approve(await photoAt(40, { nickname: '../../Zoë: "x"', text: 'At the bridge' }));
    await day.owner.approve(await photoAt(10, { nickname: '🎉' }));
    await day.owner.patch(`/moments/${(await photoAt(20)).id}`, { state: 'hidden' });
    await day.guest.send({ kind: 'clip', file: makeClip() });
    await day.owner.approve(await day.guest.cheer('Allez, allez ! 🏃'));

    const made = await makeExport(day.owner, day.race, 'zip');
    const files = await unzipped(made);
    expect(Object.keys(files).sort()).toEqual([
      '001.jpg',
      '002 - Zoë x.jpg',
      'Captions.txt',
      'Cheers.txt',
      'Hidden/001 - Gran.jpg',
      'Pending/001 - Gran.mp4',
    ]);
    expect(files['002 - Zoë x.jpg'].equals(await day.owner.get(late.media.fullUrl))).toBe(true);
    expect(String(files['Cheers.txt'])).toBe('Riverside 10K, 26 April 2026\n\nGran:\nAllez, allez ! 🏃\n');
    expect(String(files['Captions.txt'])).toContain('002 - Zoë x.jpg:\nAt the bridge');
    const { headers } = await day.server.nobody.call('HEAD', made.downloadUrl);
    expect(headers.get('content-disposition')).toBe('attachment; filename="Riverside 10K - photos and clips.zip"');
  });

  it('shows its progress, and is not started twice', async () => {
    await Promise.all([day.guest.photo(), day.guest.photo()]);
    const stalled = stallSecondFile();
    const replies = await Promise.all([start('zip'), start('zip'), start('zip')]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    await expect
      .poll(listed, { timeout: 20_000 })
      .toMatchObject([{ status: 'queued', progress: 0.5, downloadUrl: null }]);
    stalled.end();
    expect(await finishedExport(day.owner, day.race, 'zip')).toMatchObject({ status: 'ready', progress: 1 });
  });

  it.each([
    ['a guest deletes a moment', (photo) => day.guest.delete(`/moments/${photo.id}`)],
    ['a moment is hidden', (photo) => day.owner.patch(`/moments/${photo.id}`, { state: 'hidden' })],
    ['the trim changes', () => day.owner.patch(`/races/${day.race.id}`, { trimEnds: false })],
  ])('is removed at once when %s', async (_when, change) => {
    const photo = await day.owner.approve(await day.guest.photo());
    const { downloadUrl } = await makeExport(day.owner, day.race, 'zip');
    await makeExport(day.owner, day.race, 'poster');
    expect(exportFiles()).toHaveLength(2);
    await change(photo);
    expect([await listed(), exportFiles(), await day.statusOf(downloadUrl)]).toEqual([[], [], 404]);
  });

  it('leaves nothing when a moment is deleted while it is being made', async () => {
    const [photo] = await Promise.all([day.guest.photo(), day.guest.photo()]);
    const stalled = stallSecondFile();
    await start('zip');
    await vi.waitUntil(() => stalled.readableFlowing, 20_000);
    await day.guest.delete(`/moments/${photo.id}`);
    await vi.waitUntil(() => stalled.destroyed, 20_000);
    expect([await listed(), exportFiles()]).toEqual([[], []]);
  });

  it('fails, and leaves nothing, when a file is missing', async () => {
    await day.guest.photo();
    await day.server.files.remove(`${day.race.id}/moments`);
    expect(await makeExport(day.owner, day.race, 'zip')).toMatchObject({ status: 'failed', downloadUrl: null });
    expect(exportFiles()).toEqual([]);
  });

  it('replaces the last of its kind, and stops opening when its owner signs out', async () => {
    const first = await makeExport(day.owner, day.race, 'zip');
    const second = await makeExport(day.owner, day.race, 'zip');
    expect([await day.statusOf(first.downloadUrl), await day.statusOf(second.downloadUrl)]).toEqual([404, 200]);
    expect(exportFiles()).toHaveLength(1);
    await day.owner.post('/auth/sign-out');
    expect(await day.statusOf(second.downloadUrl)).toBe(404);
  });

  it('lasts 24 hours', async () => {
    const { downloadUrl } = await makeExport(day.owner, day.race, 'zip');
    day.server.advanceClock(23.9 * 3600_000);
    expect(await day.statusOf(downloadUrl)).toBe(200);
    day.server.advanceClock(0.1 * 3600_000);
    expect([await listed(), await day.statusOf(downloadUrl)]).toEqual([[], 404]);
    await expect.poll(exportFiles, { timeout: 20_000 }).toEqual([]);
  });
});
