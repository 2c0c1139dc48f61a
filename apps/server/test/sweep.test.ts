import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { sweepHoldingFolder, sweepStore } from '../src/moments/sweep';
import { randomId } from '../src/secrets';
import { UPLOAD_IDLE_MS } from '../src/uploads/uploads';
import { offsetOf, outcome, trySend, upload, useRaceDay } from './moments/support';
import { makePhoto } from './support';

const day = useRaceDay();
const sweep = () => sweepHoldingFolder(day.server.ctx).then(() => sweepStore(day.server.ctx));
const inHolding = (key) => path.join(day.server.ctx.holdingDir, key);

/** Leaves a file under the key in both the store and the holding folder. */
function plant(key) {
  day.server.files.contents.set(key, Buffer.from('stray'));
  fs.mkdirSync(path.dirname(inHolding(key)), { recursive: true });
  fs.writeFileSync(inHolding(key), 'stray');
}

describe('the sweep', () => {
  it('never takes work in progress', async () => {
    const file = await makePhoto({ width: 64, height: 48 });
    let sending = true;
    const sweeping = (async () => {
      while (sending) await sweep();
    })();
    const replies = await Promise.all(
      Array.from({ length: 30 }, () => trySend(day.guest, day.race, { kind: 'photo', file })),
    );
    sending = false;
    await sweeping;
    expect(new Set(replies.map(outcome))).toEqual(new Set(['201']));
    expect(day.stored()).toHaveLength(90);
  });

  it('removes a dead process’s workspace: at once on SQLite, and after its silence where others share the folder', async () => {
    const folder = `${day.race.id}/moments/${randomId()}`;
    plant(`${folder}/${randomId()}/original`);
    await sweep();
    const left = day.server.ctx.settings.databaseUrl ? 1 : 0;
    expect([day.held().length, day.stored().length]).toEqual([left, left]);
    day.server.advanceClock(5 * 60_000);
    await sweepHoldingFolder(day.server.ctx);
    expect([day.held(), day.stored()]).toEqual([[], []]);
  });

  it('removes what no row names, and nothing else', async () => {
    const photo = await day.guest.photo();
    const uploadId = await upload(day.guest, await makePhoto(), { raceId: day.race.id }, 100);
    const [stored, held] = [day.stored(), day.held()];
    const deletedRace = randomId();
    plant(`${deletedRace}/moments/${randomId()}/full.jpg`);
    plant(`${day.race.id}/exports/${randomId()}/story.zip`);
    plant('lost+found/kept');
    day.server.files.contents.set(`${day.race.id}/moments/${photo.id}/replaced-full.jpg`, Buffer.from('stray'));
    fs.writeFileSync(inHolding(`${day.race.id}/uploads/${randomId()}`), 'stray');

    await sweep();
    expect([day.stored(), day.held(), await offsetOf(day.guest, uploadId)]).toEqual([stored, held, 100]);
    expect([await day.server.files.list(deletedRace), fs.existsSync(inHolding(deletedRace))]).toEqual([[], false]);
    expect(fs.existsSync(inHolding('lost+found/kept'))).toBe(true);
  });

  it('expires an upload that has gained nothing for hours, finished or not', async () => {
    const file = await makePhoto();
    const ids = [];
    for (const sent of [0, 100, file.length, 200])
      ids.push(await upload(day.guest, file, { raceId: day.race.id }, sent));
    day.server.advanceClock(UPLOAD_IDLE_MS + 1000);
    const now = day.server.ctx.now();
    fs.utimesSync(inHolding(`${day.race.id}/uploads/${ids[3]}`), now, now);
    await sweep();
    expect(await Promise.all(ids.map((id) => offsetOf(day.guest, id)))).toEqual([null, null, null, 200]);
    expect(day.held()).toHaveLength(1);
  });
});
