import { formatDuration, formatKm, formatMetres, type RouteLine } from '@race-story/core';
import type { Story } from '@race-story/core/api';
import { Icon } from '../../shared/Icon';
import { ICON_CHECK, ICON_FLAG, ICON_PLAY } from '../../shared/icons';
import { placeLabel } from '../../shared/momentLabels';
import { inBatches } from '../inBatches';
import { timelineOf, type Gathering, type Milestone } from '../timeline';
import { clockLabel, joinParts, paceLabel, tallyMoments } from '../wording';
import { MomentCard } from './MomentCard';
import { Section } from './Section';

const STOPS_PER_BATCH = 30;
const MILESTONES = {
  start: { title: 'Start', icon: ICON_PLAY },
  halfway: { title: 'Halfway', icon: ICON_CHECK },
  finish: { title: 'Finish', icon: ICON_FLAG },
};

function MilestoneStop({ stop, race }: { stop: Milestone; race: Story['race'] }) {
  const { title, icon } = MILESTONES[stop.kind];
  return (
    <li class={`stop milestone milestone-${stop.kind}`}>
      <span class="milestone-dot">
        <Icon path={icon} size={16} />
      </span>
      <div class="card milestone-card">
        <div>
          <h3>{title}</h3>
          <p>{joinParts([formatKm(stop.distM), stop.atMs !== null && clockLabel(stop.atMs, race)])}</p>
        </div>
        {stop.seconds !== null && <strong>{formatDuration(stop.seconds)}</strong>}
      </div>
    </li>
  );
}

function MomentStop({ stop: { moments, sample }, race }: { stop: Gathering; race: Story['race'] }) {
  const [first] = moments;
  const { paceSecPerKm = null, eleM = null } = sample ?? {};
  const figures = joinParts([
    first.happenedAt && clockLabel(first.happenedAt, race),
    paceSecPerKm !== null && paceLabel(paceSecPerKm),
    eleM !== null && `${formatMetres(eleM)} high`,
  ]);
  return (
    <li class={moments.some((moment) => moment.media) ? 'stop stop-media' : 'stop'}>
      <div class="stop-head">
        <h3>{placeLabel(first)}</h3>
        {figures}
      </div>
      <MomentCard moments={moments} />
    </li>
  );
}

export function Timeline({ story, line }: { story: Story; line: RouteLine }) {
  return (
    <Section id="timeline" title="The day" note={tallyMoments(story.moments)}>
      <div class="timeline">
        {inBatches(timelineOf(story, line), STOPS_PER_BATCH).map((stops, batch) => (
          <ol key={batch} start={batch * STOPS_PER_BATCH + 1}>
            {stops.map((stop, index) =>
              stop.kind === 'moments' ? (
                <MomentStop key={index} stop={stop} race={story.race} />
              ) : (
                <MilestoneStop key={index} stop={stop} race={story.race} />
              ),
            )}
          </ol>
        ))}
      </div>
    </Section>
  );
}
