import type { ComponentChildren } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Button } from '../../shared/Button';
import type { GuestUploads, News } from '../state/GuestUploads';
import { listRows, type UploadRow } from '../state/uploadRows';
import { useStore } from '../state/useStore';
import { DeleteSheet } from './DeleteSheet';
import { ManageLink } from './ManageLink';
import { StatusPill } from './StatusPill';
import { cardId, UploadCard } from './UploadCard';

interface UploadListProps {
  uploads?: GuestUploads;
  /** The page lists several races, so each card names its own. */
  nameRaces?: boolean;
  /** The page is the manage link's own, whose title is the list's heading. */
  alone?: boolean;
  /** What to say when there is nothing to list. */
  children: ComponentChildren;
}

/** On a phone the list starts below the screen, so a card that needs the guest is brought into view. */
function useRevealProblem(news: News | null | undefined): void {
  useEffect(() => {
    if (news?.type !== 'stopped' || document.activeElement?.matches('.field :is(input, textarea)')) return;
    document.getElementById(cardId(news.parcelId))?.scrollIntoView({ block: 'center' });
  }, [news]);
}

export function UploadList({ uploads, nameRaces = false, alone = false, children }: UploadListProps) {
  const state = useStore(uploads);
  const rows = state ? listRows(state, nameRaces) : [];
  const section = useRef<HTMLElement>(null);
  const [askedId, setAskedId] = useState<string | null>(null);
  const asked = rows.find(({ id }) => id === askedId);
  useRevealProblem(state?.news);

  async function remove({ id, onServer }: UploadRow) {
    if (onServer) await uploads?.deleteMoment(id);
    else uploads?.discardParcel(id);
    // The button that had the focus is about to go, and would take a keyboard user back to the top.
    setTimeout(() => section.current?.focus({ preventScroll: true }));
  }

  return (
    <section ref={section} class="uploads" tabIndex={-1}>
      {!alone && <h2>Your uploads</h2>}
      {uploads && rows.length > 0 && (
        <ul>
          {rows.map((row) => (
            <UploadCard
              key={row.id}
              row={row}
              onRetry={() => uploads.outbox.retry()}
              onDelete={() => (row.refused ? remove(row) : setAskedId(row.id))}
            />
          ))}
        </ul>
      )}
      {state?.listing === 'ready' && rows.length === 0 && <p class="uploads-note">{children}</p>}
      {(!state || state.listing === 'loading') && <p class="uploads-note">Loading…</p>}
      {state?.listing === 'failed' && (
        <div class="uploads-note">
          <p>Couldn’t load what you shared earlier.</p>
          <Button variant="outline" onClick={() => uploads?.refresh()}>
            Load again
          </Button>
        </div>
      )}
      {uploads && !alone && rows.some(({ onServer }) => onServer) && (
        <ManageLink deviceSecret={uploads.device.secret} />
      )}
      {asked && <DeleteSheet row={asked} onDelete={() => remove(asked)} onKeep={() => setAskedId(null)} />}
      <StatusPill state={state} />
    </section>
  );
}
