import type { MomentKind, RefusalBody } from '@race-story/core/api';
import { randomId } from '../device/randomId';
import type { GuestPass } from '../net/guestApi';

/** A moment on its way, with all that is needed to carry on after a reload. */
export interface Parcel extends GuestPass {
  /** Also the idempotency key, so no retry, reload or second tab can make a duplicate. */
  id: string;
  kind: MomentKind;
  /** Empty until the guest has given a name. */
  nickname: string;
  text: string | null;
  file: File | null;
  createdMs: number;
  /** Set when the browser could not make a small copy of the photo. */
  sendAsItIs: boolean;
  /** Set once the server has the small copy, so only the full file is left. */
  momentId: string | null;
  uploadUrl: string | null;
  uploadFinished: boolean;
  refusal: RefusalBody['error'] | null;
}

export type ParcelContents = Pick<Parcel, 'kind' | 'nickname'> & Partial<Pick<Parcel, 'text' | 'file' | 'refusal'>>;

export function packParcel(pass: GuestPass, contents: ParcelContents): Parcel {
  return {
    ...pass,
    id: randomId(),
    createdMs: Date.now(),
    text: null,
    file: null,
    sendAsItIs: false,
    momentId: null,
    uploadUrl: null,
    uploadFinished: false,
    refusal: null,
    ...contents,
  };
}

/** Each lane sends one parcel at a time. `bulk` gives up the line whenever another lane needs it. */
export type Lane = 'cheer' | 'small' | 'bulk';

export function laneOf(parcel: Parcel): Lane {
  if (parcel.kind === 'cheer') return 'cheer';
  return parcel.kind === 'photo' && !parcel.momentId && !parcel.sendAsItIs ? 'small' : 'bulk';
}
