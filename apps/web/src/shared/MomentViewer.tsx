import { formatTimeOfDay } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import type { ComponentChildren } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { ICON_BACK, ICON_CLOSE, ICON_DOWNLOAD, ICON_FORWARD } from './icons';
import { momentTitle, placeLabel } from './momentLabels';
import { useSwipe } from './useSwipe';

interface MomentViewerProps {
  moment: StoryMoment;
  timeZone: string;
  onClose: () => void;
  /** Given where the viewer can step through a list. */
  paging?: { index: number; count: number; onStep: (step: 1 | -1) => void };
}

const ARROW_STEPS: Partial<Record<string, 1 | -1>> = { ArrowLeft: -1, ArrowRight: 1 };

function downloadUrl(mediaUrl: string): string {
  const url = new URL(mediaUrl);
  url.searchParams.set('download', '1');
  return url.href;
}

function Message({ children }: { children: ComponentChildren }) {
  return <p class="viewer-message">{children}</p>;
}

function LargeMoment({ moment }: { moment: StoryMoment }) {
  const [failed, setFailed] = useState(false);
  const { kind, media } = moment;
  if (!media) {
    return (
      <blockquote class="viewer-cheer" dir="auto" tabIndex={0}>
        {moment.text}
      </blockquote>
    );
  }
  if (failed || media.status === 'failed') {
    return <Message>This {kind} couldn’t be loaded. Check your connection, or reload the page.</Message>;
  }
  if (!media.displayUrl) return <Message>This {kind} is still being prepared. Reload the page in a minute.</Message>;

  const shared = { src: media.displayUrl, onError: () => setFailed(true) };
  if (kind === 'clip') {
    const poster = media.thumbUrl ?? undefined;
    return <video {...shared} poster={poster} aria-label={momentTitle(moment)} controls autoplay playsInline />;
  }
  return (
    <>
      {/* The page has the thumbnail already, so it stands in while the large picture arrives. */}
      {media.thumbUrl && <img src={media.thumbUrl} alt="" />}
      <img {...shared} alt={momentTitle(moment)} />
    </>
  );
}

/** One moment filling the screen, with a download of its full-size file. Its styles are in `viewer.css`. */
export function MomentViewer({ moment, timeZone, onClose, paging }: MomentViewerProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => dialog.current?.showModal(), []);
  const swipe = useSwipe(paging?.onStep);

  function handleKey(event: KeyboardEvent) {
    // The replay underneath has keys of its own.
    event.stopPropagation();
    const step = ARROW_STEPS[event.key];
    if (step && !(event.target instanceof HTMLVideoElement)) paging?.onStep(step);
  }

  const time = moment.happenedAt && formatTimeOfDay(moment.happenedAt, timeZone);
  const fullUrl = moment.media?.fullUrl;
  return (
    <dialog ref={dialog} class="viewer" aria-label={momentTitle(moment)} onClose={onClose} onKeyDown={handleKey}>
      <div class="viewer-head">
        <p aria-live="polite">
          <strong>
            <bdi>{moment.nickname}</bdi>
          </strong>
          {[time, placeLabel(moment)].filter(Boolean).join(' · ')}
        </p>
        <IconButton icon={ICON_CLOSE} label="Close" onClick={() => dialog.current?.close()} />
      </div>
      <div class="viewer-stage" {...swipe}>
        <LargeMoment key={moment.id} moment={moment} />
      </div>
      {moment.media && moment.text && (
        <p class="viewer-caption" dir="auto">
          {moment.text}
        </p>
      )}
      <div class="viewer-foot">
        {fullUrl && (
          <a class="button button-lime" href={downloadUrl(fullUrl)} download>
            <Icon path={ICON_DOWNLOAD} />
            Download
          </a>
        )}
        {paging && paging.count > 1 && (
          <div class="viewer-paging">
            <IconButton icon={ICON_BACK} label="Previous" onClick={() => paging.onStep(-1)} />
            {paging.index + 1} of {paging.count}
            <IconButton icon={ICON_FORWARD} label="Next" onClick={() => paging.onStep(1)} />
          </div>
        )}
      </div>
    </dialog>
  );
}
