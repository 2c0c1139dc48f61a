import type { StoryMoment } from '@race-story/core/api';
import { placeLabel } from '../../shared/momentLabels';
import { inBatches } from '../inBatches';
import { Cheer } from './MomentCard';
import { Section } from './Section';

/** It fills its last row in one to five columns, so batches join without a gap. */
const CHEERS_PER_BATCH = 60;

export function CheersWall({ moments }: { moments: StoryMoment[] }) {
  const cheers = moments.filter((moment) => moment.kind === 'cheer');
  if (cheers.length === 0) {
    return (
      <Section id="cheers" title="Cheers">
        <p class="empty">No cheers yet. To add the first, ask the runner for the invite link.</p>
      </Section>
    );
  }
  return (
    <Section id="cheers" title="Cheers" note="From the people who came">
      {inBatches(cheers, CHEERS_PER_BATCH).map((batch, index) => (
        <div key={index} class="wall">
          {batch.map((cheer) => (
            <Cheer key={cheer.id} moment={cheer} detail={placeLabel(cheer)} />
          ))}
        </div>
      ))}
    </Section>
  );
}
