import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { useSize } from '../../components/map/useSize';
import { CARD_SIZES, CARD_WIDTH, type CardSize, px } from './card/frame';
import { styles } from './styles';

interface Props {
  /** The card at full size, to capture. */
  ref: Ref<View>;
  size: CardSize;
  label: string;
  children: ReactNode;
}

/** Lays a card out at its full size and shrinks it to fit, so that what is seen is exactly what is exported. */
export function CardPreview({ ref, size, label, children }: Props) {
  const [room, onLayout] = useSize();
  const full = { width: px(CARD_WIDTH), height: px(CARD_SIZES[size].height) };
  const scale = room && Math.min(room.width / full.width, room.height / full.height);
  return (
    <View style={styles.easel}>
      <View testID="card-room" onLayout={onLayout} style={styles.room}>
        {scale !== null && (
          <View
            accessible
            role="img"
            aria-label={label}
            style={[styles.preview, { width: full.width * scale, height: full.height * scale }]}
          >
            <View style={[styles.scaled, full, { transform: [{ scale }] }]}>
              <View ref={ref} testID="share-card" collapsable={false} style={[styles.card, full]}>
                {children}
              </View>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}
