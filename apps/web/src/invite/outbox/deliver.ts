import type { Moment, NewMoment } from '@race-story/core/api';
import { loadCaptureTime, loadResumable } from '../lazyParts';
import { makeSmallCopy, SMALL_COPY_BYTES } from '../media/smallCopy';
import { guestHeaders, postMoment, putFullFile } from '../net/guestApi';
import { isNotFound } from '../net/refusal';
import { laneOf, type Parcel } from './parcel';

/** What one attempt may tell the outbox while it runs. */
export interface Attempt {
  /** Aborted when a large file has to give up the line. */
  signal: AbortSignal;
  save(changes: Partial<Parcel>): void;
  onPreview(picture: Blob): void;
  onProgress(fraction: number): void;
  onConfirmed(bytes: number): void;
}

/** Takes a parcel one step further. Resolves to the moment as the server has it, or null if it has none yet. */
export type Deliver = (parcel: Parcel, attempt: Attempt) => Promise<Moment | null>;

/** Decoding 12 megapixels takes a slow phone a second, so a retry reuses the result. */
const smallCopies = new WeakMap<File, Blob>();

async function shrink(photo: File, attempt: Attempt): Promise<Blob | null> {
  const copy = smallCopies.get(photo) ?? (await makeSmallCopy(photo));
  if (!copy) return null;
  smallCopies.set(photo, copy);
  attempt.onPreview(copy);
  return copy;
}

/** A reader that will not load is no reason to hold the photo back: the full file brings its capture time too. */
function findCaptureTime(photo: File): Promise<string | undefined> {
  return loadCaptureTime().then(
    ({ readCaptureTime }) => readCaptureTime(photo),
    () => undefined,
  );
}

function post(parcel: Parcel, fields: Partial<NewMoment>, file?: Blob, attempt?: Attempt): Promise<Moment> {
  return postMoment(parcel, {
    idempotencyKey: parcel.id,
    fields: { kind: parcel.kind, nickname: parcel.nickname, ...fields },
    file,
    onProgress: attempt?.onProgress,
  });
}

async function sendSmallPhoto(parcel: Parcel, photo: File, attempt: Attempt): Promise<Moment | null> {
  if (photo.size <= SMALL_COPY_BYTES) return post(parcel, {}, photo, attempt);
  const [copy, capturedAt] = await Promise.all([shrink(photo, attempt), findCaptureTime(photo)]);
  if (copy) return post(parcel, { copy: 'small', capturedAt }, copy, attempt);
  attempt.save({ sendAsItIs: true });
  return null;
}

async function sendLargeFile(parcel: Parcel, file: File, attempt: Attempt): Promise<Moment> {
  const { raceId, kind, momentId } = parcel;
  let url = parcel.uploadUrl;
  if (!parcel.uploadFinished) {
    const { sendResumable } = await loadResumable();
    await sendResumable({
      file,
      url,
      headers: guestHeaders(parcel),
      metadata: { raceId, kind, ...(momentId && { momentId }) },
      signal: attempt.signal,
      onUrl: (uploadUrl) => {
        url = uploadUrl;
        attempt.save({ uploadUrl });
      },
      onProgress: attempt.onProgress,
      onConfirmed: attempt.onConfirmed,
    });
    // The server uses the upload up, so after a lost reply only the call below may be repeated.
    attempt.save({ uploadFinished: true });
  }

  const uploadId = url?.split('/').pop() ?? '';
  try {
    return await (momentId ? putFullFile(parcel.deviceSecret, momentId, uploadId) : post(parcel, { uploadId }));
  } catch (error) {
    // An upload left waiting for days has expired on the server. The file is still here, so it goes again.
    if (!parcel.uploadFinished || !isNotFound(error)) throw error;
    const restart = { uploadUrl: null, uploadFinished: false };
    attempt.save(restart);
    return sendLargeFile({ ...parcel, ...restart }, file, attempt);
  }
}

export const deliver: Deliver = (parcel, attempt) => {
  const { file, text, createdMs } = parcel;
  if (!file) return post(parcel, { text: text ?? '', capturedAt: new Date(createdMs).toISOString() });
  return laneOf(parcel) === 'small' ? sendSmallPhoto(parcel, file, attempt) : sendLargeFile(parcel, file, attempt);
};
