import { replayFrameAt, type ReplayFrame, type ReplayPlan } from '@race-story/core';
import { Watchable } from '../map/watch';

/** A replay's clock. It follows real time, so a slow phone drops frames and still takes as long as a fast one. */
export class Playback extends Watchable {
  frame: ReplayFrame;
  playing = false;
  /** A finger is on the scrubber or the profile. Time stands still, and goes on afterwards if it was playing. */
  held = false;
  /** Counts the times that the clock was set, started or stopped, as opposed to running on. */
  jumps = 0;
  private animationFrame = 0;

  constructor(readonly plan: ReplayPlan) {
    super();
    this.frame = replayFrameAt(plan, 0);
  }

  get running(): boolean {
    return this.playing && !this.held;
  }

  play(): void {
    this.playing = true;
    this.seek(this.frame.phase === 'ended' ? 0 : this.frame.ms);
  }

  pause(): void {
    this.playing = false;
    this.seek(this.frame.ms);
  }

  toggle(): void {
    if (this.playing) this.pause();
    else this.play();
  }

  hold(held: boolean, ms = this.frame.ms): void {
    this.held = held;
    this.seek(ms);
  }

  seek(ms: number): void {
    cancelAnimationFrame(this.animationFrame);
    this.jumps += 1;
    const fromMs = Math.max(ms, 0);
    const startedAt = performance.now();
    const show = (atMs: number) => {
      this.frame = replayFrameAt(this.plan, atMs);
      if (this.frame.phase === 'ended' && this.running) this.playing = false;
      // A frame's timestamp can be a little earlier than the tap that it follows.
      if (this.running)
        this.animationFrame = requestAnimationFrame((now) => show(fromMs + Math.max(now - startedAt, 0)));
      this.changed();
    };
    show(fromMs);
  }
}
