import { fitCamera, linePath, projectLine, toScreen, worldAtDistance } from '@race-story/core';
import type { MapPoint, RouteLine } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { momentTitle, placeLabel } from '../../shared/momentLabels';

const VIEW = { width: 360, height: 250 };
const PHOTO_RADIUS = 27;
const PADDING = PHOTO_RADIUS + 5;
const PHOTOS_MAX = 4;
const PHOTO_GAP = PHOTO_RADIUS * 3;

interface PinnedPhoto extends MapPoint {
  moment: StoryMoment;
}

/** Takes the photo farthest from those already taken, again and again, so that they spread along the route. */
function spreadOut(photos: PinnedPhoto[]): PinnedPhoto[] {
  const chosen = photos.slice(-1);
  const room = (photo: PinnedPhoto) => Math.min(...chosen.map(({ x, y }) => Math.hypot(photo.x - x, photo.y - y)));
  while (chosen.length > 0 && chosen.length < PHOTOS_MAX) {
    const farthest = photos.reduce((best, photo) => (room(photo) > room(best) ? photo : best));
    if (room(farthest) < PHOTO_GAP) break;
    chosen.push(farthest);
  }
  return chosen.sort((a, b) => a.moment.placedDistM - b.moment.placedDistM);
}

function Photo({ x, y, moment }: PinnedPhoto) {
  const square = { x: -PHOTO_RADIUS, y: -PHOTO_RADIUS, width: 2 * PHOTO_RADIUS, height: 2 * PHOTO_RADIUS };
  return (
    <g transform={`translate(${x.toFixed(1)} ${y.toFixed(1)})`}>
      <a
        class="art-photo"
        href={moment.media?.displayUrl ?? undefined}
        data-moment={moment.id}
        aria-label={`${momentTitle(moment)}, ${placeLabel(moment)}`}
      >
        <circle r={PHOTO_RADIUS + 1} />
        <image
          {...square}
          href={moment.media?.thumbUrl ?? undefined}
          preserveAspectRatio="xMidYMid slice"
          clip-path="url(#art-round)"
        />
      </a>
    </g>
  );
}

/** The route as an emblem, with a few of the day's photos where they were taken. */
export function RouteArt({ line, moments }: { line: RouteLine; moments: StoryMoment[] }) {
  const projected = projectLine(line);
  const camera = fitCamera(projected, VIEW, PADDING);
  const placeAt = (distM: number) => {
    const { x, y } = worldAtDistance(line, projected, distM);
    return toScreen(camera, VIEW, x, y);
  };
  const photos = moments
    .filter(({ kind }) => kind === 'photo')
    .map((moment) => ({ moment, ...placeAt(moment.placedDistM) }));
  const path = linePath(projected, camera, VIEW);
  const [start, finish] = [placeAt(0), placeAt(Infinity)];
  return (
    <svg class="art" viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}>
      <clipPath id="art-round">
        <circle r={PHOTO_RADIUS} />
      </clipPath>
      <path class="art-halo" d={path} />
      <path class="art-line" d={path} pathLength={1} />
      <circle class="art-start" cx={start.x.toFixed(1)} cy={start.y.toFixed(1)} r={5} />
      <circle class="art-finish" cx={finish.x.toFixed(1)} cy={finish.y.toFixed(1)} r={6} />
      {spreadOut(photos).map((photo) => (
        <Photo key={photo.moment.id} {...photo} />
      ))}
    </svg>
  );
}
