import { BACKDROP_CREDIT_HEIGHT, scaleBar, type MapPoint } from '@race-story/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServerInfo } from '../../hooks/queries/serverInfo';
import { useOffline } from '../../hooks/useOffline';
import { palette, space } from '../../styles/theme';
import { AppText } from '../common';
import { Backdrop } from './Backdrop';
import { MapGestures } from './MapGestures';
import type { MapView } from './useMapView';

interface Props {
  view: MapView;
  insideScroll?: boolean;
  onTap?: (point: MapPoint) => void;
  /** What lies on the map, in the viewport's pixels. */
  children: (hasTiles: boolean) => ReactNode;
}

/** A map's ground and its gestures: Google's tiles where they arrive, and the plain ground otherwise. */
export function MapFrame({ view, insideScroll = false, onTap, children }: Props) {
  const mapUrl = useServerInfo().data?.mapUrl;
  const isOffline = useOffline();
  const [hasTiles, setHasTiles] = useState(false);
  const scale = scaleBar(view.drawn);
  return (
    <View style={styles.ground}>
      {mapUrl && !isOffline ? (
        <Backdrop url={mapUrl} camera={view.camera} hasTiles={hasTiles} onTilesChange={setHasTiles} />
      ) : null}
      <View style={[styles.overlay, hasTiles && styles.aboveCredit]}>
        <MapGestures view={view} insideScroll={insideScroll} onTap={onTap} />
        <View style={[styles.contents, view.viewport]}>{children(hasTiles)}</View>
      </View>
      {!hasTiles && (
        <View aria-hidden style={[styles.scale, { width: scale.width }]}>
          <AppText variant="caption" allowFontScaling={false} numberOfLines={1} style={styles.scaleLabel}>
            {scale.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', backgroundColor: palette.mapGround },
  overlay: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  aboveCredit: { bottom: BACKDROP_CREDIT_HEIGHT },
  contents: { position: 'absolute', pointerEvents: 'box-none' },
  scale: {
    position: 'absolute',
    left: space.md,
    bottom: space.sm,
    borderBottomWidth: 2,
    borderColor: palette.grey500,
    pointerEvents: 'none',
  },
  scaleLabel: { minWidth: 60 },
});
