import { POPUP_DODGE_MS, preloadWindow, type ReplayFrame, type ReplayPlan } from '@race-story/core';
import { useState } from 'react';
import { useAnimatedReaction, useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface PopupWindow {
  /** The popups on screen are `plan.popups.slice(from, to)`, and those up to `soonTo` come next. */
  from: number;
  to: number;
  soonTo: number;
  /** The time to place them for. It moves in steps, and only while they may have to dodge the dot. */
  placeMs: number;
}

/** The little that React must know of the clock. It changes when a popup comes or goes, never on every frame. */
export function usePopupWindow(plan: ReplayPlan, frame: DerivedValue<ReplayFrame>): PopupWindow {
  const [current, setCurrent] = useState<PopupWindow>({ from: 0, to: 0, soonTo: 0, placeMs: 0 });
  const step = useDerivedValue(() => Math.floor(frame.value.ms / POPUP_DODGE_MS) * POPUP_DODGE_MS);
  const soonTo = useDerivedValue(() => preloadWindow(plan, step.value).to);
  useAnimatedReaction(
    (): PopupWindow => {
      const { popupsFrom: from, popupsTo: to } = frame.value;
      return { from, to, soonTo: soonTo.value, placeMs: from < to ? Math.min(step.value, plan.runMs) : 0 };
    },
    (now, before) => {
      const isSame = now.from === before?.from && now.to === before.to && now.soonTo === before.soonTo;
      if (!isSame || now.placeMs !== before.placeMs) scheduleOnRN(setCurrent, now);
    },
  );
  return current;
}
