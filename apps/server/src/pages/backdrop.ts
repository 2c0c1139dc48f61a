import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Settings } from '../settings';
import { sendPage } from '../http/pages';

declare module 'fastify' {
  interface FastifyInstance {
    /** The page that draws Google's tiles, or null with no key. */
    mapUrlFor(request: FastifyRequest): string | null;
  }
}

const MAP_PATH = '/map';

/**
 * Google's script sees its page's address and everything else on that origin. So it gets an origin of its own,
 * which serves nothing but the backdrop: the host in `MAP_URL`, or a second port in local mode.
 */
export function serveBackdrop(app: FastifyInstance, { mapsKey, mapOrigin, host }: Settings): void {
  let ownPort: number | undefined;
  app.decorate('mapUrlFor', (request: FastifyRequest) =>
    mapsKey ? `${mapOrigin ?? `http://${request.hostname}:${ownPort}`}${MAP_PATH}` : null,
  );
  if (!mapsKey) return;

  const mapHost = mapOrigin && new URL(mapOrigin).host;
  app.addHook('onRequest', async (request, reply) => {
    const onMapOrigin = mapHost ? request.host === mapHost : request.socket.localPort === ownPort;
    if (!onMapOrigin || request.routeOptions.url === '/assets/*') return;
    if (request.url !== MAP_PATH) return reply.code(404).send();
    // Google checks a key against the referring origin, and other origins must be able to frame the page.
    reply.header('referrer-policy', 'strict-origin').header('cross-origin-resource-policy', 'cross-origin');
    reply.raw.removeHeader('x-frame-options');
    return sendPage(reply, app.pages.map({ apiKey: mapsKey }));
  });
  if (mapOrigin) return;

  const listener = http.createServer(app.routing.bind(app));
  app.addHook('onReady', async () => {
    await once(listener.listen(0, host), 'listening');
    ownPort = (listener.address() as AddressInfo).port;
  });
  app.addHook('onClose', async () => listener.close().closeAllConnections());
}
