import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, shadow, space, TOUCH_TARGET } from '../../styles/theme';
import { IconButton } from '../common';
import type { MapView } from './useMapView';

/** How much of the map's right edge the buttons take. */
export const MAP_BUTTONS_WIDTH = TOUCH_TARGET + 2 * space.sm;

/** Zooming with one finger or a keyboard, and the way back to the whole route. */
export function MapButtons({ view, inRow }: { view: MapView; inRow?: boolean }) {
  const { t } = useTranslation('map');
  return (
    <View style={[styles.buttons, inRow && styles.row]}>
      <IconButton icon="add" label={t('zoomIn')} onPress={() => view.zoomBy(2)} style={styles.button} />
      <IconButton icon="remove" label={t('zoomOut')} onPress={() => view.zoomBy(1 / 2)} style={styles.button} />
      {!view.isFitted && <IconButton icon="scan" label={t('fit')} onPress={view.fit} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: space.sm, right: space.sm, gap: space.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row-reverse' },
  button: { backgroundColor: palette.white, boxShadow: shadow.card },
});
