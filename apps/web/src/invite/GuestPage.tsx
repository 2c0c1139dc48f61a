import { formatRaceDate } from '@race-story/core';
import type { Invite } from '@race-story/core/api';
import type { ComponentChildren } from 'preact';
import { TitleBand } from '../shared/TitleBand';
import { TopBar } from '../shared/TopBar';
import { CheerForm } from './components/CheerForm';
import { MediaPicker } from './components/MediaPicker';
import { NameField } from './components/NameField';
import { UploadList } from './components/UploadList';
import type { Composer } from './state/Composer';
import type { GuestUploads } from './state/GuestUploads';
import { useStore } from './state/useStore';

/** What the server hands to the script. `deviceSecret` is the copy from the guest's cookie. */
export type GuestPageProps = { deviceSecret: string | null } & (
  { view: 'invite'; invite: Invite } | { view: 'ended' | 'manage' }
);

/** The page's working parts, which exist only in the browser. */
export interface LiveParts {
  uploads?: GuestUploads;
  composer?: Composer;
}

export const ENDED_TITLE = 'This invite link has ended';
export const MANAGE_TITLE = 'Your uploads';

interface FrameProps {
  title: string;
  subtitle?: string;
  isSample?: boolean;
  children: ComponentChildren;
}

function Frame({ title, subtitle, isSample, children }: FrameProps) {
  return (
    <>
      <TopBar>{isSample && <span class="sample-tag">Sample race</span>}</TopBar>
      <main>
        <TitleBand title={title} subtitle={subtitle} />
        <div class="column guest-column">
          <noscript>
            <p class="uploads-note">This page needs JavaScript. Turn it on, or open the link in another browser.</p>
          </noscript>
          {children}
        </div>
      </main>
      <footer class="guest-foot">
        <p>Location details are removed from every photo and clip.</p>
        <a class="text-link" href="/privacy">
          Privacy
        </a>
      </footer>
    </>
  );
}

function InviteView({ race, uploads, composer }: Invite & LiveParts) {
  const entries = useStore(uploads)?.entries ?? [];
  const filesWaiting = entries.filter(({ parcel }) => !parcel.nickname && !parcel.refusal).length;
  return (
    <Frame title={race.name} subtitle={formatRaceDate(race.date)} isSample={race.isSample}>
      <p class="guest-intro">Share a photo, a clip or a cheer. The runner chooses what goes in their story.</p>
      <NameField composer={composer} filesWaiting={filesWaiting} />
      <MediaPicker composer={composer} />
      <CheerForm composer={composer} />
      <UploadList uploads={uploads}>
        Nothing yet. What you share shows here, and you can delete it at any time.
      </UploadList>
    </Frame>
  );
}

export function GuestPage({ page, uploads, composer }: { page: GuestPageProps } & LiveParts) {
  if (page.view === 'invite') return <InviteView race={page.invite.race} uploads={uploads} composer={composer} />;
  if (page.view === 'ended') {
    return (
      <Frame title={ENDED_TITLE}>
        <p class="guest-intro">
          Thank you for thinking of the runner. Ask them for a new link if you have more to share.
        </p>
        <UploadList uploads={uploads} nameRaces>
          There is nothing from this browser. If you saved your private link, open that.
        </UploadList>
      </Frame>
    );
  }
  return (
    <Frame title={MANAGE_TITLE}>
      <p class="guest-intro">Everything you have shared is here. You can delete any of it.</p>
      <UploadList uploads={uploads} nameRaces alone>
        There is nothing here. If you expected something, check that you opened the whole link.
      </UploadList>
    </Frame>
  );
}
