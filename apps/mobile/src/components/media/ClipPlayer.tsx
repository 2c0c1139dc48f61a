import { ResizeMode, Video } from 'expo-av';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { allowSoundWhenSilenced } from '../../services/audio';
import { palette } from '../../styles/theme';

interface Props {
  uri: string;
  posterUri?: string | null;
  /** A muted clip plays by itself and loops. One with sound has the system's controls. */
  muted?: boolean;
  controls?: boolean;
  autoPlay?: boolean;
  fit?: 'contain' | 'cover';
  /** Without a size here, the clip fills its parent. */
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
}

/** The app's one video player. The poster shows until the first frame is ready, and stays if none comes. */
export function ClipPlayer({
  uri,
  posterUri,
  muted = false,
  controls = !muted,
  autoPlay = muted,
  fit = 'contain',
  style = StyleSheet.absoluteFill,
  onError,
}: Props) {
  const [readyUri, setReadyUri] = useState<string | null>(null);
  useEffect(() => {
    if (!muted) allowSoundWhenSilenced();
  }, [muted]);

  return (
    <View style={[styles.frame, style]}>
      {posterUri && readyUri !== uri ? (
        <Image aria-hidden alt="" source={posterUri} contentFit={fit} style={StyleSheet.absoluteFill} />
      ) : null}
      <Video
        key={uri}
        source={{ uri }}
        isMuted={muted}
        isLooping={muted}
        shouldPlay={autoPlay}
        useNativeControls={controls}
        resizeMode={fit === 'cover' ? ResizeMode.COVER : ResizeMode.CONTAIN}
        onReadyForDisplay={() => setReadyUri(uri)}
        onError={onError}
        style={StyleSheet.absoluteFill}
        videoStyle={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: palette.navyDeep },
  // In a browser the video element would otherwise take its own size.
  video: { width: '100%', height: '100%' },
});
