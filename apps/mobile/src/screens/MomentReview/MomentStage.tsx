import { clamp } from '@race-story/core';
import type { Moment } from '@race-story/core/api';
import { Image } from 'expo-image';
import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon } from '../../components/common';
import { ClipPlayer } from '../../components/media';
import { CONTENT_MAX_WIDTH, palette, space } from '../../styles/theme';
import { titleOf } from '../../utils/momentWords';
import { styles } from './styles';

const SHORT_CHEER = 80;
const MIN_HEIGHT = 160;

/** The photo, clip or cheer, as large as leaves its place and the decision in view. */
export function MomentStage({ moment, onError }: { moment: Moment; onError: () => void }) {
  const { kind, text, media } = moment;
  const screen = useWindowDimensions();
  // A clip would play on under the next screen.
  const isFocused = useIsFocused();

  if (!media) {
    const variant = (text?.length ?? 0) <= SHORT_CHEER ? 'title' : 'heading';
    return (
      <View style={styles.cheer}>
        <Icon name="megaphone" size={28} color={palette.lime} />
        <AppText variant={variant} color={palette.white} centred selectable style={styles.cheerText}>
          {text}
        </AppText>
      </View>
    );
  }

  const width = Math.min(screen.width, CONTENT_MAX_WIDTH) - 2 * space.lg;
  const frame = [
    styles.stage,
    { height: clamp((width * media.height) / media.width, MIN_HEIGHT, screen.height * 0.43) },
  ];
  if (kind === 'clip' && media.displayUrl && isFocused) {
    return <ClipPlayer uri={media.displayUrl} posterUri={media.thumbUrl} onError={onError} style={frame} />;
  }
  return (
    <Image
      accessibilityLabel={titleOf(moment)}
      source={kind === 'photo' ? media.displayUrl : media.thumbUrl}
      placeholder={media.thumbUrl && { uri: media.thumbUrl }}
      placeholderContentFit="contain"
      contentFit="contain"
      onError={onError}
      style={frame}
    />
  );
}
