import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Share, StyleSheet } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { openRaceTab, press, RACE, startApp } from '../../../test/app';

jest.mock('expo-sharing');
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      resize: ({ width, height }) => ({
        renderAsync: async () => ({
          saveAsync: async ({ format }) => ({ uri: `file:///${width}x${height}.${format}` }),
        }),
      }),
    })),
  },
}));

async function openCard(size) {
  await openRaceTab('Share');
  await press('Make a card');
  await press(size, 'radio');
  fireEvent(screen.getByTestId('card-room'), 'layout', { nativeEvent: { layout: { width: 358, height: 400 } } });
}

test.each([
  ['Square', 1080, '/tmp/ReactNative/card.png', 'file:///tmp/ReactNative/card.png'],
  ['Story', 1920, 'file:///cache/card.png', 'file:///cache/card.png'],
])('a %s card is laid out and shared at 1080 by %i of the screen’s pixels', async (size, height, capture, uri) => {
  captureRef.mockResolvedValueOnce(capture);
  startApp();
  await openCard(size);
  const points = StyleSheet.flatten(screen.getByTestId('share-card').props.style);
  expect(PixelRatio.get()).toBeGreaterThan(1);
  expect([points.width, points.height].map(PixelRatio.getPixelSizeForLayoutSize)).toEqual([1080, height]);
  expect(screen.getByTestId('card-mark')).toBeOnTheScreen();

  await press('Export card');
  await waitFor(() => expect(releaseCapture).toHaveBeenCalledWith(capture));
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(uri);
  expect(shareAsync).toHaveBeenCalledWith(`file:///1080x${height}.png`, { mimeType: 'image/png', UTI: 'public.png' });
});

test('a capture that fails says so', async () => {
  captureRef.mockRejectedValueOnce(new Error('The view cannot be captured'));
  startApp();
  await openCard('Square');
  await press('Export card');
  await screen.findByText('That didn’t work. Please try again.');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('the share link goes to the system’s share sheet with a few words', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  startApp();
  await openRaceTab('Share');
  await press('Send share link');
  expect(Share.share).toHaveBeenCalledWith({ message: `My story of Riverside 10K: ${RACE.shareUrl}` });
});
