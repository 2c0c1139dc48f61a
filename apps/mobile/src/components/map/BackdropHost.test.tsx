import { readBackdropStatus } from '@race-story/core';
import { render } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { createRef } from 'react';
import { BackdropHost } from './BackdropHost';

jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

const MAP_URL = 'https://map.example.org/map';

function renderHost() {
  const [port, onMessage, postMessage] = [createRef(), jest.fn(), jest.fn()];
  const { root } = render(<BackdropHost ref={port} url={MAP_URL} title="Map" onMessage={onMessage} />, {
    createNodeMock: () => ({ postMessage }),
  });
  return { port, onMessage, postMessage, webView: root.props };
}

it('carries messages both ways, in a WebView that shares nothing', () => {
  const { port, onMessage, postMessage, webView } = renderHost();
  expect([webView.source, webView.incognito]).toEqual([{ uri: MAP_URL }, true]);
  port.current.postMessage('in');
  webView.onMessage({ nativeEvent: { data: 'out' } });
  expect([postMessage.mock.calls, onMessage.mock.calls]).toEqual([[['in']], [['out']]]);
});

it.each(['onError', 'onHttpError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'gives way to the plain ground after %s',
  (event) => {
    const { onMessage, webView } = renderHost();
    webView[event]();
    expect(readBackdropStatus(onMessage.mock.calls[0][0])).toBe('failed');
  },
);

it('opens the terms in the browser, and follows no other kind of link', () => {
  const { webView } = renderHost();
  const urls = [MAP_URL, 'https://terms.example.org/', 'tel:123'];
  expect(urls.map((url) => webView.onShouldStartLoadWithRequest({ url, isTopFrame: true }))).toEqual([
    true,
    false,
    false,
  ]);
  expect(openURL.mock.calls).toEqual([[urls[1]]]);
});
