import type { Moment } from '@race-story/core/api';
import { Refused } from '../net/refusal';
import type { Attempt, Deliver } from './deliver';
import { newEntry, nextInLane, type OutboxEntry } from './entry';
import type { Lane, Parcel } from './parcel';
import type { Shelf } from './shelf';

export const RETRY_DELAYS_MS = [1000, 2000, 4000];
const LANES: Lane[] = ['cheer', 'small', 'bulk'];

export type OutboxEvent =
  | { type: 'changed' }
  /** The server has a new moment, or with `fullFile` the full file of one it had already. */
  | { type: 'arrived'; moment: Moment; fullFile: boolean }
  /** The guest withdrew a parcel, but it had already reached the server. */
  | { type: 'arrivedWithdrawn'; moment: Moment }
  /** A parcel was refused or ran out of retries. */
  | { type: 'stopped'; parcel: Parcel }
  /** A parcel was delivered or withdrawn, and is off the shelf. */
  | { type: 'settled'; id: string };

/** Holds unsent moments and decides what goes next, what is tried again and what is given up. */
export class Outbox {
  /** Oldest first. Replaced on each change, never altered. */
  entries: readonly OutboxEntry[] = [];

  private readonly running = new Map<Lane, { id: string; controller: AbortController }>();
  private readonly listeners = new Set<(event: OutboxEvent) => void>();
  private readonly settledIds = new Set<string>();
  private readonly withdrawnIds = new Set<string>();

  constructor(
    private readonly deliver: Deliver,
    private readonly shelf: Shelf,
  ) {}

  subscribe(listener: (event: OutboxEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  add(parcel: Parcel): void {
    this.replaceEntries([...this.entries, newEntry(parcel)]);
    if (parcel.refusal) return this.emit({ type: 'stopped', parcel });
    void this.shelf.add(parcel).then((stored) => this.change(parcel.id, { stored }));
  }

  /** Takes on parcels from the shelf, left by an earlier visit or by another tab. */
  adopt(parcels: Parcel[]): void {
    const fresh = parcels.filter(
      ({ id }) => !this.settledIds.has(id) && (this.find(id)?.status ?? 'elsewhere') === 'elsewhere',
    );
    const kept = this.entries.filter((entry) => !fresh.some(({ id }) => id === entry.parcel.id));
    this.replaceEntries([...kept, ...fresh.map(newEntry)].sort((a, b) => a.parcel.createdMs - b.parcel.createdMs));
  }

  /** Stops sending a parcel that another tab has adopted. */
  handOver(id: string): void {
    this.change(id, { status: 'elsewhere' });
  }

  /** Releases the parcels that were waiting for the guest's name. */
  sign(nickname: string): void {
    for (const { parcel } of this.entries) if (!parcel.nickname) this.save(parcel.id, { nickname });
  }

  /** Starts again at once on everything that failed or is resting. */
  retry(): void {
    this.replaceEntries(
      this.entries.map((entry) =>
        entry.status === 'failed' || entry.status === 'resting' ? { ...entry, status: 'waiting', failures: 0 } : entry,
      ),
    );
  }

  withdraw(id: string): void {
    this.withdrawnIds.add(id);
    this.settle(id);
  }

  /** Drops a parcel from this tab only, because another tab has settled it. */
  forget(id: string): void {
    this.settledIds.add(id);
    this.replaceEntries(this.entries.filter((entry) => entry.parcel.id !== id));
  }

  private settle(id: string): void {
    void this.shelf.remove(id);
    this.forget(id);
    this.emit({ type: 'settled', id });
  }

  private find(id: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.parcel.id === id);
  }

  private emit(event: OutboxEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  private replaceEntries(entries: readonly OutboxEntry[]): void {
    this.entries = entries;
    this.emit({ type: 'changed' });
    // Deferred, so that the lanes see several changes made together as one.
    queueMicrotask(() => LANES.forEach((lane) => this.fill(lane)));
  }

  private change(id: string, changes: Partial<OutboxEntry>): void {
    this.replaceEntries(this.entries.map((entry) => (entry.parcel.id === id ? { ...entry, ...changes } : entry)));
  }

  private save(id: string, changes: Partial<Parcel>): void {
    const entry = this.find(id);
    if (!entry) return;
    const parcel = { ...entry.parcel, ...changes };
    this.change(id, { parcel });
    if (entry.stored && entry.status !== 'elsewhere') void this.shelf.update(parcel);
  }

  private fill(lane: Lane): void {
    const next = nextInLane(this.entries, lane);
    const current = this.running.get(lane);
    if (current) {
      if (lane === 'bulk' && current.id !== next?.parcel.id) current.controller.abort();
    } else if (next?.status === 'waiting') {
      void this.run(lane, next.parcel);
    }
  }

  private async run(lane: Lane, parcel: Parcel): Promise<void> {
    const { id } = parcel;
    const controller = new AbortController();
    this.running.set(lane, { id, controller });
    this.change(id, { status: 'sending' });
    try {
      const moment = await this.deliver(parcel, this.attemptFor(id, controller.signal));
      if (moment) this.arrive(parcel, moment);
    } catch (error) {
      if (error instanceof Refused) this.refuse(parcel, error);
      else if (error !== controller.signal.reason) this.fail(parcel);
    }
    this.running.delete(lane);
    this.change(id, this.find(id)?.status === 'sending' ? { status: 'waiting' } : {});
  }

  private attemptFor(id: string, signal: AbortSignal): Attempt {
    return {
      signal,
      save: (changes) => this.save(id, changes),
      onPreview: (preview) => this.change(id, { preview }),
      onProgress: (progress) => this.change(id, { progress }),
      onConfirmed: (bytes) => {
        // A clip that keeps getting further is not failing, however often its connection breaks.
        if (bytes > (this.find(id)?.confirmedBytes ?? 0)) this.change(id, { confirmedBytes: bytes, failures: 0 });
      },
    };
  }

  private arrive({ id, momentId }: Parcel, moment: Moment): void {
    if (this.withdrawnIds.has(id)) return this.emit({ type: 'arrivedWithdrawn', moment });
    if (momentId || moment.media?.fullSize !== false) {
      this.settle(id);
    } else {
      this.save(id, { momentId: moment.id });
      this.change(id, { failures: 0, progress: 0 });
    }
    this.emit({ type: 'arrived', moment, fullFile: momentId !== null });
  }

  private refuse(parcel: Parcel, { code, message }: Refused): void {
    if (!this.find(parcel.id)) return;
    // The moment was deleted while its full file was on the way.
    if (parcel.momentId && code === 'not_found') return this.settle(parcel.id);
    this.save(parcel.id, { refusal: { code, message } });
    this.emit({ type: 'stopped', parcel });
  }

  private fail(parcel: Parcel): void {
    const { id } = parcel;
    const entry = this.find(id);
    if (entry?.status !== 'sending') return;
    const delayMs = RETRY_DELAYS_MS[entry.failures];
    this.change(id, { status: delayMs ? 'resting' : 'failed', failures: entry.failures + 1 });
    if (!delayMs) return this.emit({ type: 'stopped', parcel });
    setTimeout(() => {
      if (this.find(id)?.status === 'resting') this.change(id, { status: 'waiting' });
    }, delayMs);
  }
}
