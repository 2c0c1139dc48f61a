import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { momentForm, temporaryFolder } from '../support';

export const MB = 1024 * 1024;
export const TUS = { 'tus-resumable': '1.0.0' };

/** A refusal as "409 race_full". */
export const outcome = ({ status, body }) => [status, body.error?.code].filter(Boolean).join(' ');

/** Like a guest's `send`, but it resolves to the whole reply. */
export function trySend(caller, race, fields, headers?) {
  return caller.call('POST', `/races/${race.id}/moments`, momentForm({ nickname: 'Gran', ...fields }), headers);
}

/** An MP4 tagged with a location. Browsers play `libx264` as it is; `mpeg4` and `libx265` need converting. */
export function makeClip({ seconds = 0.5, size = '160x120', codec = 'libx264', options = [] } = {}) {
  const folder = temporaryFolder();
  const file = path.join(folder, 'clip.mp4');
  const source = ['-f', 'lavfi', '-i', `testsrc2=s=${size}:r=10:d=${seconds}`];
  const output = [
    '-c:v',
    codec,
    '-preset',
    'ultrafast',
    '-pix_fmt',
    'yuv420p',
    '-metadata',
    'location=+51.5090-000.1288/',
  ];
  execFileSync('ffmpeg', ['-v', 'error', ...source, ...output, ...options, file], { stdio: 'pipe' });
  const bytes = fs.readFileSync(file);
  fs.rmSync(folder, { recursive: true });
  return bytes;
}

export function startUpload(caller, length, metadata) {
  const pairs = Object.entries(metadata).map(([name, value]) => `${name} ${btoa(String(value))}`);
  const headers = { ...TUS, 'upload-length': String(length), 'upload-metadata': pairs.join() };
  return caller.call('POST', '/uploads', undefined, headers);
}

export function patchHeaders(offset) {
  return { ...TUS, 'upload-offset': String(offset), 'content-type': 'application/offset+octet-stream' };
}

/** Starts a resumable upload of `file` and sends its first `sent` bytes. Resolves to its id. */
export async function upload(caller, file, metadata, sent = file.length) {
  const started = await startUpload(caller, file.length, { kind: 'photo', ...metadata });
  if (started.status !== 201) throw new Error(`POST /uploads: ${outcome(started)}`);
  const id = started.headers.get('location').split('/').pop();
  if (sent > 0) await caller.patch(`/uploads/${id}`, file.subarray(0, sent), patchHeaders(0));
  return id;
}

/** How much of an upload the server holds, or null where it has none. */
export async function offsetOf(caller, uploadId) {
  const { status, headers } = await caller.call('HEAD', `/uploads/${uploadId}`, undefined, TUS);
  return status === 200 ? Number(headers.get('upload-offset')) : null;
}

/** A request whose body the test writes piece by piece. `reply` resolves to null if the connection is lost. */
export function openRequest(server, method, address, headers) {
  const request = http.request(new URL(address, server.url), {
    method,
    headers,
    agent: new http.Agent({ keepAlive: true }),
  });
  const reply = new Promise((resolve) => {
    request.on('error', () => resolve(null));
    request.on('response', async (response) => {
      const text = Buffer.concat(await response.toArray()).toString();
      resolve({ status: response.statusCode, body: text && JSON.parse(text) });
    });
  });
  return { request, reply };
}

/** A form that has been sent up to the first byte of its file. `finish` sends the last bytes and closes it. */
export function openForm(server, caller, race, fields, headers = {}) {
  const { request, reply } = openRequest(server, 'POST', `/races/${race.id}/moments`, {
    ...caller.headers,
    'content-type': 'multipart/form-data; boundary=edge',
    ...headers,
  });
  const part = (name) => `--edge\r\nContent-Disposition: form-data; name="${name}"`;
  const texts = Object.entries({ nickname: 'Gran', ...fields }).map(
    ([name, value]) => `${part(name)}\r\n\r\n${value}\r\n`,
  );
  request.write(`${texts.join('')}${part('file')}; filename="My house.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`);
  function finish(bytes) {
    request.end(Buffer.concat([bytes, Buffer.from('\r\n--edge--\r\n')]));
    return reply;
  }
  return { request, reply, finish };
}
