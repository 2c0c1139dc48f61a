import type { StoryMoment } from '@race-story/core/api';
import { placeLabel } from '../../shared/momentLabels';
import { Cheer } from './MomentCard';
import { Section } from './Section';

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
      <div class="wall">
        {cheers.map((cheer) => (
          <Cheer key={cheer.id} moment={cheer} detail={placeLabel(cheer)} />
        ))}
      </div>
    </Section>
  );
}
