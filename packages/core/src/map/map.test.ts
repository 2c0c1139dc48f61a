import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { crowdAt, momentAt, SEEDED, sharedCourse, straightRace } from '../../test/replayInputs';
import * as core from '..';

const viewport = { width: 390, height: 500 };
const near = ({ x, y }, digits = 3) => ({ x: expect.closeTo(x, digits), y: expect.closeTo(y, digits) });
const pixels = (camera, { x, y }) => core.toScreen(camera, viewport, x, y);

function mapOf(line) {
  const projected = core.projectLine(line);
  return { line, projected, camera: core.fitCamera(projected, viewport, 30) };
}

const maps = fc
  .record({
    shape: fc.constantFrom('loop', 'out-and-back', 'laps', 'line'),
    distanceM: fc.integer({ min: 3000, max: 170_000 }),
    seed: fc.nat(1000),
    origin: fc.record({ lat: fc.integer({ min: -70, max: 78 }), lon: fc.constantFrom(-179.999, -73, 0, 179.999) }),
  })
  .map((options) => mapOf(sharedCourse(options).line));

describe('the projection', () => {
  it('is the Web Mercator that Google uses', () => {
    // Chicago, from the "Map and Tile Coordinates" guide.
    const { x, y } = core.toWorld(41.85, -87.65);
    expect({ x: x * 256, y: y * 256 }).toEqual(near({ x: 65.6711, y: 95.1749 }));
    expect(core.toLatLon(x, y)).toEqual({ lat: expect.closeTo(41.85, 9), lon: expect.closeTo(-87.65, 9) });
  });

  it('stays finite at the poles', () => {
    expect([core.toWorld(90, 0).y, core.toWorld(-90, 0).y]).toEqual([expect.closeTo(0, 4), expect.closeTo(1, 4)]);
  });
});

describe('the camera', () => {
  it('fits a route snugly inside uneven padding, also across the 180th meridian', () => {
    fc.assert(
      fc.property(maps, ({ projected }) => {
        const camera = core.fitCamera(projected, viewport, { top: 10, right: 20, bottom: 90, left: 40 });
        const points = projected.x.map((x, index) => pixels(camera, { x, y: projected.y[index] }));
        const room = points.map(({ x, y }) => Math.min(x - 40, 370 - x, y - 10, 410 - y));
        expect(Math.min(...room)).toBeCloseTo(0, 3);
        expect(camera.zoom).toBeGreaterThan(5);
      }),
      SEEDED,
    );
  });

  it('fits a single point and an empty line', () => {
    expect(mapOf({ lat: [0], lon: [0] }).camera).toEqual({ x: 0.5, y: 0.5, zoom: 17.5 });
    expect(mapOf({ lat: [], lon: [] }).camera.zoom).toBe(17.5);
  });

  it('keeps the place under the fingers, and a moved layer matches a redrawn one', () => {
    const point = fc.record({ x: fc.nat(390), y: fc.nat(500) });
    fc.assert(
      fc.property(maps, point, point, fc.constantFrom(0.4, 1, 3), ({ camera }, from, to, factor) => {
        const held = core.fromScreen(camera, viewport, from.x, from.y);
        const moved = core.panCamera(core.zoomCameraAt(camera, viewport, from, factor), to.x - from.x, to.y - from.y);
        const { translateX, translateY, scale } = core.layerTransform(camera, moved);
        expect(pixels(moved, held)).toEqual(near(to));
        expect({ x: 195 + translateX + (from.x - 195) * scale, y: 250 + translateY + (from.y - 250) * scale }).toEqual(
          near(to),
        );
      }),
      SEEDED,
    );
  });

  it('cannot lose the route', () => {
    const { projected, camera } = mapOf(sharedCourse({}).line);
    const limits = core.cameraLimits(projected, camera);
    const flung = core.panCamera(camera, -50_000, 0, limits);
    expect(pixels(flung, { x: Math.max(...projected.x), y: 0 }).x).toBeGreaterThan(0);
    expect(core.zoomCameraAt(camera, viewport, { x: 0, y: 0 }, 1e9, limits).zoom).toBe(19);
    expect(core.zoomCameraAt(camera, viewport, { x: 0, y: 0 }, 1e-9, limits).zoom).toBe(camera.zoom - 3);
  });
});

describe('the line', () => {
  it('ends where the route does, with lengths that never fall', () => {
    fc.assert(
      fc.property(maps, ({ projected, camera }) => {
        const { path, length, lengthAt } = core.traceLine(projected, camera, viewport);
        const steps = path
          .slice(1)
          .split('l')
          .map((step) => step.split(' ').map(Number));
        const end = steps.reduce(({ x, y }, [dx, dy]) => ({ x: x + dx, y: y + dy }), { x: 0, y: 0 });
        expect(end).toEqual(near(pixels(camera, core.lineEnds(projected).finish), 0));
        expect(lengthAt).toEqual(lengthAt.toSorted((a, b) => a - b));
        expect(lengthAt.at(-1)).toBeCloseTo(length);
      }),
      SEEDED,
    );
  });

  it('is as small for 150,000 points as its size on screen allows', () => {
    const { projected, camera } = mapOf(
      core.measureRoute(core.generateRoute({ shape: 'loop', distanceM: 42_195, points: 150_000 })),
    );
    expect(core.linePath(projected, camera, viewport).length).toBeLessThan(10_000);
    expect(core.linePath({ x: [], y: [] }, camera, viewport)).toBe('');
  });
});

describe('marks and pins', () => {
  const closest = (camera, places) =>
    Math.min(
      ...places.flatMap((a, index) =>
        places.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y) * core.worldPixels(camera.zoom)),
      ),
    );

  it('never collide, at any zoom', () => {
    fc.assert(
      fc.property(maps, fc.integer({ min: -2, max: 4 }), ({ line, projected, camera: fitted }, zoomIn) => {
        const camera = { ...fitted, zoom: fitted.zoom + zoomIn };
        const moments = line.distM.map((metres, index) => momentAt(metres, String(index)));
        const pins = core.momentPins(line, projected, moments, camera);
        const marks = core.kilometreMarks(line, projected, camera, viewport);
        expect(closest(camera, [...marks, core.lineEnds(projected).finish])).toBeGreaterThanOrEqual(core.MARK_GAP_PX);
        expect(closest(camera, pins)).toBeGreaterThanOrEqual(core.PIN_GAP_PX);
        expect(pins.flatMap((pin) => pin.moments)).toHaveLength(moments.length);
      }),
      SEEDED,
    );
  });

  it('fall on round kilometres, more of them as the map is magnified', () => {
    const { line, projected, camera } = mapOf(straightRace([[21_100]]).line);
    const kmAt = (zoom) => core.kilometreMarks(line, projected, { ...camera, zoom }, viewport).map(({ km }) => km);
    expect(kmAt(camera.zoom)).toEqual([5, 10, 15]);
    expect(kmAt(camera.zoom + 2)).toEqual(expect.arrayContaining([9, 10, 11, 12]));
  });

  it('are fewer on an out-and-back, where the two ways would be jumbled', () => {
    const { line, projected, camera } = mapOf(sharedCourse({ shape: 'out-and-back', distanceM: 21_097 }).line);
    expect(core.kilometreMarks(line, projected, camera, viewport)[0].km).toBe(5);
  });

  it('keep the way out where the way back falls on the same spots', () => {
    const { line, projected, camera } = mapOf(sharedCourse({ shape: 'out-and-back', distanceM: 10_000 }).line);
    expect(core.kilometreMarks(line, projected, camera, viewport).map(({ km }) => km)).toEqual([1, 2, 3, 4, 5]);
  });

  it('gather a crowd under one pin', () => {
    const { line, projected, camera } = mapOf(straightRace([[5000]]).line);
    const pins = core.momentPins(line, projected, [momentAt(1000), ...crowdAt(5000, 50)], camera);
    expect(pins.map((pin) => pin.moments.length)).toEqual([1, 50]);
  });

  it('come with a true scale bar', () => {
    const { camera } = mapOf(straightRace([[11_000]]).line);
    expect(core.scaleBar(camera)).toEqual({ label: '1 km', width: expect.closeTo(40, 0) });
  });
});

describe('backdrop messages', () => {
  it('carry the camera and nothing else', () => {
    const message = core.backdropMessage({ x: 0.75, y: 0.5, zoom: 12.5, token: 'secret' });
    expect(JSON.parse(message)).toEqual({ type: 'camera', lat: 0, lng: 90, zoom: 12.5 });
    expect(core.readBackdropView(message)).toEqual({ lat: 0, lng: 90, zoom: 12.5 });
    expect(core.readBackdropStatus(core.backdropStatusMessage('ready'))).toBe('ready');
  });

  it.each([null, undefined, {}, 'null', '{', '{"type":"camera","lat":"1"}', '{"type":"backdrop","status":"x"}'])(
    'ignore %j',
    (data) => expect([core.readBackdropView(data), core.readBackdropStatus(data)]).toEqual([null, null]),
  );
});
