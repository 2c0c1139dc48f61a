import { useEffect, useImperativeHandle, useRef } from 'react';
import type { BackdropHostProps } from './backdropPort';

const FILL = { width: '100%', height: '100%', border: 0 };

/** The backdrop page, in a frame on its own origin that is not told this page's address. */
export function BackdropHost({ ref, url, title, onMessage }: BackdropHostProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const { origin } = new URL(url);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => frame.current?.contentWindow?.postMessage(message, origin) }),
    [origin],
  );

  useEffect(() => {
    const listen = (event: MessageEvent) => {
      if (event.source === frame.current?.contentWindow && event.origin === origin) onMessage(event.data);
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [origin, onMessage]);

  return (
    <iframe
      ref={frame}
      src={url}
      title={title}
      referrerPolicy="no-referrer"
      sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      style={FILL}
    />
  );
}
