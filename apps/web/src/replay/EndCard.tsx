import { contributorNames, formatDuration, formatKm, formatPace } from '@race-story/core';
import type { Story } from '@race-story/core/api';
import { Button } from '../shared/Button';
import { useWatched } from '../map/watch';
import { ICON_AGAIN } from './icons';
import type { Playback } from './Playback';

export function EndCard({ story, playback, onAgain }: { story: Story; playback: Playback; onAgain: () => void }) {
  const ended = useWatched(playback, () => playback.frame.phase === 'ended');
  if (!ended) return null;
  const { race } = story;
  const names = contributorNames(story.moments);
  return (
    <div class="replay-end">
      <section aria-label="The result">
        <h3>Finish time</h3>
        <p class="replay-result">{formatDuration(race.finishSeconds)}</p>
        <p>
          {formatKm(race.distanceM)} · {formatPace(race.avgPaceSecPerKm)} /km
        </p>
        {names.length > 0 && (
          <>
            <h3 id="replay-thanks">With thanks to</h3>
            <ul aria-labelledby="replay-thanks" tabIndex={0}>
              {names.map((name) => (
                <li key={name}>
                  <bdi>{name}</bdi>
                </li>
              ))}
            </ul>
          </>
        )}
        <Button variant="lime" icon={ICON_AGAIN} wide onClick={onAgain}>
          Play again
        </Button>
      </section>
    </div>
  );
}
