import type { Outbox } from './Outbox';
import type { Parcel } from './parcel';

type TabMessage =
  | { type: 'claimed'; ids: string[]; rank: number }
  | { type: 'settled'; id: string }
  /** The tab is closing, so what it had claimed is free. */
  | { type: 'left' };

export interface TabSharing {
  /** Adopts what is on the shelf and tells other tabs to let go of it. */
  claim(): Promise<void>;
  leave: () => void;
}

/**
 * Keeps two tabs from sending the same parcel: the tab that claimed last has it. A lock would not do, because a phone
 * freezes a background tab with its locks held, and because pages on plain http have no Web Locks.
 */
export function shareWithTabs(
  outbox: Outbox,
  listParcels: () => Promise<Parcel[]>,
  onSettledElsewhere: () => void,
): TabSharing {
  // Safari before 15.4 has no channel. Its tabs may send the same bytes, and the idempotency key keeps one moment.
  const channel = 'BroadcastChannel' in globalThis ? new BroadcastChannel('raceStory.outbox') : null;
  let rank = 0;
  const tell = (message: TabMessage) => channel?.postMessage(message);

  async function claim(): Promise<void> {
    const parcels = await listParcels();
    const ids = parcels.map(({ id }) => id);
    // The fraction settles a tie between tabs that open together.
    rank = Math.max(Date.now(), Math.ceil(rank)) + Math.random();
    tell({ type: 'claimed', ids, rank });
    // A frozen tab may have missed word that a parcel was settled.
    for (const { parcel, status } of outbox.entries) {
      if (status === 'elsewhere' && !ids.includes(parcel.id)) outbox.forget(parcel.id);
    }
    outbox.adopt(parcels);
  }

  channel?.addEventListener('message', ({ data: message }: MessageEvent<TabMessage>) => {
    if (message.type === 'settled') {
      outbox.forget(message.id);
      onSettledElsewhere();
    } else if (message.type === 'left') {
      void claim();
    } else if (message.rank > rank) {
      for (const id of message.ids) outbox.handOver(id);
    }
  });
  outbox.subscribe((event) => {
    if (event.type === 'settled') tell(event);
  });

  return { claim, leave: () => tell({ type: 'left' }) };
}
