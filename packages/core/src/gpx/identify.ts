import type { GpxErrorCode } from './errors';

/** Far enough to get past a licence comment. */
const HEAD_LENGTH = 64 * 1024;
const TAIL_LENGTH = 4096;

const GPX_OPENS = /<(?:[\w.-]+:)?gpx[\s>/]/;
const GPX_CLOSES = /<\/(?:[\w.-]+:)?gpx\s*>|<(?:[\w.-]+:)?gpx\b[^<>]*\/>/;

const SIGNATURES: [GpxErrorCode, number, string][] = [
  ['fit', 8, '.FIT'],
  ['zip', 0, 'PK\x03\x04'],
  ['gzip', 0, '\x1f\x8b'],
];

const OTHER_DOCUMENTS: [GpxErrorCode, RegExp][] = [
  ['tcx', /<(?:\w+:)?TrainingCenterDatabase\b/],
  ['kml', /<(?:\w+:)?kml\b/],
  ['web_page', /<(?:!doctype html|html)\b/i],
];

/** Names the binary files that people pick in place of a GPX file. */
export function identifyBinary(bytes: Uint8Array): GpxErrorCode | null {
  const head = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(([, offset, signature]) => head.startsWith(signature, offset))?.[0] ?? null;
}

/** Why a text is not a whole GPX document, or null where it is one. The parser accepts a cut-off file silently. */
export function identifyText(text: string): GpxErrorCode | null {
  const head = text.slice(0, HEAD_LENGTH);
  if (!GPX_OPENS.test(head)) {
    if (head.trim() === '') return 'empty';
    return OTHER_DOCUMENTS.find(([, opens]) => opens.test(head))?.[0] ?? 'not_gpx';
  }
  const end = text.lastIndexOf('>') + 1;
  return GPX_CLOSES.test(text.slice(Math.max(0, end - TAIL_LENGTH), end)) ? null : 'cut_off';
}
