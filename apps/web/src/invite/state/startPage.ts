import type { Invite } from '@race-story/core/api';
import { pageRoot } from '../../shared/pageProps';
import { FIELD_IDS } from '../components/Field';
import { takeFiles } from '../components/MediaPicker';
import { identifyDevice, recall, type GuestDevice } from '../device/memory';
import type { GuestPageProps, LiveParts } from '../GuestPage';
import { prefetchLazyParts } from '../lazyParts';
import { deliver } from '../outbox/deliver';
import { Outbox } from '../outbox/Outbox';
import { browserShelf } from '../outbox/shelf';
import { Composer } from './Composer';
import { GuestUploads } from './GuestUploads';
import { keepSending } from './keepSending';

const inputOf = (field: keyof typeof FIELD_IDS) => pageRoot(FIELD_IDS[field]) as HTMLInputElement;

function openUploads(device: GuestDevice, raceId: string | null): GuestUploads {
  return new GuestUploads(new Outbox(deliver, browserShelf), device, raceId);
}

/** Where the browser has forgotten the name, the cookie still finds the guest's moments, and they carry it. */
function restoreName(composer: Composer, uploads: GuestUploads): void {
  const name = uploads.state.moments[0]?.nickname;
  if (name && !composer.state.name && document.activeElement !== inputOf('name')) composer.setName(name);
}

function startInvite({ race }: Invite, device: GuestDevice): LiveParts {
  const inviteToken = location.pathname.split('/').filter(Boolean).pop() ?? '';
  const pass = { raceId: race.id, inviteToken, deviceSecret: device.secret };
  const uploads = openUploads(device, race.id);
  const composer = new Composer(uploads, pass, { name: inputOf('name').value, cheer: inputOf('cheer').value });

  void composer.sendFiles(takeFiles(inputOf('files')));
  void keepSending(uploads, pass);
  if (!device.isNew) void uploads.refresh().then(() => restoreName(composer, uploads));
  prefetchLazyParts();
  return { uploads, composer };
}

/** Makes the page's working parts, starting from whatever the guest typed or chose before the script arrived. */
export function startPage(page: GuestPageProps): LiveParts {
  // A manage link's secret serves this page only: the browser may be someone else's, with a secret of its own.
  const linkSecret = page.view === 'manage' ? location.hash.slice(1) : '';
  const device = linkSecret ? { secret: linkSecret, isNew: false } : identifyDevice(page.deviceSecret);
  if (page.view === 'invite') return startInvite(page.invite, device);

  const uploads = openUploads(device, null);
  if (page.view === 'manage') window.addEventListener('hashchange', () => location.reload());
  if (!linkSecret || linkSecret === recall('deviceSecret')) void keepSending(uploads, null);
  if (!device.isNew) void uploads.refresh();
  return { uploads };
}
