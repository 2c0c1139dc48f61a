import { formatDuration, scrubberFraction, scrubberMarks, scrubberTime } from '@race-story/core';
import { useLayoutEffect, useMemo, useRef } from 'preact/hooks';
import { moveTo } from '../map/motion';
import { useSize } from '../map/useSize';
import type { Playback } from './Playback';
import { scrubHandlers } from './scrubbing';

/**
 * The bar is drawn by hand, so that it moves by transforms alone. An invisible range input lies over it for the
 * keyboard and for screen readers. Its values are seconds, except where a long finish-line sequence is squeezed.
 */
export function Scrubber({ playback }: { playback: Playback }) {
  const { plan } = playback;
  const box = useRef<HTMLDivElement>(null);
  const fill = useRef<HTMLSpanElement>(null);
  const thumb = useRef<HTMLSpanElement>(null);
  const input = useRef<HTMLInputElement>(null);
  const width = useSize(box)?.width ?? 0;
  const marks = useMemo(() => scrubberMarks(plan, width), [plan, width]);
  const totalSec = plan.totalMs / 1000;

  useLayoutEffect(() => {
    let spokenSec = NaN;
    return playback.watch(() => {
      const { ms } = playback.frame;
      const fraction = scrubberFraction(plan, ms);
      moveTo(thumb.current, fraction * width, 0);
      moveTo(fill.current, (fraction - 1) * width, 0);
      const seconds = playback.running ? Math.floor(ms / 1000) : ms / 1000;
      if (!input.current || seconds === spokenSec) return;
      spokenSec = seconds;
      input.current.valueAsNumber = fraction * totalSec;
      input.current.setAttribute('aria-valuetext', `${formatDuration(seconds)} of ${formatDuration(totalSec)}`);
    });
  }, [playback, plan, width, totalSec]);

  return (
    <div ref={box} class="replay-scrubber" {...scrubHandlers(playback, (fraction) => scrubberTime(plan, fraction))}>
      <input
        ref={input}
        type="range"
        aria-label="Position in the replay"
        min={0}
        max={totalSec}
        step="any"
        onInput={({ currentTarget }) => {
          if (!playback.held) playback.seek(scrubberTime(plan, currentTarget.valueAsNumber / totalSec));
        }}
      />
      <span class="replay-track">
        <span ref={fill} />
      </span>
      <svg class="replay-marks" aria-hidden="true">
        <path d={marks.map((fraction) => `M${(fraction * width).toFixed(1)} 0h0`).join('')} />
      </svg>
      <span ref={thumb} class="replay-thumb" />
    </div>
  );
}
