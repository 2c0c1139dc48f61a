import { XMLParser, type MatcherView, type X2jOptions } from 'fast-xml-parser';
import { longitudeNear } from '../route/longitude';
import type { RecordedPoint } from '../route/types';
import { readDecimal, readInstant, unescapeXml } from './values';

/** What one pass over a GPX document finds. */
export interface GpxContents {
  points: RecordedPoint[];
  /** The name of the first track that has points. */
  trackName: string;
  fileName: string;
  /** Which of `rte` and `wpt` the file has. */
  sections: Set<string>;
}

const ignore = () => undefined;

/** Quicker than the parser's `removeNSPrefix`, which splits every attribute's name twice. */
const localName = (tag: string) => tag.slice(tag.indexOf(':') + 1);

const OPTIONS: X2jOptions = {
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  jPath: false,
  preserveOrder: true,
  // Most of a watch's file is heart rate and cadence.
  stopNodes: ['..extensions'],
  processEntities: { tagFilter: (tag) => localName(tag) === 'name' },
  entityDecoder: {
    decode: unescapeXml,
    addInputEntities: ignore,
    setExternalEntities: ignore,
    setXmlVersion: ignore,
    reset: ignore,
  },
};

function readPlace(attributes: Record<string, string | undefined>): RecordedPoint | null {
  const lat = readDecimal(attributes.lat);
  const lon = readDecimal(attributes.lon);
  if (lat === null || lon === null || Math.abs(lat) > 90 || Math.abs(lon) > 360) return null;
  return { lat, lon: longitudeNear(lon, 0), eleM: null, timeMs: null };
}

/** Takes values as the parser meets them and lets it keep no tree, so memory goes to the points alone. */
export function scanGpx(xml: string): GpxContents {
  const contents: GpxContents = { points: [], trackName: '', fileName: '', sections: new Set() };
  let point: RecordedPoint | null = null;
  let pointDepth = 0;

  const onTag = (tag: string, path: MatcherView, attributes: Record<string, string>) => {
    const depth = path.getDepth();
    // The parser reports a skipped tag after leaving it, and so at its parent's depth.
    if (depth <= pointDepth && tag !== 'extensions') point = null;
    if (tag === 'trkpt') {
      point = readPlace(attributes);
      pointDepth = depth;
      if (point) contents.points.push(point);
    } else if (tag === 'trk' && contents.points.length === 0) {
      contents.trackName = '';
    } else if (tag === 'rte' || tag === 'wpt') {
      contents.sections.add(tag);
    }
  };

  const onText = (tag: string, text: string, path: MatcherView) => {
    if (point && path.getDepth() === pointDepth + 1) {
      if (tag === 'ele') point.eleM ??= readDecimal(text.trim());
      else if (tag === 'time') point.timeMs ??= readInstant(text.trim());
    } else if (tag === 'name' && contents.points.length === 0) {
      const owner = localName(path.toArray()[path.getDepth() - 2] ?? '');
      if (owner === 'trk') contents.trackName += text;
      else if (owner === 'metadata' || owner === 'gpx') contents.fileName += text;
    }
  };

  new XMLParser({
    ...OPTIONS,
    updateTag: (tag, path, attributes) => {
      onTag(localName(tag), path as MatcherView, attributes);
      return false;
    },
    tagValueProcessor: (tag, text, path) => {
      onText(localName(tag), text, path as MatcherView);
      return undefined;
    },
  }).parse(xml);
  return contents;
}
