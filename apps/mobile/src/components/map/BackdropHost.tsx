import { backdropStatusMessage } from '@race-story/core';
import { openURL } from 'expo-linking';
import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { BackdropHostProps } from './backdropPort';

/** Google's logo and terms are links. They open in the browser, so the map stays where it is. */
function openOutside(url: string): void {
  if (url.startsWith('https://')) openURL(url).catch(() => undefined);
}

/** The backdrop page, in a WebView that shares no cookies or storage with anything else. */
export function BackdropHost({ ref, url, title, onMessage }: BackdropHostProps) {
  const webView = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ postMessage: (message) => webView.current?.postMessage(message) }), []);
  const fail = () => onMessage(backdropStatusMessage('failed'));
  return (
    <WebView
      ref={webView}
      source={{ uri: url }}
      aria-label={title}
      incognito
      scrollEnabled={false}
      overScrollMode="never"
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onShouldStartLoadWithRequest={(request) => {
        const staysHere = request.url.startsWith(url) || !request.isTopFrame;
        if (!staysHere) openOutside(request.url);
        return staysHere;
      }}
      onError={fail}
      onHttpError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
    />
  );
}
