import { MUSIC_TRACKS } from '@race-story/core';
import { renderHook, waitFor } from '@testing-library/react-native';
import { Audio } from 'expo-av';
import { useMusic } from './useMusic';

const [track] = MUSIC_TRACKS;

it('loops a track from the place of each cue, pauses between cues, and lets go of it at the end', async () => {
  const calls = ['playFromPositionAsync', 'pauseAsync', 'setVolumeAsync', 'unloadAsync'];
  const sound = Object.fromEntries(calls.map((name) => [name, jest.fn().mockResolvedValue({})]));
  Audio.Sound.createAsync.mockResolvedValue({ sound });
  const now = jest.spyOn(Date, 'now').mockReturnValue(1500);
  const props = { track, cue: { fromMs: 70_000, givenAt: 1000 }, onFailure: jest.fn() };
  const { result, rerender, unmount } = renderHook(useMusic, { initialProps: props });

  await waitFor(() => expect(sound.playFromPositionAsync).toHaveBeenCalledWith(10_500));
  now.mockRestore();
  expect(Audio.Sound.createAsync).toHaveBeenCalledWith(expect.anything(), { isLooping: true });
  result.current(0.25);
  expect(sound.setVolumeAsync).toHaveBeenCalledWith(0.25);
  rerender({ ...props, cue: null });
  expect(sound.pauseAsync).toHaveBeenCalledTimes(1);
  unmount();
  await waitFor(() => expect(sound.unloadAsync).toHaveBeenCalled());
  expect(props.onFailure).not.toHaveBeenCalled();
});

it('reports a track that will not load', async () => {
  Audio.Sound.createAsync.mockRejectedValue(new Error('No decoder'));
  const onFailure = jest.fn();
  renderHook(() => useMusic({ track, cue: null, onFailure }));
  await waitFor(() => expect(onFailure).toHaveBeenCalledTimes(1));
});
