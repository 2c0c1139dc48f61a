import { decodeRouteView, planReplay, REPLAY_STEP_MS, type ReplayPlan } from '@race-story/core';
import type { Story, StoryMoment } from '@race-story/core/api';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'preact/hooks';
import { IconButton } from '../shared/Button';
import { ICON_CLOSE } from '../shared/icons';
import { MomentViewer } from '../shared/MomentViewer';
import { Controls, SkipButton } from './Controls';
import { EndCard } from './EndCard';
import { Figures } from './Figures';
import { ICON_ENLARGE, ICON_MUTED, ICON_SHRINK, ICON_SOUND } from './icons';
import { Playback } from './Playback';
import './replay.css';
import { Stage } from './Stage';
import { useFullScreen } from './useFullScreen';
import { useMusic } from './useMusic';
import { usePreload } from './usePreload';

interface ReplayPlayerProps {
  story: Story;
  mapUrl: string | null;
  /** The race's music, already started by the tap that opened the player. */
  audio: HTMLAudioElement | null;
  onClose: () => void;
}

const plans = new WeakMap<Story, ReplayPlan>();

/** Plans a story's replay once. Calling it ahead of time leaves the tap on Play with nothing to work out. */
export function prepareReplay(story: Story): ReplayPlan {
  const plan =
    plans.get(story) ?? planReplay({ ...story.race, line: decodeRouteView(story.route), moments: story.moments });
  plans.set(story, plan);
  return plan;
}

/** The full-screen replay. It starts playing as it opens. */
export function ReplayPlayer({ story, mapUrl, audio, onClose }: ReplayPlayerProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const screen = useRef<HTMLDivElement>(null);
  const playback = useMemo(() => new Playback(prepareReplay(story)), [story]);
  const momentsById = useMemo(() => new Map(story.moments.map((moment) => [moment.id, moment])), [story]);
  const [goneIds, setGoneIds] = useState<ReadonlySet<string>>(new Set());
  const [opened, setOpened] = useState<{ moment: StoryMoment; wasPlaying: boolean } | null>(null);
  const music = useMusic(audio, story.race.music?.durationSec ?? 0, playback);
  const fullScreen = useFullScreen(screen);
  const passOver = useCallback((id: string) => setGoneIds((ids) => (ids.has(id) ? ids : new Set(ids).add(id))), []);
  usePreload(playback, momentsById, passOver);

  useLayoutEffect(() => {
    const pauseWhenHidden = () => document.hidden && playback.pause();
    document.addEventListener('visibilitychange', pauseWhenHidden);
    dialog.current?.showModal();
    playback.play();
    return () => {
      document.removeEventListener('visibilitychange', pauseWhenHidden);
      playback.pause();
    };
  }, [playback]);

  // Buttons and popups come and go. The focus moves to the player first, so that the keys go on working.
  const keepFocus = () => screen.current?.focus();

  function openMoment(moment: StoryMoment) {
    keepFocus();
    setOpened({ moment, wasPlaying: playback.playing });
    playback.pause();
  }

  function closeMoment() {
    if (opened?.wasPlaying) playback.play();
    setOpened(null);
  }

  function skipToEnd() {
    keepFocus();
    playback.seek(playback.plan.totalMs);
  }

  function playAgain() {
    keepFocus();
    // A picture may have failed only because the signal dropped.
    setGoneIds(new Set());
    playback.play();
  }

  function handleKey(event: KeyboardEvent) {
    const actions: Partial<Record<string, () => void>> = {
      ' ': event.target instanceof HTMLButtonElement ? undefined : () => playback.toggle(),
      ArrowLeft: () => playback.seek(playback.frame.ms - REPLAY_STEP_MS),
      ArrowRight: () => playback.seek(playback.frame.ms + REPLAY_STEP_MS),
      Home: () => playback.seek(0),
      End: skipToEnd,
      f: fullScreen?.toggle,
      m: music?.toggle,
    };
    const action = event.ctrlKey || event.metaKey || event.altKey ? undefined : actions[event.key];
    if (!action) return;
    event.preventDefault();
    action();
  }

  return (
    <dialog
      ref={dialog}
      class="replay"
      aria-label={`Replay of ${story.race.name}`}
      onClose={onClose}
      onKeyDown={handleKey}
    >
      {/* A dialog itself cannot be made full screen. */}
      <div ref={screen} class="replay-screen" tabIndex={-1}>
        <div class="replay-head">
          <div class="replay-title">
            <IconButton icon={ICON_CLOSE} label="Close replay" onClick={() => dialog.current?.close()} />
            <h2 dir="auto">{story.race.name}</h2>
            <SkipButton playback={playback} onSkip={skipToEnd} />
            {music && (
              <IconButton
                icon={music.muted ? ICON_MUTED : ICON_SOUND}
                label={music.muted ? 'Unmute' : 'Mute'}
                onClick={music.toggle}
              />
            )}
            {fullScreen && (
              <IconButton
                icon={fullScreen.active ? ICON_SHRINK : ICON_ENLARGE}
                label={fullScreen.active ? 'Leave full screen' : 'Full screen'}
                onClick={fullScreen.toggle}
              />
            )}
          </div>
          <Figures playback={playback} />
        </div>
        <Stage
          playback={playback}
          mapUrl={mapUrl}
          momentsById={momentsById}
          goneIds={goneIds}
          onOpen={openMoment}
          onGone={passOver}
        >
          <EndCard story={story} playback={playback} onAgain={playAgain} />
        </Stage>
        <Controls playback={playback} />
        {opened && <MomentViewer moment={opened.moment} timeZone={story.race.timeZone} onClose={closeMoment} />}
      </div>
    </dialog>
  );
}
