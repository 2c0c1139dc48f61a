import { laneOf, type Lane, type Parcel } from './parcel';

/** A parcel with what this tab knows of its journey. */
export interface OutboxEntry {
  parcel: Parcel;
  /** `resting` is the pause between retries. `elsewhere` means that another tab has taken the parcel over. */
  status: 'waiting' | 'sending' | 'resting' | 'failed' | 'elsewhere';
  /** Failed attempts since the server last confirmed any progress. */
  failures: number;
  confirmedBytes: number;
  /** From 0 to 1. */
  progress: number;
  preview: Blob | null;
  /** False where storage is blocked or full, so closing the page would lose it. */
  stored: boolean;
}

export function newEntry(parcel: Parcel): OutboxEntry {
  return { parcel, status: 'waiting', failures: 0, confirmedBytes: 0, progress: 0, preview: null, stored: true };
}

/** Whether this tab is sending the parcel or about to, with no help from the guest. */
export function isUnderWay({ parcel, status }: OutboxEntry): boolean {
  return parcel.nickname !== '' && !parcel.refusal && status !== 'failed' && status !== 'elsewhere';
}

/** The parcel that should have a lane now, or undefined if the lane should be empty. */
export function nextInLane(entries: readonly OutboxEntry[], lane: Lane): OutboxEntry | undefined {
  const underWay = entries.filter(isUnderWay);
  const ready = underWay.filter((entry) => laneOf(entry.parcel) === lane && entry.status !== 'resting');
  if (lane !== 'bulk') return ready[0];
  if (underWay.some((entry) => laneOf(entry.parcel) !== 'bulk')) return undefined;
  // A clip that the runner has not got at all matters more than a sharper copy of a photo.
  return ready.find((entry) => !entry.parcel.momentId) ?? ready[0];
}
