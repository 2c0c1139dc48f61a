.replay-controls {
  padding: var(--space-sm) max(var(--space-md), env(safe-area-inset-right))
    max(var(--space-sm), env(safe-area-inset-bottom)) max(var(--space-md), env(safe-area-inset-left));
  overflow: hidden;
  background: var(--navy);
  color: var(--white);
  --focus: var(--white);
}

.replay-controls .profile-axis {
  fill: var(--grey-300);
}

.replay-profile {
  height: 80px;
  padding: 0 var(--space-sm);
}

.replay-heights,
.replay-scrubber {
  position: relative;
  cursor: pointer;
  touch-action: none;
}

.replay-heights {
  height: 58px;
  contain: layout size;
}

.replay-heights .profile-area {
  fill-opacity: 0.8;
}

.replay-heights .profile-line {
  stroke: var(--route-ahead);
}

/* Dims the part not yet run. It slides along with the dot, so the chart is never redrawn. */
.replay-veil {
  position: absolute;
  inset: 0;
  background: rgb(15 42 63 / 60%);
  pointer-events: none;
  will-change: transform;
}

.replay-heights .replay-dot {
  top: -8px;
  left: -8px;
  width: 16px;
  height: 16px;
  border-width: 2px;
  box-shadow: 0 1px 3px rgb(15 42 63 / 60%);
}

.replay-bar {
  display: flex;
  align-items: center;
}

.replay-bar > :first-child {
  width: 48px;
  height: 48px;
  background: var(--lime);
  color: var(--navy);
}

.replay-bar > :first-child .icon {
  fill: currentcolor;
  stroke-width: 1;
}

.replay-scrubber {
  flex: 1;
  height: var(--target);
  margin: 0 var(--space-md) 0 var(--space-xl);
  contain: layout size;
}

.replay-scrubber > * {
  position: absolute;
  pointer-events: none;
}

.replay-scrubber input {
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: inherit;
  pointer-events: auto;
  touch-action: none;
}

.replay-track {
  inset: 20px 0;
  overflow: hidden;
  background: var(--navy-soft);
}

.replay-track span {
  position: absolute;
  inset: 0;
  background: var(--lime);
  will-change: transform;
}

.replay-marks {
  top: 10px;
  width: 100%;
  height: 1px;
  overflow: visible;
  stroke: var(--lime);
  stroke-linecap: round;
  stroke-width: 5;
}

.replay-thumb {
  top: 13px;
  left: -9px;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: var(--white);
  will-change: transform;
}

.replay-scrubber:active .replay-thumb {
  box-shadow: 0 0 0 8px rgb(255 255 255 / 25%);
}

.replay-scrubber :focus-visible ~ .replay-thumb {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}
