import { makePhoto, makePoints } from '@race-story/server/testing';

/** An untimed, untrimmed 10 km, on which the dot covers a kilometre every 6 s. */
const EVEN_TEN_K = { points: makePoints({ startMs: null }), trimEnds: false };

/**
 * A published race with approved moments, each `{atM, kind?, nickname?, text?, file?}`. It resolves to the race, with
 * `owner` and with `moments` in the order given. Other keys go to `createRace`.
 */
export async function stageRace(server, { moments = [], pro = false, musicTrackId = undefined, ...details } = {}) {
  const owner = await server.signIn();
  const { trimEnds, ...options } = { ...EVEN_TEN_K, ...details };
  const published = await owner.publishedRace(options);
  if (pro) await owner.buyPro(published);
  const race = await owner.patch(`/races/${published.id}`, { trimEnds, musicTrackId });

  const guests = new Map();
  const added = [];
  for (const { atM, kind = 'cheer', nickname = 'Gran', text = 'Keep going!', file } of moments) {
    if (!guests.has(nickname)) guests.set(nickname, server.guestOf(race, { nickname }));
    const fields = kind === 'cheer' ? { text } : { file: file ?? (await makePhoto({ seed: added.length })) };
    const { id } = await guests.get(nickname).send({ kind, ...fields });
    added.push(await owner.patch(`/moments/${id}`, { state: 'approved', placedDistM: atM }));
  }
  return { ...race, owner, moments: added };
}
