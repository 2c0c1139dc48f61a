import { gzipSync } from 'node:zlib';
import { GPX_MAX_BYTES, toRouteUpload } from '@race-story/core';
import { expect, it, onTestFinished } from 'vitest';
import { makePoints, startTestServer } from './support';

it('takes a gzipped route, and refuses one that is damaged or unpacks past the limit', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  const owner = await server.signIn();
  const race = await owner.createRace();
  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
  const put = (body) => owner.call('PUT', `/races/${race.id}/route`, body, headers);
  const packed = gzipSync(JSON.stringify(toRouteUpload(makePoints())));

  expect((await put(packed.subarray(0, 500))).status).toBe(400);
  expect((await put(Buffer.from('{}'))).status).toBe(400);
  expect((await put(gzipSync(Buffer.alloc(GPX_MAX_BYTES + 1e6, ' ')).subarray(0, -20))).status).toBe(413);
  expect((await put(packed)).body).toMatchObject({ distanceM: race.distanceM, routeVersion: 2 });
});
