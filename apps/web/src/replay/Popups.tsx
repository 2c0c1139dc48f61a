import {
  cheerType,
  formatKm,
  placePopup,
  playingClip,
  POPUP_CAPTION_HEIGHT,
  POPUP_DODGE_MS,
  popupMoments,
  type MapInsets,
  type ReplayPopup,
} from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { useMemo, useState } from 'preact/hooks';
import type { CameraRig } from '../map/CameraRig';
import { prefersReducedMotion } from '../map/motion';
import { useWatched } from '../map/watch';
import type { Playback } from './Playback';
import { PopupTile, type TileActions } from './PopupTile';

interface StageProps extends TileActions {
  playback: Playback;
  rig: CameraRig;
  insets: MapInsets;
}

export interface PopupContents {
  momentsById: ReadonlyMap<string, StoryMoment>;
  goneIds: ReadonlySet<string>;
}

/** The length of the fade in `.replay-leaving`. */
const LEAVE_MS = 180;
/** A video element takes as long to make as a whole popup, so the two get a frame each. */
const CLIP_DELAY_MS = 200;

function Popup({
  popup,
  moments,
  playback,
  rig,
  insets,
  ...actions
}: StageProps & { popup: ReplayPopup; moments: StoryMoment[] }) {
  const { plan } = playback;
  const camera = useWatched(rig, () => rig.camera);
  const running = useWatched(playback, () => playback.running);
  const [entering] = useState(running);
  const leaving = useWatched(playback, () => playback.running && playback.frame.ms > popup.endMs - LEAVE_MS);

  const { left, top, width, height, columns, scale, dodges, anchor, pointer } = placePopup(
    plan,
    { ...popup, momentIds: moments.map((moment) => moment.id) },
    { camera, viewport: rig.viewport, insets },
    playback.frame.ms,
  );
  useWatched(playback, () => dodges && Math.floor(playback.frame.ms / POPUP_DODGE_MS));
  const alone = moments.length === 1 ? moments[0] : undefined;
  const tile = {
    width: width / columns - 6,
    height: (height - POPUP_CAPTION_HEIGHT * scale) / Math.ceil(moments.length / columns),
  };
  const hasClip = playingClip(moments) !== undefined;
  const hasSettled = useWatched(
    playback,
    () => hasClip && !playback.held && playback.frame.ms > popup.startMs + CLIP_DELAY_MS,
  );
  const clip = hasSettled && !prefersReducedMotion() ? playingClip(moments) : undefined;

  return (
    <div class={`replay-popup${entering ? ' replay-entering' : ''}${leaving ? ' replay-leaving' : ''}`}>
      {plan.hasLine && (
        <>
          <span
            class="replay-pointer"
            style={{ left: pointer.x, top: pointer.y, width: pointer.length, transform: `rotate(${pointer.angle}rad)` }}
          />
          <span class="replay-spot" style={{ left: anchor.x, top: anchor.y }} />
        </>
      )}
      <div
        class={alone ? 'replay-card replay-alone' : 'replay-card'}
        style={{
          left,
          top,
          width,
          height,
          fontSize: 16 * scale,
          transformOrigin: `${pointer.x - left}px ${pointer.y - top}px`,
        }}
      >
        <div class={`replay-tiles replay-columns-${columns}`}>
          {moments.map((moment) => (
            <PopupTile
              key={moment.id}
              moment={moment}
              named={!alone}
              type={cheerType(moment.text ?? '', tile, scale, !alone)}
              clip={moment !== clip ? 'poster' : running ? 'playing' : 'paused'}
              {...actions}
            />
          ))}
        </div>
        <p class="replay-caption" style={{ height: POPUP_CAPTION_HEIGHT * scale }}>
          <bdi>{alone ? alone.nickname : popup.atFinish ? 'At the finish' : `${moments.length} moments`}</bdi>
          <span>{formatKm(popup.distM)}</span>
        </p>
      </div>
    </div>
  );
}

/** Preact skips an element that it has seen before, so a popup is left alone when the other comes or goes. */
function KeptPopup(props: StageProps & PopupContents & { popup: ReplayPopup }) {
  const { popup, momentsById, goneIds, playback, rig, insets, onOpen, onGone } = props;
  return useMemo(() => {
    const moments = popupMoments(popup, momentsById, goneIds);
    return moments.length > 0 ? <Popup {...{ popup, moments, playback, rig, insets, onOpen, onGone }} /> : null;
  }, [popup, momentsById, goneIds, playback, rig, insets, onOpen, onGone]);
}

/** The popups of the current frame. It renders only when one comes or goes. */
export function Popups(stage: StageProps & PopupContents) {
  const { playback } = stage;
  const from = useWatched(playback, () => playback.frame.popupsFrom);
  const to = useWatched(playback, () => playback.frame.popupsTo);
  return (
    <div class="replay-popups">
      {playback.plan.popups.slice(from, to).map((popup) => (
        <KeptPopup key={popup.index} popup={popup} {...stage} />
      ))}
    </div>
  );
}
