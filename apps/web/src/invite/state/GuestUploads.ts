import type { Moment } from '@race-story/core/api';
import type { GuestDevice } from '../device/memory';
import { abandonUpload, deleteOwnMoment, listOwnMoments } from '../net/guestApi';
import type { OutboxEntry } from '../outbox/entry';
import type { Outbox, OutboxEvent } from '../outbox/Outbox';
import { Store } from './Store';

export type OwnMoment = Moment & { raceName?: string };

/** The latest thing worth telling the guest. Each is a new object, so a repeat is told again. */
export type News = { type: 'added' } | { type: 'deleted' } | { type: 'stopped'; parcelId: string };

export interface UploadsState {
  /** What the server has. */
  moments: OwnMoment[];
  listing: 'loading' | 'ready' | 'failed';
  /** What it does not have yet, or has only as a small copy. */
  entries: readonly OutboxEntry[];
  news: News | null;
}

const NEWS_MS = 8000;

/** Everything that one guest has sent or is sending, to one race or, with no `raceId`, to any. */
export class GuestUploads extends Store<UploadsState> {
  private newsTimer: ReturnType<typeof setTimeout> | undefined;
  private localChanges = 0;

  constructor(
    readonly outbox: Outbox,
    readonly device: GuestDevice,
    private readonly raceId: string | null,
  ) {
    super({ moments: [], listing: device.isNew ? 'ready' : 'loading', entries: outbox.entries, news: null });
    outbox.subscribe((event) => this.follow(event));
  }

  async refresh(): Promise<void> {
    const changesBefore = this.localChanges;
    if (this.state.listing === 'failed') this.update({ listing: 'loading' });
    try {
      const moments = await listOwnMoments(this.device.secret, this.raceId);
      // A reply that crossed with an addition or a deletion would undo it on screen.
      if (this.localChanges !== changesBefore) return await this.refresh();
      this.update({ moments, listing: 'ready' });
    } catch {
      if (this.state.listing === 'loading') this.update({ listing: 'failed' });
    }
  }

  /** Rejects if the server could not be told, and then nothing has changed. */
  async deleteMoment(id: string): Promise<void> {
    await deleteOwnMoment(this.device.secret, id);
    for (const { parcel } of this.outbox.entries) if (parcel.momentId === id) this.outbox.withdraw(parcel.id);
    this.dropMoment(id);
    this.tell({ type: 'deleted' });
  }

  discardParcel(id: string): void {
    const parcel = this.outbox.entries.find((entry) => entry.parcel.id === id)?.parcel;
    this.outbox.withdraw(id);
    // With no signal this fails, and the server's sweep of stale uploads does it later.
    if (parcel?.uploadUrl) abandonUpload(parcel, parcel.uploadUrl).catch(() => undefined);
    this.tell(null);
    // If only the replies were being lost, the server has the moment, and the guest needs to see that to delete it.
    void this.refresh();
  }

  /** Called as something new is sent, so that an earlier "Added" is not taken for its answer. */
  clearNews(): void {
    this.tell(null);
  }

  private tell(news: News | null): void {
    clearTimeout(this.newsTimer);
    if (news) this.newsTimer = setTimeout(() => this.tell(null), NEWS_MS);
    this.update({ news });
  }

  private dropMoment(id: string): void {
    this.localChanges += 1;
    this.update({ moments: this.state.moments.filter((moment) => moment.id !== id) });
  }

  private keepMoment(moment: Moment): void {
    const { moments } = this.state;
    const known = moments.find(({ id }) => id === moment.id);
    this.localChanges += 1;
    this.update({ moments: [...moments.filter((other) => other !== known), { ...known, ...moment }] });
  }

  private follow(event: OutboxEvent): void {
    if (event.type === 'changed') {
      this.update({ entries: this.outbox.entries });
    } else if (event.type === 'stopped') {
      if (!event.parcel.momentId) this.tell({ type: 'stopped', parcelId: event.parcel.id });
    } else if (event.type === 'arrived') {
      this.keepMoment(event.moment);
      if (!event.fullFile) this.tell({ type: 'added' });
    } else if (event.type === 'arrivedWithdrawn') {
      this.deleteMoment(event.moment.id).catch(() => this.keepMoment(event.moment));
    }
  }
}
