import { useEffect, useState } from 'preact/hooks';
import { useWatched } from '../map/watch';
import { Button, IconButton } from '../shared/Button';
import { ICON_DOWN, ICON_PLAY } from '../shared/icons';
import { ICON_HILLS, ICON_PAUSE } from './icons';
import { LiveProfile } from './LiveProfile';
import type { Playback } from './Playback';
import { Scrubber } from './Scrubber';

/** A screen lower than this starts with the profile folded away, to leave the map room for two popups. */
const ROOMY = '(min-height: 600px)';

function useIsRoomy(): boolean {
  const [query] = useState(() => matchMedia(ROOMY));
  const [roomy, setRoomy] = useState(query.matches);
  useEffect(() => {
    query.onchange = () => setRoomy(query.matches);
    return () => void (query.onchange = null);
  }, [query]);
  return roomy;
}

export function Controls({ playback }: { playback: Playback }) {
  const playing = useWatched(playback, () => playback.playing);
  const [profileChoice, setProfileChoice] = useState<boolean | null>(null);
  const roomy = useIsRoomy();
  const hasProfile = playback.plan.track.eleM !== null;
  const showsProfile = hasProfile && (profileChoice ?? roomy);
  return (
    <div class="replay-controls">
      {showsProfile && <LiveProfile playback={playback} />}
      <div class="replay-bar">
        <IconButton
          icon={playing ? ICON_PAUSE : ICON_PLAY}
          label={playing ? 'Pause' : 'Play'}
          autofocus
          onClick={() => playback.toggle()}
        />
        <Scrubber playback={playback} />
        {hasProfile && (
          <IconButton
            icon={showsProfile ? ICON_DOWN : ICON_HILLS}
            label={showsProfile ? 'Hide elevation profile' : 'Show elevation profile'}
            onClick={() => setProfileChoice(!showsProfile)}
          />
        )}
      </div>
    </div>
  );
}

/** Offered while the finish-line sequence plays. */
export function SkipButton({ playback, onSkip }: { playback: Playback; onSkip: () => void }) {
  const inFinale = useWatched(playback, () => playback.frame.phase === 'finale');
  return inFinale ? (
    <Button variant="lime" onClick={onSkip}>
      Skip
    </Button>
  ) : null;
}
