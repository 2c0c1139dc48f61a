import {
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
import { useState } from 'preact/hooks';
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
/** A cheer's line and the padding around it, as in popups.css. */
const CHEER_PX = { alone: { line: 21, padding: 16 }, shared: { line: 18, padding: 26 } };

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
  useWatched(playback, () => Math.floor(playback.frame.ms / POPUP_DODGE_MS));

  const { left, top, width, height, columns, scale, anchor, pointer } = placePopup(
    plan,
    { ...popup, momentIds: moments.map((moment) => moment.id) },
    { camera, viewport: rig.viewport, insets },
    playback.frame.ms,
  );
  const alone = moments.length === 1 ? moments[0] : undefined;
  const { line, padding } = CHEER_PX[alone ? 'alone' : 'shared'];
  const tileHeight = (height / scale - POPUP_CAPTION_HEIGHT) / Math.ceil(moments.length / columns);
  const clip = prefersReducedMotion() ? undefined : playingClip(moments);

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
              lines={Math.max(Math.floor((tileHeight - padding) / line), 1)}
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

/** The popups of the current frame. It renders only when one comes or goes. */
export function Popups({ momentsById, goneIds, ...stage }: StageProps & PopupContents) {
  const { playback } = stage;
  const from = useWatched(playback, () => playback.frame.popupsFrom);
  const to = useWatched(playback, () => playback.frame.popupsTo);
  return (
    <div class="replay-popups">
      {playback.plan.popups.slice(from, to).map((popup) => {
        const moments = popupMoments(popup, momentsById, goneIds);
        return moments.length > 0 && <Popup key={popup.index} popup={popup} moments={moments} {...stage} />;
      })}
    </div>
  );
}
