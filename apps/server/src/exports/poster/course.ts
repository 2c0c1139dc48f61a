import {
  clamp,
  type ElevationSeries,
  fitCamera,
  formatMetres,
  type KilometreMark,
  linePath,
  type MapPoint,
  MARK_GAP_PX,
  palette,
  profilePath,
  profilePoint,
  profileTicks,
  projectLine,
  type RouteLine,
  toScreen,
  type Viewport,
  worldAtDistance,
} from '@race-story/core';
import { capitals, drawCentred, type Sheet } from './sheet';

const ROUTE_PADDING = { top: 30, right: 70, bottom: 30, left: 70 };
/** The line is traced this many zoom levels in and scaled back, since print shows corners that a screen does not. */
const DETAIL_ZOOM = 2;
const MARKS_MAX = 15;

/** A map marks as many kilometres as fit. A poster marks a few round ones, and leaves out any that would touch. */
function roundMarks(line: RouteLine, placeAt: (distM: number) => MapPoint): KilometreMark[] {
  const lengthKm = (line.distM.at(-1) ?? 0) / 1000;
  const stepKm = [1, 5, 10, 25, 50, 100].find((step) => lengthKm / step <= MARKS_MAX) ?? Infinity;
  const marks: KilometreMark[] = [];
  for (let km = stepKm; km < lengthKm; km += stepKm) {
    const { x, y } = placeAt(km * 1000);
    const others = [placeAt(0), placeAt(Infinity), ...marks];
    if (others.every((other) => Math.hypot(other.x - x, other.y - y) > MARK_GAP_PX)) marks.push({ km, x, y });
  }
  return marks;
}

export function drawRoute(sheet: Sheet, line: RouteLine, view: Viewport): void {
  const { doc } = sheet;
  const projected = projectLine(line);
  const camera = fitCamera(projected, view, ROUTE_PADDING);
  const placeAt = (distM: number) => {
    const { x, y } = worldAtDistance(line, projected, distM);
    return toScreen(camera, view, x, y);
  };

  const detail = 2 ** DETAIL_ZOOM;
  const path = linePath(
    projected,
    { ...camera, zoom: camera.zoom + DETAIL_ZOOM },
    { width: view.width * detail, height: view.height * detail },
  );
  doc.save().scale(1 / detail);
  doc
    .path(path)
    .lineWidth(17 * detail)
    .stroke(palette.navySoft);
  doc
    .path(path)
    .lineWidth(5.5 * detail)
    .stroke(palette.lime);
  doc.restore();

  for (const { km, x, y } of roundMarks(line, placeAt)) {
    doc.circle(x, y, 11).lineWidth(1.5).fillAndStroke(palette.navy, palette.lime);
    drawCentred(sheet, String(km), { size: 10, colour: palette.white }, { x, y }, { width: 16, height: 13 });
  }
  const [start, finish] = [placeAt(0), placeAt(Infinity)];
  doc.circle(start.x, start.y, 9).lineWidth(3).fillAndStroke(palette.green, palette.white);
  drawChequeredDot(sheet, finish);
}

function drawChequeredDot({ doc }: Sheet, { x, y }: MapPoint): void {
  const square = 5;
  doc.circle(x, y, 12).fill(palette.white);
  doc
    .save()
    .circle(x, y, 2 * square)
    .clip();
  for (let row = -2; row < 2; row++) {
    for (let column = Math.abs(row % 2) - 2; column < 2; column += 2) {
      doc.rect(x + column * square, y + row * square, square, square);
    }
  }
  doc.fill(palette.navy).restore();
}

/** Takes the route's place where the trim leaves none of it: the distance, inside the lanes of a track. */
export function drawLanes(sheet: Sheet, distance: string, view: Viewport): void {
  const centre = { x: view.width / 2, y: view.height / 2 };
  const outer = Math.min(view.height / 2 - ROUTE_PADDING.top, 185);
  const straight = 250;
  for (let lane = 0; lane < 5; lane++) {
    const bend = outer - lane * 13;
    sheet.doc
      .roundedRect(centre.x - straight / 2 - bend, centre.y - bend, straight + 2 * bend, 2 * bend, bend)
      .lineWidth(5.5)
      .stroke(lane === 4 ? palette.lime : palette.navySoft);
  }
  drawCentred(sheet, distance, { size: 72, weight: 700, colour: palette.white }, centre, {
    width: 320,
    height: outer / 2,
  });
}

/** The skyline from edge to edge, with kilometres along its foot and its summit named. */
export function drawProfile(sheet: Sheet, series: ElevationSeries, view: Viewport): void {
  const { doc } = sheet;
  const foot = 22;
  const { line, area, scale } = profilePath(series, { width: view.width, height: view.height - foot });
  doc.path(area).fill(palette.navySoft);
  doc.rect(0, scale.height - 1, view.width, foot + 1).fill(palette.navySoft);
  doc.save().path(line).lineWidth(2).lineCap('butt').stroke(palette.routeAhead).restore();
  for (const { km, x } of profileTicks(scale))
    capitals(sheet, `${km} km`, palette.routeAhead, 8).draw(x, scale.height + 2);

  const summitM = series.distM[series.eleM.indexOf(Math.max(...series.eleM))] ?? 0;
  const summit = profilePoint(series, scale, summitM);
  doc.circle(clamp(summit.x, 4, view.width - 4), summit.y, 3.5).fill(palette.white);
  const label = { x: clamp(summit.x, 32, view.width - 32), y: summit.y - 14 };
  drawCentred(sheet, formatMetres(series.highestM), { size: 10, colour: palette.white }, label);
}
