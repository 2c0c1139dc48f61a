import { formatKm, formatTimeOfDay } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconButton } from '../../components/common';
import { ClipPlayer } from '../../components/media';
import { layout, palette } from '../../styles/theme';
import { clearOf, styles } from './styles';

function Contents({ moment: { kind, text, media }, label }: { moment: StoryMoment; label: string }) {
  if (!media) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[layout.column, styles.largeCheer]}>
        <AppText variant="title" color={palette.white} centred>
          {text}
        </AppText>
      </ScrollView>
    );
  }
  if (kind === 'clip' && media.displayUrl) {
    return <ClipPlayer uri={media.displayUrl} posterUri={media.thumbUrl} autoPlay style={layout.fill} />;
  }
  return (
    <Image
      accessibilityLabel={label}
      source={media.displayUrl ?? media.thumbUrl}
      placeholder={media.thumbUrl}
      placeholderContentFit="contain"
      contentFit="contain"
      style={layout.fill}
    />
  );
}

interface Props {
  moment: StoryMoment;
  timeZone: string;
  onClose: () => void;
}

/** One moment as large as the screen allows, with sound for a clip. */
export function MomentViewer({ moment, timeZone, onClose }: Props) {
  const { t } = useTranslation(['replay', 'common']);
  const insets = useSafeAreaInsets();
  const label = t(`viewer.${moment.kind}`, { name: moment.nickname });
  const place = moment.phase === 'during' ? formatKm(moment.placedDistM) : t(`viewer.${moment.phase}`);
  const time = moment.happenedAt && formatTimeOfDay(moment.happenedAt, timeZone);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, clearOf(insets)]}>
        <View style={styles.viewerBar}>
          <View style={layout.fill}>
            <AppText variant="strong" color={palette.white} numberOfLines={1}>
              {moment.nickname}
            </AppText>
            <AppText variant="small" color={palette.grey300}>
              {time ? `${place} · ${time}` : place}
            </AppText>
          </View>
          <IconButton icon="close" label={t('common:close')} color={palette.white} onPress={onClose} />
        </View>
        <Contents moment={moment} label={label} />
        {moment.media && moment.text ? (
          <AppText color={palette.white} centred style={styles.viewerCaption}>
            {moment.text}
          </AppText>
        ) : null}
      </View>
    </Modal>
  );
}
