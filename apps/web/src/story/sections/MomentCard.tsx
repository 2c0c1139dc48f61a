import { formatDuration } from '@race-story/core';
import type { MomentMedia, StoryMoment } from '@race-story/core/api';
import { Icon } from '../../shared/Icon';
import { ICON_PLAY } from '../../shared/icons';
import { momentTitle } from '../../shared/momentLabels';

/** A panorama or a tall screenshot is cropped to these shapes on the timeline, and whole in the viewer. */
const SHAPE = { narrowest: 0.8, widest: 2 };

/** A plain link to the large copy, so it works before the script arrives. */
function MediaTile({ moment, media }: { moment: StoryMoment; media: MomentMedia }) {
  const shape = Math.min(Math.max(media.width / media.height, SHAPE.narrowest), SHAPE.widest);
  return (
    <figure class="tile">
      <a href={media.displayUrl ?? undefined} data-moment={moment.id} data-kind={moment.kind}>
        {/* Holds the shape, which an img would give up for its own once loaded. */}
        <svg viewBox={`0 0 ${shape.toFixed(3)} 1`} class="tile-shape" aria-hidden="true" />
        <img src={media.thumbUrl ?? undefined} alt={momentTitle(moment)} loading="lazy" decoding="async" />
        {moment.kind === 'clip' && (
          <span class="tile-play">
            <Icon path={ICON_PLAY} size={16} />
            {formatDuration(moment.durationSec ?? 0)}
          </span>
        )}
      </a>
      <figcaption>
        <bdi>{moment.nickname}</bdi>
        {moment.text && <p dir="auto">{moment.text}</p>}
      </figcaption>
    </figure>
  );
}

/** `detail` follows the name. */
export function Cheer({ moment, detail }: { moment: StoryMoment; detail?: string }) {
  return (
    <figure class="cheer">
      <blockquote dir="auto">{moment.text}</blockquote>
      <figcaption>
        <bdi>{moment.nickname}</bdi> {detail}
      </figcaption>
    </figure>
  );
}

/** The moments of one stop: its photos and clips in a grid, then its cheers. */
export function MomentCard({ moments }: { moments: StoryMoment[] }) {
  const tiles = moments.flatMap((moment) =>
    moment.media ? [<MediaTile key={moment.id} moment={moment} media={moment.media} />] : [],
  );
  return (
    <div class="card moment-card">
      {tiles.length > 0 && <div class={tiles.length === 1 ? 'lone-tile' : 'tiles'}>{tiles}</div>}
      {moments.map((moment) => moment.kind === 'cheer' && <Cheer key={moment.id} moment={moment} />)}
    </div>
  );
}
