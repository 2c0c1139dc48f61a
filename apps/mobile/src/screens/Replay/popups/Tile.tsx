import { cheerType, popupPictureUrl } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../../components/common';
import { ClipPlayer } from '../../../components/media';
import { palette } from '../../../styles/theme';
import { styles } from './styles';

interface Props {
  moment: StoryMoment;
  width: number;
  height: number;
  scale: number;
  /** It carries its own nickname, because it shares the popup. */
  isSigned: boolean;
  isPlaying: boolean;
  onGone: (id: string) => void;
}

function Cheer({ moment, width, height, scale, isSigned }: Props) {
  const { fontSize, lineHeight, lines } = cheerType(moment.text ?? '', { width, height }, scale, isSigned);
  return (
    <View style={styles.cheer}>
      <Text
        allowFontScaling={false}
        numberOfLines={lines}
        style={[styles.cheerText, { fontSize, lineHeight }, !isSigned && styles.alone]}
      >
        {moment.text}
      </Text>
      {isSigned && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.cheerName, { fontSize: 12 * scale, lineHeight: 18 * scale }]}
        >
          {moment.nickname}
        </Text>
      )}
    </View>
  );
}

function Picture({ moment, scale, isSigned, isPlaying, onGone }: Props) {
  const clipUrl = isPlaying ? moment.media?.displayUrl : null;
  return (
    <>
      <Image
        alt=""
        source={popupPictureUrl(moment)}
        contentFit="cover"
        responsivePolicy="static"
        onError={() => onGone(moment.id)}
        style={StyleSheet.absoluteFill}
      />
      {clipUrl ? <ClipPlayer uri={clipUrl} muted fit="cover" style={styles.clip} /> : null}
      {moment.kind === 'clip' && (
        <View style={styles.clipBadge}>
          <Icon name={clipUrl ? 'volume-mute' : 'play'} size={13} color={palette.white} />
        </View>
      )}
      {isSigned && (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.pictureName, { fontSize: 12 * scale }]}>
          {moment.nickname}
        </Text>
      )}
    </>
  );
}

/** One moment inside a popup. */
export const Tile = memo(function Tile(props: Props) {
  return props.moment.kind === 'cheer' ? <Cheer {...props} /> : <Picture {...props} />;
});
