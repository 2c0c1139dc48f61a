import { PROGRAMS } from '../../scripts/lib/programs.js';

export const LAUNCH_OPTIONS = { executablePath: PROGRAMS.chromium.find(), args: ['--disable-quic'] };

export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
