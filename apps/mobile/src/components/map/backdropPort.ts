import type { Ref } from 'react';

/** What the WebView on a phone and the iframe in a browser have in common. */
export interface BackdropPort {
  postMessage: (message: string) => void;
}

export interface BackdropHostProps {
  ref: Ref<BackdropPort>;
  url: string;
  title: string;
  onMessage: (data: unknown) => void;
}
