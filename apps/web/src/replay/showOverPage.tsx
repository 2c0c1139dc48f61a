import { render, type VNode } from 'preact';
import { pageRoot } from '../shared/pageProps';

/**
 * Shows something that covers the whole page, which sleeps meanwhile. Awake, a timeline of hundreds of moments would
 * have each of them checked for visibility on every frame.
 */
export function showOverPage(content: (close: () => void) => VNode): void {
  const page = pageRoot();
  const opener = document.activeElement;
  const host = document.createElement('div');
  // Keeping its height keeps its scroll position.
  page.style.height = `${page.offsetHeight}px`;
  page.style.contentVisibility = 'hidden';

  function close() {
    render(null, host);
    host.remove();
    page.style.height = page.style.contentVisibility = '';
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  }
  render(content(close), document.body.appendChild(host));
}
