import { formatBytes } from '../format/quantities';
import { GPX_MAX_BYTES } from '../plan/limits';

const NO_ROUTE = 'No route found in this file';
const HOW_TO_EXPORT = 'Open the activity on the Strava or Garmin Connect website and choose Export GPX.';
const EXPORT_ONE = 'Export the race as an activity of its own.';

const HINTS = {
  no_route: null,
  empty: 'This file is empty. Export it again as GPX.',
  fit: `This is a FIT file. ${HOW_TO_EXPORT}`,
  tcx: `This is a TCX file. ${HOW_TO_EXPORT}`,
  kml: `This is a KML file. ${HOW_TO_EXPORT}`,
  zip: 'This is a zip archive. Unzip it and choose the GPX file inside, or export the activity again as GPX.',
  gzip: 'This is a compressed (.gz) file. Unpack it and choose the GPX file inside.',
  web_page: `This is a web page, perhaps a sign-in page saved by mistake. ${HOW_TO_EXPORT}`,
  not_gpx: `This is not a GPX file. ${HOW_TO_EXPORT}`,
  planned_route: `This is a planned route, not a recorded run. ${HOW_TO_EXPORT}`,
  waypoints: `This file holds only waypoints, not a recorded run. ${HOW_TO_EXPORT}`,
  cut_off: 'This file is cut off, perhaps by a download that stopped early. Export it again as GPX.',
  damaged: 'This file is damaged. Export it again as GPX.',
  too_large: EXPORT_ONE,
  too_many_points: EXPORT_ONE,
};

export type GpxErrorCode = keyof typeof HINTS;

function headline(code: GpxErrorCode): string {
  if (code === 'too_large') return `This file is larger than ${formatBytes(GPX_MAX_BYTES)}`;
  return code === 'too_many_points' ? 'This file has more than 500,000 points' : NO_ROUTE;
}

/** A file that gives no route. `message` and `hint` are two lines fit to show. */
export class GpxError extends Error {
  readonly code: GpxErrorCode;
  /** What the file is, and how to get the right one. */
  readonly hint: string | null;

  constructor(code: GpxErrorCode) {
    super(headline(code));
    this.name = 'GpxError';
    this.code = code;
    this.hint = HINTS[code];
  }
}
