import { preloadWindow, type ReplayFrame, type ReplayPlan } from '@race-story/core';
import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** In a crowd, a popup would be prepared on the very frame that shows another. This puts it between two of those. */
const OFF_BEAT_MS = 1250;

export interface PopupWindow {
  /** The popups on screen are `plan.popups.slice(from, to)`, and those up to `soonTo` come next. */
  from: number;
  to: number;
  soonTo: number;
}

/** The little that React must know of the clock. It changes when a popup comes or goes, never on every frame. */
export function usePopupWindow(plan: ReplayPlan, frame: DerivedValue<ReplayFrame>): PopupWindow {
  const [current, setCurrent] = useState<PopupWindow>({ from: 0, to: 0, soonTo: 0 });
  useAnimatedReaction(
    (): PopupWindow => {
      const { popupsFrom: from, popupsTo: to, ms } = frame.value;
      return { from, to, soonTo: preloadWindow(plan, ms - OFF_BEAT_MS).to };
    },
    (now, before) => {
      const isSame = now.from === before?.from && now.to === before.to && now.soonTo === before.soonTo;
      if (!isSame) scheduleOnRN(setCurrent, now);
    },
  );
  return current;
}
