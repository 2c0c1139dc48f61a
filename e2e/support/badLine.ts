import { once } from 'node:events';
import http from 'node:http';

/**
 * A relay in front of the test server that misbehaves like race-day signal. Playwright's own routing cannot break a
 * request half-way through its body, and hides file bodies.
 */
export async function openBadLine(serverUrl: string) {
  const line = {
    url: '',
    /** Every request that entered, as "METHOD /path". */
    requests: [] as string[],
    /** Bytes of resumable uploads that the browser has sent, delivered or not. */
    uploadedBytes: 0,
    /** The connection breaks as `uploadedBytes` passes each of these. */
    cutAtBytes: [] as number[],
    /** Past this many bytes, resumable uploads hang. */
    hangAfterBytes: Infinity,
    /** Return 'loseReply' to break the connection after the server has acted, 'hang', or a status to answer with. */
    fault: (() => undefined) as (request: string) => 'loseReply' | 'hang' | number | undefined | false,
    /** The same page, reached through this line. */
    to: (address: string) => line.url + new URL(address).pathname,
    close() {
      relay.closeAllConnections();
      relay.close();
    },
  };

  const relay = http.createServer((request, response) => {
    const { method, url, headers } = request;
    line.requests.push(`${method} ${url}`);
    const fault = line.fault(`${method} ${url}`);
    if (fault === 'hang') return;
    if (typeof fault === 'number') return void request.resume().on('end', () => response.writeHead(fault).end());

    const onward = http.request(serverUrl + url, { method, headers, agent: false }, (reply) => {
      // Half a header, because Chromium silently repeats a request that got no answer at all.
      if (fault === 'loseReply') return void request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 99\r\n\r\n{');
      reply.pipe(response.writeHead(reply.statusCode, { ...reply.headers, connection: 'keep-alive' }));
    });
    onward.on('error', () => request.socket.destroy());
    response.on('close', () => onward.destroy());
    if (method !== 'PATCH') return void request.pipe(onward);

    let hanging = false;
    request.on('data', (chunk) => {
      line.uploadedBytes += chunk.length;
      hanging ||= line.uploadedBytes > line.hangAfterBytes;
      if (line.uploadedBytes > line.cutAtBytes[0]) {
        line.cutAtBytes.shift();
        request.socket.resetAndDestroy();
      } else if (!hanging) {
        onward.write(chunk);
      }
    });
    request.on('end', () => hanging || onward.end());
  });

  await once(relay.listen(0, '127.0.0.1'), 'listening');
  line.url = `http://127.0.0.1:${relay.address().port}`;
  return line;
}
