import { formatKm, playingClip, POPUP_CAPTION_HEIGHT, type ReplayPopup } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { layout } from '../../../styles/theme';
import { shownMark } from './shownMark';
import { styles, TILE_GAP } from './styles';
import { Tile } from './Tile';

interface Props {
  popup: ReplayPopup;
  moments: readonly StoryMoment[];
  width: number;
  height: number;
  columns: number;
  scale: number;
  isShown: boolean;
  playsClip: boolean;
  onOpenMoment: (moment: StoryMoment) => void;
  onGone: (id: string) => void;
}

/** One to four moments over a caption. The engine fixes its size, so its text ignores the system's; the large view does not. */
export const PopupCard = memo(function PopupCard({ popup, moments, width, height, scale, isShown, ...props }: Props) {
  const { t } = useTranslation('replay');
  const columns = Math.min(props.columns, moments.length);
  const rows = Math.ceil(moments.length / columns);
  const captionHeight = POPUP_CAPTION_HEIGHT * scale;
  const tileWidth = (width - TILE_GAP) / columns - TILE_GAP;
  const tileHeight = (height - captionHeight) / rows - TILE_GAP;
  const clip = props.playsClip ? playingClip(moments) : undefined;
  const only = moments.length === 1 ? moments[0] : undefined;
  const captionSize = { fontSize: 13 * scale };

  return (
    <View style={styles.card}>
      {moments.map((moment, index) => {
        const left = TILE_GAP + (index % columns) * (tileWidth + TILE_GAP);
        const top = TILE_GAP + Math.floor(index / columns) * (tileHeight + TILE_GAP);
        const size = { width: index === moments.length - 1 ? width - TILE_GAP - left : tileWidth, height: tileHeight };
        return (
          <Pressable
            key={moment.id}
            role="button"
            aria-label={t(`open.${moment.kind}`, { name: moment.nickname, text: moment.text ?? '' })}
            disabled={!isShown}
            onPress={() => props.onOpenMoment(moment)}
            style={({ pressed }) => [styles.tile, { left, top }, size, pressed && layout.pressed]}
            {...(isShown && shownMark(moment.id))}
          >
            <Tile
              moment={moment}
              {...size}
              scale={scale}
              isSigned={!only}
              isPlaying={moment === clip}
              onGone={props.onGone}
            />
          </Pressable>
        );
      })}
      <View style={[styles.caption, { height: captionHeight }]}>
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.captionName, captionSize]}>
          {only ? only.nickname : t('moments', { count: moments.length })}
        </Text>
        <Text allowFontScaling={false} style={[styles.captionPlace, captionSize]}>
          {popup.atFinish ? t('finish') : formatKm(popup.distM)}
        </Text>
      </View>
    </View>
  );
});
