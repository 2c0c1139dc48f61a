import { backdropMessage, readBackdropStatus, type MapCamera } from '@race-story/core';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { BackdropHost } from './BackdropHost';
import type { BackdropPort } from './backdropPort';

interface Props {
  url: string;
  camera: DerivedValue<MapCamera>;
  hasTiles: boolean;
  onTilesChange: (hasTiles: boolean) => void;
}

/** Google's tiles, unseen until they have arrived. The page is sent the camera and nothing else. */
export function Backdrop({ url, camera, hasTiles, onTilesChange }: Props) {
  const { t } = useTranslation('map');
  const port = useRef<BackdropPort>(null);
  const isListening = useRef(false);

  const send = useCallback((current: MapCamera) => {
    if (isListening.current) port.current?.postMessage(backdropMessage(current));
  }, []);
  useAnimatedReaction(
    () => camera.value,
    (current) => scheduleOnRN(send, current),
  );

  const onMessage = useCallback(
    (data: unknown) => {
      const status = readBackdropStatus(data);
      if (!status) return;
      isListening.current = true;
      if (status === 'listening') send(camera.value);
      onTilesChange(status === 'ready');
    },
    [camera, send, onTilesChange],
  );
  useEffect(() => () => onTilesChange(false), [onTilesChange]);

  return (
    <View aria-hidden={!hasTiles} style={[StyleSheet.absoluteFill, !hasTiles && styles.unseen]}>
      <BackdropHost ref={port} url={url} title={t('backdrop')} onMessage={onMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0, pointerEvents: 'none' } });
