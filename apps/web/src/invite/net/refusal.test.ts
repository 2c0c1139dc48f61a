import { expect, it } from 'vitest';
import { errorForReply, Refused } from './refusal';

const body = (code) => JSON.stringify({ error: { code, message: 'Fit to show' } });

it.each([
  [409, 'race_full'],
  [404, 'link_ended'],
  [413, 'too_large'],
  [422, 'bad_file'],
])('takes %i %s as final, with its message', (status, code) => {
  const error = errorForReply(status, body(code));
  expect(error).toBeInstanceOf(Refused);
  expect(error).toMatchObject({ code, message: 'Fit to show' });
});

it.each([
  ['no connection', 0, ''],
  ['a rate limit', 429, body('rate_limited')],
  ['a repeat that overtook the first try', 409, body('not_ready')],
  ['a full disk', 507, body('disk_full')],
  ['a proxy’s error page', 403, '<h1>Forbidden</h1>'],
  ['another service’s JSON', 404, '{"error":"nope"}'],
])('takes %s as worth another try', (_name, status, text) => {
  expect(errorForReply(status, text)).not.toBeInstanceOf(Refused);
});
