import { backdropMessage, readBackdropStatus } from '@race-story/core';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { CameraRig } from './CameraRig';

interface BackdropFrameProps {
  mapUrl: string;
  rig: CameraRig;
  shown: boolean;
  onShownChange: (shown: boolean) => void;
}

/** Google's tiles, in a frame that is told the camera and nothing else. It is invisible until they have arrived. */
export function Backdrop({ mapUrl, rig, shown, onShownChange }: BackdropFrameProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  const [wordsHeard, setWordsHeard] = useState(0);
  const { origin } = new URL(mapUrl);

  useLayoutEffect(() => {
    function receive(event: MessageEvent<unknown>) {
      if (event.source !== frame.current?.contentWindow || event.origin !== origin) return;
      const said = readBackdropStatus(event.data);
      if (!said) return;
      // A frame that has loaded again says the same word, and needs the camera again.
      setWordsHeard((count) => count + 1);
      onShownChange(said === 'ready');
    }
    addEventListener('message', receive);
    return () => removeEventListener('message', receive);
  }, [origin, onShownChange]);

  useEffect(() => {
    if (wordsHeard === 0) return;
    return rig.watch(() => frame.current?.contentWindow?.postMessage(backdropMessage(rig.camera), origin));
  }, [wordsHeard, rig, origin]);

  return (
    <iframe
      ref={frame}
      class="map-backdrop"
      src={mapUrl}
      title="Google map behind the route"
      loading="lazy"
      referrerpolicy="no-referrer"
      // Its own origin lets Google check the key, and popups let the logo and the terms open.
      sandbox="allow-scripts allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      inert={!shown}
    />
  );
}
