import { popupPictureUrl, type cheerType } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { useEffect, useRef, useState } from 'preact/hooks';
import { Icon } from '../shared/Icon';
import { ICON_PLAY } from '../shared/icons';
import { momentTitle } from '../shared/momentLabels';

export interface TileActions {
  onOpen: (moment: StoryMoment) => void;
  onGone: (id: string) => void;
}

interface PopupTileProps extends TileActions {
  moment: StoryMoment;
  /** A tile that shares its card carries its own nickname. */
  named: boolean;
  type: ReturnType<typeof cheerType>;
  clip: 'poster' | 'paused' | 'playing';
}

/** Lies over the poster, which stays where the clip is slow to start or cannot play. */
function InlineClip({ url, poster, playing }: { url: string; poster: string; playing: boolean }) {
  const video = useRef<HTMLVideoElement>(null);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (playing) video.current?.play().catch(() => undefined);
    else video.current?.pause();
  }, [playing]);
  useEffect(() => {
    const element = video.current;
    // A video that is merely removed keeps its decoder and its download until it is collected.
    return () => {
      element?.removeAttribute('src');
      element?.load();
    };
  }, []);
  const sources = { src: url, poster };
  return (
    <video
      ref={video}
      {...sources}
      hidden={failed}
      preload="none"
      muted
      loop
      playsInline
      onError={() => setFailed(true)}
    />
  );
}

export function PopupTile({ moment, named, type, clip, onOpen, onGone }: PopupTileProps) {
  const picture = popupPictureUrl(moment);
  const clipUrl = clip !== 'poster' && moment.media?.displayUrl;
  return (
    <button
      type="button"
      class={picture ? 'replay-tile replay-picture' : 'replay-tile replay-cheer'}
      data-popup-moment={moment.id}
      aria-label={picture ? momentTitle(moment) : undefined}
      onClick={() => onOpen(moment)}
    >
      {picture ? (
        <img src={picture} alt="" decoding="async" draggable={false} onError={() => onGone(moment.id)} />
      ) : (
        <span
          class="replay-words"
          dir="auto"
          style={{ fontSize: type.fontSize, lineHeight: `${type.lineHeight}px`, WebkitLineClamp: String(type.lines) }}
        >
          {moment.text}
        </span>
      )}
      {picture && clipUrl && <InlineClip url={clipUrl} poster={picture} playing={clip === 'playing'} />}
      {moment.kind === 'clip' && <Icon path={ICON_PLAY} size={22} />}
      {named && <bdi class="replay-nickname">{moment.nickname}</bdi>}
    </button>
  );
}
