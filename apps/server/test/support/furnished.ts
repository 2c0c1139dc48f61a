import { createHash } from 'node:crypto';
import { makeExport } from './exports';
import { makePhoto, makePoints, RACE_START_MS } from './fixtures';

/** Gives an owner a published Pro race with a photo, cheers in each state, a zip and alerts. `word` is in all its text. */
export async function furnishedRace(server, owner, word = 'Riverside') {
  await owner.patch('/me', { notificationsEnabled: true, pushToken: `${word}-phone` });
  const race = await owner.buyPro(
    await owner.publishedRace({ name: `${word} 10K`, points: makePoints({ points: 200 }) }),
  );
  const guest = server.guestOf(race, { nickname: `${word} fan` });
  const file = await makePhoto({ width: 96, height: 72, takenMs: RACE_START_MS + 600_000 });
  const photo = await owner.approve(await guest.photo(file, { text: `${word} bridge` }));
  await owner.approve(await guest.cheer(`Go ${word}! 🎉`));
  await owner.patch(`/moments/${(await guest.cheer(`Hidden in ${word}`)).id}`, { state: 'hidden' });
  await guest.cheer(`Waiting in ${word}`);
  return { race, guest, photo, zip: await makeExport(owner, race, 'zip') };
}

/** All that an owner and their viewers can read of a race, with each file's address replaced by its bytes' digest. */
export async function readWhole(server, token, raceId) {
  const owner = server.ownerWith(token);
  const race = await owner.get(`/races/${raceId}`);
  const addresses = [
    '/me',
    '/me/purchases',
    ...['route', 'moments', 'exports'].map((part) => `/races/${raceId}/${part}`),
  ];
  const replies = [...addresses.map((address) => owner.get(address)), server.nobody.get(race.shareUrl)];
  let text = JSON.stringify([race, ...(await Promise.all(replies))]);
  for (const [address] of text.matchAll(/http[^"]+\/(media|exports)\/[^"]+/g)) {
    text = text.replace(
      address,
      createHash('sha256')
        .update(await server.nobody.get(address))
        .digest('hex'),
    );
  }
  return JSON.parse(text.replaceAll(server.url, ''));
}
