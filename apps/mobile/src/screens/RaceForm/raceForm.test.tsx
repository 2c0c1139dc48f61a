import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Platform } from 'react-native';
import { GPX, press, RACE, startApp, USER } from '../../../test/app';
import { disk, keychain } from '../../../test/phone';

jest.mock('expo-document-picker');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => disk.clear());

async function pick(bytes, size = bytes.length) {
  const uri = 'file:///cache/DocumentPicker/run.gpx';
  disk.set(uri, bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'run.gpx', size }] });
  await press(/Choose a GPX file/);
}

test('a picked file fills the form, clears its errors and is saved, and its copy is deleted', async () => {
  const sent = startApp({ 'POST /races': RACE, 'PUT /races/r1/route': RACE });
  await press('New race');
  await press('Save race');
  await screen.findByText('Give the race a name');

  await pick(GPX);
  await screen.findByText('10.00 km');
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(screen.queryAllByRole('alert')).toHaveLength(0);
  expect(disk.size).toBe(0);

  fireEvent.changeText(screen.getByLabelText('Finish time'), '49.30');
  await screen.findByText('49:30 is a pace of 4:57 /km');
  await press('Save race');
  await screen.findByRole('tab', { name: 'Overview' });
  expect(sent('POST /races')).toMatchObject([
    { body: { name: 'Riverside 10K', date: '2026-04-26', type: '10K', finishSeconds: 2970 } },
  ]);
  expect(sent('PUT /races/r1/route')[0].body.points).toHaveLength(400);
});

test('an empty file and an oversized one are refused, and a failed save keeps what was typed', async () => {
  startApp();
  await press('New race');
  await pick(new TextEncoder().encode('<gpx></gpx>'));
  await screen.findByText('No route found in this file');
  await pick(GPX, 60e6);
  await screen.findByText(/50 MB/);

  fireEvent.changeText(screen.getByLabelText('Race name'), 'My own name');
  await pick(GPX);
  await screen.findByText('run.gpx');
  await press('Save race');
  await screen.findByText(/Couldn’t reach the server/);
  expect(screen.getByLabelText('Race name')).toHaveDisplayValue('My own name');
});

test('a file that launched the app waits for sign-in, whose token goes to the keychain', async () => {
  const attachment = 'content://mail/attachments/17';
  disk.set(attachment, GPX);
  Linking.getInitialURL.mockResolvedValue(attachment);
  startApp({ 'POST /auth/code': '', 'POST /auth/verify': { token: 'new-token', user: USER } }, { signedIn: false });

  fireEvent.changeText(await screen.findByLabelText('Email'), USER.email);
  Linking.getInitialURL.mockResolvedValue(null);
  await press('Send code');
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

  await screen.findByDisplayValue('Riverside 10K');
  expect(keychain.get('race-story.session')).toContain('new-token');
  expect([...disk.keys()]).toEqual([attachment]);
});

test('a UTF-16 file opened while the app runs lands in the form, and leaves the inbox of iOS', async () => {
  const url = 'file:///Documents/Inbox/Morning%20Run.gpx';
  disk.set(url, new Uint8Array(Buffer.from(`\ufeff${Buffer.from(GPX)}`.replace('Riverside', 'Zürich'), 'utf16le')));
  startApp();
  await screen.findByText('My races');
  await act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));

  await screen.findByText('Morning Run.gpx');
  expect(screen.getByLabelText('Race name')).toHaveDisplayValue('Zürich 10K');
  expect(disk.size).toBe(0);
});

test('the date comes from the calendar of iOS or of Android, as the day on the phone’s clock', async () => {
  startApp();
  await press('New race');
  await press('Date');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'change', { type: 'set' }, new Date(2026, 8, 13, 23, 50));
  await press('Done');
  expect(screen.getByText('13 September 2026')).toBeOnTheScreen();

  const system = jest.replaceProperty(Platform, 'OS', 'android');
  await press('Date');
  system.restore();
  const [{ onChange }] = DateTimePickerAndroid.open.mock.lastCall;
  await act(async () => onChange({ type: 'set' }, new Date(2026, 9, 4, 0, 10)));
  await act(async () => onChange({ type: 'dismissed' }, new Date(2020, 0, 1)));
  expect(screen.getByText('4 October 2026')).toBeOnTheScreen();
});
