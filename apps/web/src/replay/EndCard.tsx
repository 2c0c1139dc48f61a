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
    <div class="replay-end" data-testid="replay-end">
      <section aria-label="The result">
        <div class="replay-titles">
          <p class="replay-race" dir="auto">
            {race.name}
          </p>
          <p class="replay-result">{formatDuration(race.finishSeconds)}</p>
          <p>
            {formatKm(race.distanceM)} · {formatPace(race.avgPaceSecPerKm)} /km
          </p>
        </div>
        {names.length > 0 && (
          <div class="replay-credits">
            <h3 id="replay-thanks">With thanks to</h3>
            <ul aria-labelledby="replay-thanks" tabIndex={0}>
              {names.map((name) => (
                <li key={name}>
                  <bdi>{name}</bdi>
                </li>
              ))}
            </ul>
          </div>
        )}
        <Button variant="lime" icon={ICON_AGAIN} wide onClick={onAgain}>
          Play again
        </Button>
      </section>
    </div>
  );
}
