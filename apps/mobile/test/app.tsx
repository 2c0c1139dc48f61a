import { generateRoute, measureRoute, viewRoute } from '@race-story/core';
import { writeGpx } from '@race-story/core/gpx';
import { momentSchema, raceSchema } from '@race-story/core/api';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import App from '../App';
import { http } from '../src/services/api/client';
import { queryClient } from '../src/services/queryClient';
import { setOffline } from '../src/store/connection';
import { endSession, startSession } from '../src/store/session';

const CREATED_AT = '2026-04-26T12:00:00Z';
const points = generateRoute({ shape: 'loop', distanceM: 10_000, points: 400, paceSecPerKm: 300 });
const route = measureRoute(points);

/** Run from 09:00 to 09:50. */
export const GPX = new TextEncoder().encode(writeGpx({ name: 'Riverside 10K', points }));

export const RACE = raceSchema.parse({
  id: 'r1',
  ownerId: 'u1',
  name: 'Riverside 10K',
  date: '2026-04-26',
  type: '10K',
  timeZone: 'Europe/London',
  finishSeconds: 3000,
  distanceM: 10_000,
  elevationGainM: 120,
  avgPaceSecPerKm: 300,
  routeVersion: 1,
  trimEnds: true,
  isPro: false,
  isSample: false,
  status: 'published',
  inviteToken: 'i',
  inviteUrl: 'https://example.com/invite/i',
  shareToken: 's',
  shareUrl: 'https://example.com/story/s',
  shareRevokedAt: null,
  musicTrackId: null,
  createdAt: CREATED_AT,
  counts: { pending: 0, approved: 0, hidden: 0, media: 0, contributors: 0 },
});

export function cheerFrom(nickname, changes = {}) {
  return momentSchema.parse({
    id: nickname,
    raceId: RACE.id,
    contributorId: nickname,
    nickname,
    kind: 'cheer',
    text: 'Keep going!',
    state: 'pending',
    capturedAt: null,
    placedDistM: 4100,
    placedAt: '2026-04-26T08:20:00Z',
    placedBy: 'upload',
    sizeBytes: 0,
    durationSec: null,
    createdAt: CREATED_AT,
    media: null,
    ...changes,
  });
}

export const USER = { id: 'u1', email: 'sam@example.com', notificationsEnabled: false, pushToken: null };

const USUAL_REPLIES = {
  'GET /health': {},
  'GET /config': { mode: 'local', mapUrl: null },
  'GET /me': USER,
  'GET /me/alerts': { alerts: [] },
  'GET /me/purchases': { purchases: [] },
  'GET /races': { races: [RACE] },
  'GET /races/r1': RACE,
  'GET /races/r1/moments': { moments: [] },
  'GET /races/r1/route': { whole: viewRoute(route, { trim: false }), shared: viewRoute(route, { trim: true }) },
};

/**
 * Starts the whole app. `replies` maps "METHOD /path" to a body, or to a function of the request's body; a request
 * with no reply fails like a lost connection. Returns a function that lists the requests made to an address.
 */
export function startApp(replies = {}, { signedIn = true } = {}) {
  const requests = [];
  http.defaults.adapter = async (config) => {
    const address = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ address, body, headers: config.headers });
    const reply = { ...USUAL_REPLIES, ...replies }[address];
    const data = typeof reply === 'function' ? reply(body) : reply;
    if (data === undefined) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return { status: 200, data, headers: {}, config };
  };
  if (signedIn) startSession('token');
  render(<App />);
  return (address) => requests.filter((request) => request.address === address);
}

/** Waits until the control is there and enabled. */
export async function press(name, role = 'button') {
  const control = await waitFor(() => screen.getByRole(role, { name, disabled: false }));
  await act(async () => fireEvent.press(control));
}

export async function openRaceTab(name) {
  await press(/Riverside 10K/);
  await press(name, 'tab');
}

// A finished mutation is otherwise kept on a five-minute timer, which holds Jest open.
queryClient.getDefaultOptions().mutations.gcTime = Infinity;

afterEach(() => {
  cleanup();
  endSession('signedOut');
  setOffline(false);
});
