import { formatRaceDate } from '@race-story/core';
import type { Invite } from '@race-story/core/api';
import type { PageSpec } from '../render/document';
import { ENDED_TITLE, GuestPage, MANAGE_TITLE, type GuestPageProps } from './GuestPage';

interface CookieProps {
  /** From the guest's cookie, if their browser sent one. */
  deviceSecret?: string | null;
}

function guestPage(title: string, page: GuestPageProps): PageSpec {
  return {
    title,
    body: <GuestPage page={page} />,
    entry: 'src/invite/main.tsx',
    props: page,
    // Small copies are previewed, and clips measured, straight from the guest's own files.
    policy: { 'img-src': ['blob:'], 'media-src': ['blob:'] },
  };
}

export function invitePage({ invite, deviceSecret = null }: CookieProps & { invite: Invite }): PageSpec {
  return {
    ...guestPage(invite.race.name, { view: 'invite', invite, deviceSecret }),
    description: `${formatRaceDate(invite.race.date)}. Share a photo, a clip or a cheer. No account or app needed.`,
  };
}

/** The same for a replaced, a deleted and an unknown link, so it tells nothing about any race. */
export function inviteEndedPage({ deviceSecret = null }: CookieProps): PageSpec {
  return guestPage(ENDED_TITLE, { view: 'ended', deviceSecret });
}

export function myUploadsPage({ deviceSecret = null }: CookieProps): PageSpec {
  return guestPage(MANAGE_TITLE, { view: 'manage', deviceSecret });
}
