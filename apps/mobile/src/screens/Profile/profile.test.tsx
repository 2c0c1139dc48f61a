import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { press, startApp, USER } from '../../../test/app';
import { keychain } from '../../../test/phone';

test('permission is asked only when alerts are turned on, and a refusal links to the settings', async () => {
  const sent = startApp({ 'PATCH /me': (changes) => ({ ...USER, ...changes }) });
  await press('Profile');
  const alerts = await screen.findByLabelText('Alerts');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied' });
  fireEvent(alerts, 'valueChange', true);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(sent('PATCH /me')[0].body).toEqual({ notificationsEnabled: true, pushToken: expect.any(String) });
});

test('a stored alert becomes a notification, and a tap on it opens the race’s moments', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  const sent = startApp({
    'GET /me': { ...USER, notificationsEnabled: true },
    'GET /me/alerts': { alerts: [{ id: 'a1', raceId: 'r1', title: 'Riverside 10K', body: '3 new moments' }] },
    'DELETE /me/alerts/a1': '',
  });
  await waitFor(() => expect(sent('DELETE /me/alerts/a1')).not.toHaveLength(0));
  const [[request], ...others] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request.content).toMatchObject({ title: 'Riverside 10K', body: '3 new moments' });
  expect(others).toEqual([]);

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onTap({ notification: { request } }));
  await screen.findByText('No moments yet');
  await act(() => new Promise(requestAnimationFrame));
  expect(screen.getByRole('tab', { name: 'Moments' })).toBeSelected();
});

test('signing out empties the keychain even when the server cannot be told', async () => {
  startApp();
  await press('Profile');
  await press('Sign out');
  await screen.findByLabelText('Email');
  expect(JSON.parse(keychain.get('race-story.session')).state).toEqual({ token: null });
});
