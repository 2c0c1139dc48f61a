import { type MapInsets, type ReplayFrame, type ReplayPlan } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import type { DerivedValue } from 'react-native-reanimated';
import type { MapView } from '../../../components/map/useMapView';
import { Popup } from './Popup';
import { usePopupWindow } from './usePopupWindow';

interface Props {
  view: MapView;
  insets: MapInsets;
  plan: ReplayPlan;
  moments: readonly StoryMoment[];
  frame: DerivedValue<ReplayFrame>;
  isPlaying: boolean;
  isScrubbing: boolean;
  onOpenMoment: (moment: StoryMoment) => void;
}

/**
 * The popups on screen, and unseen the ones due in the next few seconds. Those load their pictures meanwhile, and a
 * picture that is gone is found out before its turn.
 */
export function Popups({ view, insets, plan, moments, frame, isPlaying, isScrubbing, onOpenMoment }: Props) {
  const { from, to, soonTo } = usePopupWindow(plan, frame);
  // Deferred, so that React prepares a coming popup in the gaps between frames. A scrub loads nothing that it passes.
  const preparedTo = Math.min(useDeferredValue(isScrubbing ? 0 : soonTo), soonTo);
  const byId = useMemo(() => new Map(moments.map((moment) => [moment.id, moment])), [moments]);
  const [goneIds, setGoneIds] = useState<ReadonlySet<string>>(new Set());
  const onGone = useCallback((id: string) => setGoneIds((known) => new Set(known).add(id)), []);
  const stage = useMemo(
    () => ({ camera: view.drawn, viewport: view.viewport, insets }),
    [view.drawn, view.viewport, insets],
  );

  return plan.popups.slice(from, Math.max(to, preparedTo)).map((popup) => {
    const isShown = popup.index < to;
    return (
      <Popup
        key={popup.index}
        plan={plan}
        popup={popup}
        stage={stage}
        camera={view.camera}
        byId={byId}
        goneIds={goneIds}
        isShown={isShown}
        isMoving={isShown && isPlaying && !isScrubbing}
        onOpenMoment={onOpenMoment}
        onGone={onGone}
        frame={frame}
      />
    );
  });
}
