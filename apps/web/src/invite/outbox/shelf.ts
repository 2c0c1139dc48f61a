import { createStore, delMany, entries, set, setMany } from 'idb-keyval';
import type { Parcel } from './parcel';

/** Where parcels wait out a reload. Storage may be blocked or full, so no method rejects. */
export interface Shelf {
  /** Resolves to whether the parcel is safely stored. */
  add(parcel: Parcel): Promise<boolean>;
  update(parcel: Parcel): Promise<unknown>;
  remove(id: string): Promise<unknown>;
  list(): Promise<Parcel[]>;
}

const store = createStore('raceStory.guest', 'outbox');

// The file has a key of its own, so that noting progress never rewrites 100 MB.
const fileKey = (id: string) => `${id}.file`;
const withoutFile = (parcel: Parcel): Parcel => ({ ...parcel, file: null });

async function succeeds(write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch {
    return false;
  }
}

async function readParcels(): Promise<Parcel[]> {
  const stored = new Map(await entries<string, Parcel | File | null>(store));
  return [...stored.values()].flatMap((value) => {
    if (!value || value instanceof Blob || !stored.has(fileKey(value.id))) return [];
    return { ...value, file: stored.get(fileKey(value.id)) as File | null };
  });
}

export const browserShelf: Shelf = {
  add: (parcel) =>
    succeeds(() =>
      setMany(
        [
          [parcel.id, withoutFile(parcel)],
          [fileKey(parcel.id), parcel.file],
        ],
        store,
      ),
    ),
  update: (parcel) => succeeds(() => set(parcel.id, withoutFile(parcel), store)),
  remove: (id) => succeeds(() => delMany([id, fileKey(id)], store)),
  list: () => readParcels().catch(() => []),
};
