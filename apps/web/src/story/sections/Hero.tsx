import { formatDuration, formatKm, formatMetres, type RouteLine } from '@race-story/core';
import { ReplayButton } from '../../replay/launch';
import { REPLAY_ID, type StoryProps } from '../props';
import { paceLabel } from '../wording';
import { RouteArt } from './RouteArt';

/** `value` is a number and its unit, parted by a space. */
function Figure({ label, value }: { label: string; value: string }) {
  const [number, unit] = value.split(' ');
  return (
    <div>
      <dt class="caps">{label}</dt>
      <dd>
        {number} <small>{unit}</small>
      </dd>
    </div>
  );
}

export function Hero({ story, mapUrl, line }: StoryProps & { line: RouteLine }) {
  const { finishSeconds, distanceM, avgPaceSecPerKm, elevationGainM } = story.race;
  return (
    <div class="hero">
      <div class="hero-inner">
        {line.lat.length > 0 && <RouteArt line={line} moments={story.moments} />}
        <div class="hero-result">
          <dl class="hero-time">
            <dt class="caps">Finish time</dt>
            <dd>{formatDuration(finishSeconds)}</dd>
          </dl>
          <dl class="hero-figures">
            <Figure label="Distance" value={formatKm(distanceM)} />
            <Figure label="Pace" value={paceLabel(avgPaceSecPerKm)} />
            {elevationGainM !== null && <Figure label="Elevation gain" value={formatMetres(elevationGainM)} />}
          </dl>
          <div id={REPLAY_ID}>
            <ReplayButton story={story} mapUrl={mapUrl} variant="lime" />
          </div>
        </div>
      </div>
    </div>
  );
}
