import type { MomentKind } from '@race-story/core/api';
import type { OutboxEntry } from '../outbox/entry';
import { words } from '../words';
import type { OwnMoment, UploadsState } from './GuestUploads';

export interface RowStatus {
  tone: 'done' | 'busy' | 'problem';
  label: string;
  note?: string;
  /** From 0 to 1, where bytes are moving. */
  progress?: number;
  canRetry?: boolean;
}

/** One card in "Your uploads": a moment that the server has, a parcel that it does not, or a photo that is both. */
export interface UploadRow {
  id: string;
  /** Whether `id` is a moment's rather than a parcel's. */
  onServer: boolean;
  kind: MomentKind;
  text: string | null;
  caption: string | null;
  picture: Blob | string | null;
  /** A parcel that can never be sent, so removing its card loses nothing. */
  refused: boolean;
  status: RowStatus;
}

/** Stops short of 100, because bytes that have left the browser have not yet arrived. */
export const percent = (fraction: number) => `${Math.floor(fraction * 99)}%`;

function safekeeping({ stored }: OutboxEntry): string {
  return stored ? 'It’s saved on this device, so it won’t be lost.' : 'Keep this page open, or it will be lost.';
}

function parcelStatus(entry: OutboxEntry): RowStatus {
  const { parcel, status, progress, failures } = entry;
  if (parcel.refusal) return { tone: 'problem', label: parcel.refusal.message };
  if (!parcel.nickname) return { tone: 'busy', label: 'Waiting for your name' };
  if (status === 'failed') return { tone: 'problem', label: words.gaveUp, note: safekeeping(entry), canRetry: true };
  if (status === 'elsewhere') return { tone: 'busy', label: 'Going from another tab' };
  if (failures > 0) return { tone: 'busy', label: 'Weak signal, still trying…', note: safekeeping(entry) };
  if (status === 'waiting') return { tone: 'busy', label: 'Waiting its turn' };
  if (parcel.kind === 'cheer') return { tone: 'busy', label: 'On its way…' };
  return { tone: 'busy', label: `On its way… ${percent(progress)}`, progress };
}

function fullFileStatus({ parcel, status, progress }: OutboxEntry): Partial<RowStatus> {
  if (parcel.refusal) return { note: `The runner has a smaller copy. ${parcel.refusal.message}` };
  if (status === 'failed') return { note: 'The full-size photo is waiting for better signal.', canRetry: true };
  if (status === 'elsewhere') return { note: 'The full-size photo is going from another tab.' };
  return { note: `Full size following… ${percent(progress)}`, progress };
}

function momentStatus({ media }: OwnMoment, fullFile: OutboxEntry | undefined): RowStatus {
  if (media?.status === 'failed') return { tone: 'problem', label: 'This file couldn’t be read. Try another one.' };
  return { tone: 'done', label: 'Sent', ...(fullFile && fullFileStatus(fullFile)) };
}

/** Unsent things first, then what the server has, each newest first. */
export function listRows({ moments, entries }: UploadsState, nameRaces: boolean): UploadRow[] {
  const unsent = entries
    .filter(({ parcel }) => !parcel.momentId)
    .map<UploadRow>((entry) => ({
      id: entry.parcel.id,
      onServer: false,
      kind: entry.parcel.kind,
      text: entry.parcel.text,
      caption: entry.preview ? null : (entry.parcel.file?.name ?? null),
      picture: entry.preview,
      refused: entry.parcel.refusal !== null,
      status: parcelStatus(entry),
    }));
  const sent = [...moments]
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map<UploadRow>((moment) => {
      const fullFile = entries.find(({ parcel }) => parcel.momentId === moment.id);
      return {
        id: moment.id,
        onServer: true,
        kind: moment.kind,
        text: moment.text,
        caption: nameRaces ? (moment.raceName ?? null) : null,
        picture: fullFile?.preview ?? moment.media?.thumbUrl ?? null,
        refused: false,
        status: momentStatus(moment, fullFile),
      };
    });
  return [...sent, ...unsent].reverse();
}
