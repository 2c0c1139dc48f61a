import { keepScreenOn } from '../device/wakeLock';
import type { GuestPass } from '../net/guestApi';
import { isUnderWay } from '../outbox/entry';
import type { Outbox } from '../outbox/Outbox';
import type { Parcel } from '../outbox/parcel';
import { shareWithTabs } from '../outbox/shareWithTabs';
import { browserShelf } from '../outbox/shelf';
import type { GuestUploads } from './GuestUploads';

/** A new invite link to the same race carries on with whatever the old one could not send. */
function renew(parcel: Parcel, { inviteToken }: GuestPass): Parcel {
  if (parcel.inviteToken === inviteToken) return parcel;
  return { ...parcel, inviteToken, refusal: parcel.refusal?.code === 'link_ended' ? null : parcel.refusal };
}

async function listParcels(pass: GuestPass | null): Promise<Parcel[]> {
  const parcels = await browserShelf.list();
  if (!pass) return parcels.filter(({ nickname }) => nickname);
  return parcels.filter(({ raceId }) => raceId === pass.raceId).map((parcel) => renew(parcel, pass));
}

function keepScreenOnWhileSending(outbox: Outbox): void {
  let letSleep: (() => void) | null = null;
  outbox.subscribe(() => {
    if (outbox.entries.some(isUnderWay)) {
      letSleep ??= keepScreenOn();
    } else {
      letSleep?.();
      letSleep = null;
    }
  });
}

/**
 * Ties the outbox to the browser: it picks up what an earlier visit left, and goes on when the network or the guest
 * comes back. With no `pass`, as on an ended link, it picks up the parcels of every race.
 */
export async function keepSending(uploads: GuestUploads, pass: GuestPass | null): Promise<void> {
  const { outbox } = uploads;
  const tabs = shareWithTabs(
    outbox,
    () => listParcels(pass),
    () => void uploads.refresh(),
  );
  const resume = () => {
    outbox.retry();
    void uploads.refresh();
  };

  keepScreenOnWhileSending(outbox);
  // On one bar of signal the browser never says that it went offline, but an arrival proves that the line is back.
  outbox.subscribe(({ type }) => type === 'arrived' && outbox.retry());
  window.addEventListener('online', resume);
  window.addEventListener('pagehide', tabs.leave);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) void tabs.claim().then(resume);
  });
  window.addEventListener('beforeunload', (event) => {
    if (outbox.entries.some(({ stored, parcel }) => !stored && !parcel.refusal)) event.preventDefault();
  });
  await tabs.claim();
}
