import { backdropStatusMessage, readBackdropView, type BackdropStatus, type BackdropView } from '@race-story/core';

declare global {
  interface Window {
    /** Present inside the app's WebView. */
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function tellHost(status: BackdropStatus): void {
  const message = backdropStatusMessage(status);
  // A framing page sends no referrer, so its origin is unknown here. A status is no secret.
  if (window.parent !== window) window.parent.postMessage(message, '*');
  else window.ReactNativeWebView?.postMessage(message);
}

export function listenToHost(onView: (view: BackdropView) => void): void {
  function receive(event: Event) {
    const { source, data } = event as MessageEvent<unknown>;
    // A WebView's messages have no source.
    const view = source === null || source === window.parent ? readBackdropView(data) : null;
    if (view) onView(view);
  }
  // Android's WebView dispatches on the document, without bubbling. Capturing hears that as well as the window's own.
  window.addEventListener('message', receive, { capture: true });
  tellHost('listening');
}
