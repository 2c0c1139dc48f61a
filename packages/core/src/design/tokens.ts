/** The look shared by the app, the guest pages, the cards and the poster. LOOK.md explains it. */
export const palette = {
  navy: '#0f2a3f',
  navyDeep: '#081d2c',
  navySoft: '#1a4a6e',
  lime: '#d5da28',
  limeTint: '#f6f8d4',
  white: '#ffffff',
  grey50: '#f9fafb',
  grey100: '#f3f4f6',
  grey200: '#e5e7eb',
  grey300: '#d1d5db',
  grey400: '#9ca3af',
  grey500: '#6b7280',
  grey600: '#4b5563',
  grey700: '#374151',
  grey900: '#111827',
  red: '#dc143c',
  redDeep: '#a50f2d',
  redTint: '#fdecef',
  green: '#15803d',
  greenTint: '#e7f6ec',
  routeBlue: '#3b82f6',
  routeAhead: '#b6d0fb',
  routeCasing: '#0f2a3f',
  mapGround: '#eef2ee',
  mapGrid: '#e0e7e2',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const fontSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 28, hero: 44 } as const;

export const radius = { button: 8, card: 12, popup: 16, pill: 999 } as const;

export const routeStroke = { line: 4, casing: 7 } as const;

export const PRODUCT_NAME = 'Race Story';

/** The app's mark: a route that ends in a dot, drawn in a square of `size` units. */
export const productMark = {
  size: 40,
  cornerRadius: 10,
  path: 'M9 30h11a5 5 0 0 0 0-10h-3a5 5 0 0 1 0-10h7',
  strokeWidth: 3.5,
  dot: { x: 30, y: 10, r: 3.5 },
} as const;
