import type { RefObject } from 'preact';
import { useEffect, useState } from 'preact/hooks';

/** Null where a page cannot fill the screen, as on an iPhone. */
export function useFullScreen(element: RefObject<HTMLElement>) {
  const [active, setActive] = useState(false);
  useEffect(() => {
    const update = () => setActive(document.fullscreenElement !== null);
    document.addEventListener('fullscreenchange', update);
    return () => document.removeEventListener('fullscreenchange', update);
  }, []);

  if (!document.fullscreenEnabled) return null;
  const toggle = () => {
    const change = document.fullscreenElement ? document.exitFullscreen() : element.current?.requestFullscreen();
    change?.catch(() => undefined);
  };
  return { active, toggle };
}
