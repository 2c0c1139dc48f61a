import { Audio } from 'expo-av';

/** Sound that someone asked for plays even with an iPhone's silent switch on, as it does in any video app. */
export function allowSoundWhenSilenced(): void {
  Audio.setAudioModeAsync({ playsInSilentModeIOS: true }).catch(() => undefined);
}
