import {
  kilometreMarks,
  lineEnds,
  MARK_GAP_PX,
  toScreen,
  type MapCamera,
  type MapPoint,
  type ProjectedLine,
  type RouteLine,
  type Viewport,
} from '@race-story/core';

interface RouteMarksProps {
  line: Pick<RouteLine, 'distM'>;
  projected: ProjectedLine;
  camera: MapCamera;
  viewport: Viewport;
  /** Places that kilometre marks keep away from. */
  avoid?: readonly MapPoint[];
}

const CHEQUERS = 'M-4.5-4.5h3v9h-3zm6 0h3v9h-3zm-6 3h9v3h-9z';

/** Kilometre marks, the green start and the chequered finish, as SVG. */
export function RouteMarks({ line, projected, camera, viewport, avoid }: RouteMarksProps) {
  const ends = lineEnds(projected);
  if (!ends) return null;
  const pixelsOf = (place: MapPoint) => toScreen(camera, viewport, place.x, place.y);
  const translate = ({ x, y }: MapPoint) => `translate(${x.toFixed(1)} ${y.toFixed(1)})`;
  const [start, finish] = [pixelsOf(ends.start), pixelsOf(ends.finish)];
  // On a loop the finish would hide the start, so the start grows into a ring around it.
  const underFinish = Math.hypot(start.x - finish.x, start.y - finish.y) < MARK_GAP_PX / 4;
  return (
    <>
      {kilometreMarks(line, projected, camera, viewport, avoid).map((mark) => (
        <g key={mark.km} class="map-km" transform={translate(pixelsOf(mark))}>
          <circle r={mark.km < 100 ? 10 : 12} />
          <text dy="0.35em">{mark.km}</text>
        </g>
      ))}
      <circle class="map-start" r={underFinish ? 16 : 8} transform={translate(underFinish ? finish : start)} />
      <g class="map-finish" transform={translate(finish)}>
        <circle r="10.5" />
        <path d={CHEQUERS} />
      </g>
    </>
  );
}
