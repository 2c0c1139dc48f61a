import type { MomentMedia } from '@race-story/core/api';
import { Image } from 'expo-image';
import { View } from 'react-native';
import { useSize } from '../../../components/map/useSize';
import { layout, palette } from '../../../styles/theme';
import { FittedRoute, Skyline } from './drawings';
import { CARD_SIZES, type CardProps, px } from './frame';
import { styles } from './styles';
import { CardFigures, CardMark, FinishTime, RaceHeading } from './words';

const SCALES = {
  square: { name: { largest: 48, maxHeight: 96 }, time: { largest: 120, maxWidth: 660 }, skyline: 70, route: 240 },
  story: { name: { largest: 60, maxHeight: 180 }, time: { largest: 160, maxWidth: 620 }, skyline: 110, route: 280 },
};
/** Faces are usually above the middle, so more is cut from the foot of a tall photo than from its head. */
const CUT_FROM_TOP = 0.3;

interface Props extends CardProps {
  photo: MomentMedia;
  onDisplay: () => void;
  onError: () => void;
}

/** A photo that nothing is written over, standing on the race's skyline. */
export function PhotoCard({ race, line, size, photo, ...events }: Props) {
  const { top, bottom } = CARD_SIZES[size];
  const { name, time, skyline, route } = SCALES[size];
  return (
    <>
      <View style={styles.photoPanel}>
        <CroppedPhoto photo={photo} {...events} />
        <View style={[styles.markCorner, { top: px(top) }]}>
          <CardMark race={race} />
        </View>
        <Skyline line={line} height={skyline} fill={palette.navy} />
      </View>
      <View style={[styles.panel, styles.result, { paddingBottom: px(bottom) }]}>
        <View style={styles.resultRow}>
          <View style={layout.fill}>
            <RaceHeading race={race} {...name} />
            <FinishTime seconds={race.finishSeconds ?? 0} color={palette.lime} {...time} />
          </View>
          {line.distM.length > 0 && <FittedRoute line={line} strokeWidth={6} style={{ width: px(route) }} />}
        </View>
        <CardFigures race={race} on="navy" />
      </View>
    </>
  );
}

/** Cropped by its size and place, because a browser's capture ignores `contentFit`. */
function CroppedPhoto({ photo, ...events }: Pick<Props, 'photo' | 'onDisplay' | 'onError'>) {
  const [room, onLayout] = useSize();
  const scale = room ? Math.max(room.width / photo.width, room.height / photo.height) : 0;
  const [width, height] = [photo.width * scale, photo.height * scale];
  return (
    <View onLayout={onLayout} style={styles.crop}>
      {room && (
        <Image
          accessibilityLabel=""
          source={photo.displayUrl}
          transition={0}
          style={{ width, height, left: (room.width - width) / 2, top: (room.height - height) * CUT_FROM_TOP }}
          {...events}
        />
      )}
    </View>
  );
}
