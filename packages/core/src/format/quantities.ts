// The functions marked 'worklet' word the replay's live figures on the app's UI thread.

function groupThousands(digits: string): string {
  'worklet';
  return digits.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "42.2 km" */
export function formatKm(metres: number, decimals = 1): string {
  'worklet';
  return `${groupThousands((metres / 1000).toFixed(decimals))} km`;
}

/** "959 m", "1,392 m" */
export function formatMetres(metres: number): string {
  'worklet';
  return `${groupThousands(String(Math.round(metres)))} m`;
}

const BYTE_UNITS = ['B', 'kB', 'MB', 'GB', 'TB'];

/** "4.2 MB". The steps are 1,024, like the upload limits, so that a limit reads as a round figure. */
export function formatBytes(bytes: number): string {
  let size = bytes;
  let unit = 0;
  for (; Math.round(size) >= 1000 && unit < BYTE_UNITS.length - 1; unit++) size /= 1024;
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${BYTE_UNITS[unit]}`;
}

/** "£4.99" from 499 and "GBP". Each currency has its own number of minor digits. */
export function formatMoney(amountMinor: number, currency: string): string {
  const format = new Intl.NumberFormat('en-GB', { style: 'currency', currency });
  return format.format(amountMinor / 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2));
}
