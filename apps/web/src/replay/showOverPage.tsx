import { render, type VNode } from 'preact';
import { pageRoot } from '../shared/pageProps';

/**
 * Shows something that covers the whole page, which is taken out meanwhile. Even when hidden, a timeline of hundreds
 * of moments has each of them checked for visibility on every frame.
 */
export function showOverPage(content: (close: () => void) => VNode): void {
  const page = pageRoot();
  const opener = document.activeElement;
  const top = scrollY;
  const host = document.createElement('div');

  function close() {
    render(null, host);
    host.replaceWith(page);
    scrollTo({ top, behavior: 'instant' });
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  }
  page.replaceWith(host);
  render(content(close), host);
}
