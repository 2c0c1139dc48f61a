import type { MomentKind } from '@race-story/core/api';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { palette, radius, SCRIM } from '../../styles/theme';
import { Icon } from '../common';

const ICONS = { photo: 'image-outline', clip: 'videocam-outline', cheer: 'megaphone-outline' } as const;

/** A square for a moment. Its kind's icon stands in until there is a picture, and where there is none. */
export function Thumbnail({ kind, uri, size }: { kind: MomentKind; uri?: string | null; size: number }) {
  const isCheer = kind === 'cheer';
  return (
    <View aria-hidden style={[styles.square, isCheer && styles.cheer, { width: size, height: size }]}>
      <Icon name={ICONS[kind]} size={size * 0.4} color={isCheer ? palette.navy : palette.grey400} />
      {uri ? <Image accessibilityLabel="" source={uri} recyclingKey={uri} style={StyleSheet.absoluteFill} /> : null}
      {kind === 'clip' && uri ? (
        <View style={styles.play}>
          <Icon name="play" size={16} color={palette.white} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: palette.grey100,
  },
  cheer: { backgroundColor: palette.limeTint },
  play: { position: 'absolute', padding: 7, borderRadius: radius.pill, backgroundColor: SCRIM },
});
