import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves to the race's export of this kind once it is no longer being made. */
export async function finishedExport(owner, race, kind) {
  for (; ; await sleep(20)) {
    const made = (await owner.get(`/races/${race.id}/exports`)).exports.find((job) => job.kind === kind);
    if (made?.status !== 'queued') return made;
  }
}

export async function makeExport(owner, race, kind) {
  await owner.post(`/races/${race.id}/exports`, { kind });
  return finishedExport(owner, race, kind);
}
