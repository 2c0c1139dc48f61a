import type { PageSpec } from '../render/document';

export interface BackdropProps {
  apiKey: string;
}

const GOOGLE = ['https://*.googleapis.com', 'https://*.gstatic.com', 'https://*.google.com'];
const GOOGLE_PICTURES = ['https://*.ggpht.com', 'https://*.googleusercontent.com'];

/**
 * The one page that runs Google's script. It has an origin of its own and holds nothing private, which is what makes
 * the loose policy that Google asks for acceptable:
 * https://developers.google.com/maps/documentation/javascript/content-security-policy
 */
export function mapPage({ apiKey }: BackdropProps): PageSpec {
  return {
    title: 'Map',
    body: null,
    entry: 'src/backdrop/main.ts',
    props: { apiKey } satisfies BackdropProps,
    bare: true,
    policy: {
      'script-src': ["'unsafe-inline'", "'unsafe-eval'", ...GOOGLE, ...GOOGLE_PICTURES, 'blob:'],
      'style-src': ["'unsafe-inline'", 'https://fonts.googleapis.com'],
      'img-src': [...GOOGLE, ...GOOGLE_PICTURES],
      'font-src': ['https://fonts.gstatic.com'],
      'connect-src': [...GOOGLE, 'data:', 'blob:'],
      'frame-src': ['https://*.google.com'],
      'worker-src': ['blob:'],
      'frame-ancestors': ['*'],
    },
  };
}
