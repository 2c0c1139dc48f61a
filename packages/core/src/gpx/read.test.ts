import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { GPX_MAX_BYTES } from '../plan/limits';
import { generateRoute, measureRoute } from '../route';
import { GpxError, readGpx, writeGpx } from '.';

const recording = { name: 'Côte d’Azur 10K', points: generateRoute({ shape: 'loop', distanceM: 10_000, points: 40 }) };
const clean = writeGpx(recording);
const readText = (text) => readGpx(Buffer.from(text));
const track = (points) => `<gpx><trk><trkseg>${points}<trkpt lat="2" lon="2"/></trkseg></trk></gpx>`;
const firstPoint = (inside) => readText(track(`<trkpt lat="1" lon="1">${inside}</trkpt>`)).points[0];
const nameOf = (head) => readText(clean.replace(/<trk><name>.*?<\/name>/, head)).name;

function refusalOf(bytes) {
  try {
    return readGpx(Buffer.from(bytes));
  } catch (error) {
    return error;
  }
}

describe('a file saved another way reads as the clean one does', () => {
  const utf16 = Buffer.from(`\ufeff${clean.replace('UTF-8', 'UTF-16')}`, 'utf16le');
  const vendorTags = '<extensions><x:ele>1</x:ele><time>2001-01-01T00:00:00Z</time><name>x</name></extensions>';

  it.each([
    ['as written', clean],
    ['with a BOM', `\ufeff${clean}`],
    ['in UTF-16', utf16],
    ['in big-endian UTF-16', Buffer.from(utf16).swap16()],
    ['in UTF-16 with no BOM', utf16.subarray(2)],
    ['in UTF-8 while declaring UTF-16', clean.replace('UTF-8', 'UTF-16')],
    ['in Latin-1', Buffer.from(clean.replace('UTF-8', 'ISO-8859-1').replace('’', '\x92'), 'latin1')],
    ['with blank lines first', `\n\n  ${clean}`],
    ['with no declaration', clean.slice(clean.indexOf('<gpx'))],
    ['with Windows line ends', clean.replaceAll('><', '>\r\n<')],
    ['as GPX 1.0', clean.replace('version="1.1"', 'version="1.0"').replace('GPX/1/1', 'GPX/1/0')],
    ['with undeclared prefixes', clean.replace(/<(\/?)(\w)/g, '<$1g:$2')],
    ['with vendor tags first', clean.replaceAll('<ele>', `${vendorTags}<ele>`)],
    ['with vendor tags of no namespace', clean.replaceAll('<ele>', '<lap><ele>1</ele></lap><ele>')],
    ['with a segment per point', clean.replaceAll('</trkpt>', '</trkpt></trkseg><trkseg>')],
    ['with a track per point', clean.replaceAll('</trkpt>', '</trkpt></trkseg></trk><trk><name>b</name><trkseg>')],
    ['with single quotes', clean.replaceAll('"', "'")],
    ['with padded values', clean.replaceAll('<ele>', '<ele>\n ').replaceAll('lat="', 'lat = " ')],
    ['with decimal commas', clean.replace(/(lat="|lon="|<ele>)(-?\d+)\./g, '$1$2,')],
    ['with a point in a comment', clean.replace('<trkseg>', '<trkseg><!-- <trkpt lat="1" lon="1"/> -->')],
    ['with waypoints', clean.replace('<trk>', '<wpt lat="1" lon="1"><name>w</name><ele>4</ele></wpt><trk>')],
    ['with 0, 0 where the watch had no fix', clean.replaceAll('<trkpt ', '<trkpt lat="0.0" lon="0.0"/><trkpt ')],
    ['with padding after it', `${clean}<!-- end -->${'\0'.repeat(9000)}`],
    [
      'with points that have no usable coordinates',
      clean.replaceAll(
        '</trkpt>',
        '</trkpt><trkpt><ele>9</ele></trkpt><trkpt lat="" lon=""/><trkpt lat="91" lon="0"/><trkpt lat="NaN" lon="1"/>',
      ),
    ],
  ])('%s', (_, file) => {
    expect(readText(file)).toEqual(recording);
  });
});

describe('values', () => {
  it.each([
    ['2026-04-26T08:00:00Z', '08:00:00.000'],
    ['2026-04-26T08:00:00', '08:00:00.000'],
    ['2026-04-26 08:00:00', '08:00:00.000'],
    ['2026-04-26T10:00:00+02:00', '08:00:00.000'],
    ['2026-04-26T02:30:00-0530', '08:00:00.000'],
    ['2026-04-26T09:00+01', '08:00:00.000'],
    ['2026-04-26T08:00:00.5Z', '08:00:00.500'],
    ['2026-04-26T08:00:00.2073437Z', '08:00:00.207'],
  ])('reads the time %s', (time, utc) => {
    expect(firstPoint(`<time>${time}</time>`).timeMs).toBe(Date.parse(`2026-04-26T${utc}Z`));
  });

  it.each(['', '<ele/><time/>', '<ele> </ele><time>soon</time>', '<ele>NaN</ele><time>2026-13-45T99:00:00Z</time>'])(
    'keeps a point with %j, with no height or time',
    (inside) => expect(firstPoint(inside)).toEqual({ lat: 1, lon: 1, eleM: null, timeMs: null }),
  );

  it('does not give a point the height of a waypoint that follows it', () => {
    const file = track('<trkpt lat="1" lon="1"/>').replace(
      '</gpx>',
      '<rte><rtept><x><ele>5</ele></x></rtept></rte></gpx>',
    );
    expect(readText(file).points[1].eleM).toBeNull();
  });

  it('measures across the 180th meridian', () => {
    const file = '<gpx><trk><trkseg><trkpt lat="0" lon="179.999"/><trkpt lat="0" lon="-179.999"/></trkseg></trk></gpx>';
    expect(measureRoute(readText(file).points).distanceM).toBe(222);
  });

  it('takes the name from the track, else from the file, and never from its author', () => {
    expect(nameOf('<trk><name>Fish &amp; Chips &#x1F3C3; &#233;</name>')).toBe('Fish & Chips 🏃 é');
    expect(nameOf('<trk><name><![CDATA[A &amp; <B>]]></name>')).toBe('A &amp; <B>');
    expect(nameOf('<trk><name>007</name>')).toBe('007');
    expect(nameOf('<trk><name>Empty</name></trk><trk><name>Run</name>')).toBe('Run');
    expect(nameOf('<metadata><name>File</name></metadata><trk>')).toBe('File');
    expect(nameOf('<metadata><author><name>Runner</name></author></metadata><trk>')).toBeNull();
  });

  it('never expands an entity', () => {
    const file = clean.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx').replace(recording.name, '&a;');
    expect(readText(file).name).toBe('&a;');
  });
});

describe('refusals', () => {
  it.each([
    ['no_route', '<gpx version="1.1"/>', null],
    ['no_route', track(''), null],
    ['no_route', track('<trkpt lat="2" lon="2"/>'), null],
    ['empty', '', /empty/],
    ['fit', '\x0e\x10\x43\x08\x00\x00\x00\x00.FIT', /FIT file.*Export GPX/],
    ['tcx', '<?xml version="1.0"?><TrainingCenterDatabase></TrainingCenterDatabase>', /TCX file.*Export GPX/],
    ['kml', '<kml></kml>', /KML file/],
    ['zip', `PK\x03\x04${clean}`, /zip archive.*Unzip/],
    ['gzip', gzipSync(clean), /compressed/],
    ['web_page', '<!DOCTYPE html><html></html>', /web page/],
    ['not_gpx', 'lat,lon\n1,2', /not a GPX file/],
    ['planned_route', '<gpx><wpt/><rte><rtept lat="1" lon="1"/><rtept lat="2" lon="2"/></rte></gpx>', /planned route/],
    ['waypoints', '<gpx><wpt lat="1" lon="1"/></gpx>', /waypoints/],
    ['damaged', clean.replace('<trkseg>', '<trkseg><!-- '), /damaged/],
  ])('says what a %s file is', (code, file, hint) => {
    const error = refusalOf(file);
    expect(error).toMatchObject({ code, message: 'No route found in this file' });
    expect(error.hint).toEqual(hint && expect.stringMatching(hint));
  });

  it('refuses a file cut off anywhere, rather than read part of a race', () => {
    for (let length = clean.indexOf('<gpx') + 5; length < clean.trimEnd().length; length += 7) {
      expect(refusalOf(clean.slice(0, length)).code).toBe('cut_off');
    }
  });

  it('refuses a file past either limit', () => {
    expect(refusalOf(new Uint8Array(GPX_MAX_BYTES + 1)).message).toBe('This file is larger than 50 MB');
    expect(refusalOf(track('<trkpt lat="1" lon="1"></trkpt>'.repeat(500_000))).code).toBe('too_many_points');
  });

  it('gives a route or a GpxError for any damage', () => {
    const edits = fc.array(fc.tuple(fc.nat(clean.length - 1), fc.constantFrom(...Buffer.from('<>/"&!?[-9 \0é'))));
    fc.assert(
      fc.property(edits, (changes) => {
        const bytes = Buffer.from(clean);
        for (const [index, byte] of changes) bytes[index] = byte;
        const result = refusalOf(bytes);
        return result instanceof GpxError || measureRoute(result.points).distanceM > 0;
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
