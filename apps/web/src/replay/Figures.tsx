import { formatDuration, formatKm, formatMetres, formatPace } from '@race-story/core';
import { useWatched } from '../map/watch';
import type { Playback } from './Playback';

/** Faster than this, figures are a blur, and each change of text costs a layout. */
const REFRESH_MS = 100;

/** Poppins' digits differ in width, so each gets a box of its own and the figure does not tremble as it counts. */
function Figure({ name, label, value }: Record<'name' | 'label' | 'value', string>) {
  const [number = '', unit] = value.split(' ');
  return (
    <div class="replay-figure">
      <dt>{label}</dt>
      <dd data-testid={`replay-${name}`}>
        {Array.from(number, (character) => (/\d/.test(character) ? <b>{character}</b> : character))}
        {unit && <small> {unit}</small>}
      </dd>
    </div>
  );
}

export function Figures({ playback }: { playback: Playback }) {
  // Whenever the clock is still, the figures are exactly the frame's.
  useWatched(playback, () => (playback.running ? Math.floor(playback.frame.ms / REFRESH_MS) : playback.frame));
  const { clockSec, distM, paceSecPerKm, eleM, phase } = playback.frame;
  const arrived = phase !== 'running';
  return (
    <dl class="replay-figures">
      <Figure name="clock" label={arrived ? 'Finish' : 'Time'} value={formatDuration(clockSec)} />
      <Figure name="distance" label="Distance" value={formatKm(distM, playback.plan.distanceM < 10_000 ? 2 : 1)} />
      <Figure name="pace" label={arrived ? 'Avg pace' : 'Pace'} value={`${formatPace(paceSecPerKm)} /km`} />
      {eleM !== null && <Figure name="elevation" label="Elevation" value={formatMetres(eleM)} />}
    </dl>
  );
}
