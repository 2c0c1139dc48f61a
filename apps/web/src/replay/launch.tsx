import type { Story } from '@race-story/core/api';
import { useEffect, useState } from 'preact/hooks';
import { Button } from '../shared/Button';
import { ICON_PLAY } from '../shared/icons';
import './launch.css';
import { showOverPage } from './showOverPage';

interface ReplayButtonProps {
  story: Story;
  mapUrl: string | null;
  variant?: 'primary' | 'lime';
}

let player: Promise<typeof import('./ReplayPlayer')> | undefined;
/** A second `import()` would wait for a task of its own, and so for a frame of the page. */
const loadPlayer = () => (player ??= import('./ReplayPlayer'));

/** Safari has no idle callback. */
const whenIdle = (task: () => void) => ('requestIdleCallback' in window ? requestIdleCallback(task) : setTimeout(task));

/** Browsers start sound only inside a tap, so this cannot wait for the player. Without sound the replay still plays. */
function startMusic({ race }: Story): HTMLAudioElement | null {
  if (!race.music) return null;
  const audio = new Audio(race.music.url);
  audio.loop = true;
  audio.play().catch(() => undefined);
  return audio;
}

/** The "Play replay" button, and the player while it is open. The player is a chunk of its own, fetched when idle. */
export function ReplayButton({ story, mapUrl, variant = 'primary' }: ReplayButtonProps) {
  const [status, setStatus] = useState<'waking' | 'ready' | 'opening' | 'failed'>('waking');

  useEffect(() => {
    setStatus('ready');
    whenIdle(
      () =>
        void loadPlayer()
          .then(({ prepareReplay }) => prepareReplay(story))
          .catch(() => undefined),
    );
  }, [story]);

  async function open() {
    if (status === 'opening') return;
    // A browser remembers a failed import until the page is loaded again.
    if (status === 'failed') return location.reload();
    const audio = startMusic(story);
    setStatus('opening');
    try {
      const { ReplayPlayer } = await loadPlayer();
      showOverPage((close) => <ReplayPlayer story={story} mapUrl={mapUrl} audio={audio} onClose={close} />);
      setStatus('ready');
    } catch {
      audio?.pause();
      setStatus('failed');
    }
  }

  return (
    <div class="replay-launch">
      <Button variant={variant} icon={ICON_PLAY} wide disabled={status === 'waking'} onClick={() => void open()}>
        {status === 'failed' ? 'Reload the page' : 'Play replay'}
      </Button>
      {status === 'failed' && <p role="alert">The replay couldn’t be loaded. Check your connection, then reload.</p>}
    </div>
  );
}
