import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { cheerFrom, openRaceTab, press, startApp } from '../../../test/app';
import { disk } from '../../../test/phone';
import { endSession } from '../../store/session';
import { instantDuringRace } from '../MoveMoment/raceClock';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-image-picker');

/** Replies that remember changes to the moments. */
function keeping(moments) {
  const changes = moments.map((moment) => [
    `PATCH /moments/${moment.id}`,
    (body) => ({ ...Object.assign(moment, body) }),
  ]);
  const list = () => ({ moments: moments.map((moment) => ({ ...moment })) });
  return { 'GET /races/r1/moments': list, ...Object.fromEntries(changes) };
}

async function addOwn(assets) {
  for (const { uri } of assets) disk.set(uri, new Uint8Array(1));
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: true });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
  await press(/^Add yours/);
}

const PHOTO = { type: 'image', uri: 'file:///cache/a.heic', fileName: 'a.heic', fileSize: 3e6, mimeType: 'image/heic' };

test('Approve buzzes and leads to the next pending moment, and Hide ends the review', async () => {
  const moments = [cheerFrom('Ann'), cheerFrom('Ben', { state: 'hidden' }), cheerFrom('Cat')];
  startApp(keeping(moments));
  await openRaceTab('Moments');
  await press('Cheer from Cat. Keep going!. 4.1 km · 09:20. Placed by time sent');
  await press('Approve');
  await screen.findByText('Cheer from Ann');
  await press('Hide');

  await screen.findByText('You’re up to date');
  expect(moments.map(({ state }) => state)).toEqual(['hidden', 'hidden', 'approved']);
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('an approval that fails says so, and stays on its moment', async () => {
  startApp({ 'GET /races/r1/moments': { moments: [cheerFrom('Ann'), cheerFrom('Ben')] } });
  await openRaceTab('Moments');
  await press(/^Cheer from Ann/);
  await press('Approve');
  await screen.findByText(/Couldn’t reach the server/);
  expect(screen.getByText('Cheer from Ann')).toBeOnTheScreen();
  expect(notificationAsync).not.toHaveBeenCalled();
});

test('a time from the system’s clock is read in the race’s zone', async () => {
  const sent = startApp(keeping([cheerFrom('Ann')]));
  await openRaceTab('Moments');
  await press(/^Cheer from Ann/);
  await press('Move position');
  await press('Or pick a time');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, new Date(2026, 0, 10, 9, 40));
  await press('Done');
  await press('Save position');
  await screen.findByText('Moment moved');
  expect(sent('PATCH /moments/Ann')[0].body).toEqual({ placedAt: '2026-04-26T08:40:05.000Z' });
});

test.each([
  ['after midnight', '01:30', '2026-08-28T18:00Z', '2026-08-28T23:30:05.000Z'],
  ['on the second night', '01:30', '2026-08-30T06:00Z', '2026-08-29T23:30:05.000Z'],
  ['just before the start, so on the next day', '17:00', '2026-08-28T16:10Z', '2026-08-29T15:00:05.000Z'],
  ['in the starting minute', '18:00', '2026-08-28T17:00Z', '2026-08-28T16:00:40.000Z'],
  ['that is half typed', '', '2026-08-28T17:00Z', null],
])('in a race of two nights, a time %s', (_, time, near, expected) => {
  const clock = {
    startMs: Date.parse('2026-08-28T16:00:40Z'),
    finishMs: Date.parse('2026-08-30T10:00Z'),
    timeZone: 'Europe/Paris',
  };
  expect(instantDuringRace(clock, time, Date.parse(near))).toBe(expected && Date.parse(expected));
});

test('denied photo access shows a note that opens the settings', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  startApp();
  await openRaceTab('Moments');
  await press(/^Add yours/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('an own photo is sent untouched, again under the same key after a failure, and its copy is deleted', async () => {
  const moments = [];
  const add = jest.fn(() => (moments[0] = cheerFrom('own', { kind: 'photo', contributorId: null, state: 'approved' })));
  const sent = startApp({ ...keeping(moments), 'POST /races/r1/moments': add.mockReturnValueOnce(undefined) });
  await openRaceTab('Moments');
  await addOwn([PHOTO, { type: 'video', uri: 'file:///cache/b.mov', fileName: 'b.mov', fileSize: 200e6 }]);
  await screen.findByText(/A clip can be up to 100 MB/);
  await press('Don’t add b.mov');
  await press('Try again');
  await screen.findByText('Added to your story');

  expect(launchImageLibraryAsync.mock.lastCall).toMatchObject([
    { quality: 1, preferredAssetRepresentationMode: 'current' },
  ]);
  const keys = sent('POST /races/r1/moments').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.stringMatching(/^\w{32}$/), keys[0]]);
  expect(await screen.findByRole('button', { name: /^Your photo/ })).toBeOnTheScreen();
  expect(disk.size).toBe(0);
});

test('signing out drops a photo that was never sent', async () => {
  startApp();
  await openRaceTab('Moments');
  await addOwn([PHOTO]);
  await screen.findByText('Couldn’t send, try again');
  await act(async () => endSession('signedOut'));
  expect(disk.size).toBe(0);
});
