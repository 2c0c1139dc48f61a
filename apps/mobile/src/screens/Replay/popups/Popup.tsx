import {
  clamp,
  placePopup,
  POPUP_DODGE_MS,
  popupMoments,
  toScreen,
  type MapCamera,
  type PopupStage,
  type ReplayFrame,
  type ReplayPlan,
  type ReplayPopup,
} from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ownLayer } from '../../../components/map/ownLayer';
import { PopupCard } from './PopupCard';
import { styles } from './styles';

const FADE_MS = 160;
const RISE = 10;

interface Props {
  plan: ReplayPlan;
  popup: ReplayPopup;
  stage: PopupStage;
  camera: DerivedValue<MapCamera>;
  frame: DerivedValue<ReplayFrame>;
  byId: ReadonlyMap<string, StoryMoment>;
  goneIds: ReadonlySet<string>;
  isShown: boolean;
  /** On screen with the clock running. */
  isMoving: boolean;
  onOpenMoment: (moment: StoryMoment) => void;
  onGone: (id: string) => void;
}

/** A card and its pointer. They travel with their place while the map is dragged, and are placed afresh after. */
export const Popup = memo(function Popup(props: Props) {
  const { plan, popup, stage, camera, frame, byId, goneIds, isShown, isMoving } = props;
  const isStill = useReducedMotion();
  const moments = useMemo(() => popupMoments(popup, byId, goneIds), [popup, byId, goneIds]);
  const [placeMs, setPlaceMs] = useState(popup.startMs);
  const { left, top, width, height, columns, scale, dodges, anchor, pointer } = useMemo(
    () => placePopup(plan, popup, stage, placeMs),
    [plan, popup, stage, placeMs],
  );

  const { x, y, startMs, endMs } = popup;
  useAnimatedReaction(
    () => (dodges && isShown ? Math.floor(frame.value.ms / POPUP_DODGE_MS) * POPUP_DODGE_MS : null),
    (now, before) => {
      if (now !== null && now !== before) scheduleOnRN(setPlaceMs, now);
    },
  );
  const { viewport } = stage;
  const { x: anchorX, y: anchorY } = anchor;
  // Paused or scrubbed, a popup is whole for all of its time.
  const fades = !isStill && (isMoving || !isShown);
  const presence = useDerivedValue(() => {
    const { ms } = frame.value;
    if (ms < startMs || ms >= endMs) return 0;
    return fades ? clamp(Math.min(ms - startMs, endMs - ms) / FADE_MS, 0, 1) : 1;
  });
  const appearance = useAnimatedStyle(() => {
    const place = toScreen(camera.value, viewport, x, y);
    const risen = 1 - (1 - presence.value) ** 2;
    return {
      opacity: risen,
      transform: [{ translateX: place.x - anchorX }, { translateY: place.y - anchorY + (1 - risen) * RISE }],
    };
  });
  if (moments.length === 0) return null;

  const pointerBox = {
    left: (pointer.x + anchorX - pointer.length) / 2 - left,
    top: (pointer.y + anchorY) / 2 - top,
    width: pointer.length,
    transform: [{ rotate: `${pointer.angle}rad` }],
  };
  return (
    <Animated.View
      aria-hidden={!isShown}
      style={[styles.popup, { left, top, width, height }, !isShown && styles.waiting, ownLayer, appearance]}
    >
      {plan.hasLine && (
        <>
          <View style={[styles.pointer, pointerBox]} />
          <View style={[styles.anchor, { left: anchorX - left, top: anchorY - top }]} />
        </>
      )}
      <PopupCard
        popup={popup}
        moments={moments}
        width={width}
        height={height}
        columns={columns}
        scale={scale}
        isShown={isShown}
        playsClip={isMoving && !isStill}
        onOpenMoment={props.onOpenMoment}
        onGone={props.onGone}
      />
    </Animated.View>
  );
});
