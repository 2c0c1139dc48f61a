@import './profile.css';

.map {
  position: relative;
  isolation: isolate;
  background: var(--map-ground);
  -webkit-user-select: none;
  user-select: none;
}

/* Unlike `hidden`, `clip` cannot be scrolled by a pin that takes the focus. Older browsers keep the first. */
.map,
.map-front {
  overflow: hidden;
  overflow: clip;
}

.course-map {
  height: 380px;
  border-radius: var(--radius-card);
}

@media (min-width: 720px) {
  .course-map {
    height: 480px;
  }
}

.map-grid,
.map-backdrop,
.map-front,
.map-surface,
.map-layer,
.map-drawing {
  position: absolute;
  inset: 0;
}

.map-grid {
  inset: 0 -64px -64px 0;
  background:
    linear-gradient(var(--map-grid) 1px, transparent 1px) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--map-grid) 1px, transparent 1px) 0 0 / 32px 32px;
  transform-origin: 0 0;
}

.map-backdrop {
  width: 100%;
  height: 100%;
  border: 0;
  transition: opacity 0.4s;
}

.map-backdrop[inert] {
  opacity: 0;
  pointer-events: none;
}

.map-surface {
  cursor: grab;
  touch-action: none;
}

.map-surface:active {
  cursor: grabbing;
}

.map-in-page {
  touch-action: pan-y;
}

.map-drawing {
  width: 100%;
  height: 100%;
  overflow: visible;
  pointer-events: none;
}

.map-terraces,
.map-casing,
.map-line {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.map-casing {
  stroke: var(--route-casing);
  stroke-width: 7;
}

.map-line {
  stroke: var(--route-blue);
  stroke-width: 4;
}

.map-km circle {
  fill: var(--white);
  stroke: var(--navy);
  stroke-width: 1.5;
}

.map-km text {
  fill: var(--navy);
  font-size: 11px;
  font-weight: 600;
  text-anchor: middle;
}

.map-start,
.map-finish circle {
  stroke: var(--white);
  stroke-width: 2.5;
}

.map-start {
  fill: var(--green);
}

.map-finish circle {
  fill: var(--navy);
}

.map-finish path {
  fill: var(--white);
  fill-rule: evenodd;
}

.map-pin {
  position: absolute;
  display: grid;
  place-items: center;
  width: var(--target);
  height: var(--target);
  margin: calc(var(--target) / -2);
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

.map-pin span {
  display: grid;
  place-items: center;
  min-width: 26px;
  height: 26px;
  padding: 0 3px;
  border: 2px solid var(--white);
  border-radius: var(--radius-pill);
  background: var(--lime);
  box-shadow: 0 1px 4px rgb(15 42 63 / 45%);
  color: var(--navy);
  font-size: 12px;
  font-weight: 600;
  line-height: 1;
  white-space: nowrap;
}

.map-pin:active span {
  transform: scale(0.88);
}

.map-controls {
  position: absolute;
  inset: auto var(--space-sm) var(--space-sm) var(--space-md);
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  pointer-events: none;
  --focus: var(--navy);
}

.map-scale {
  margin-bottom: var(--space-xs);
  border-bottom: 2px solid;
  color: var(--grey-700);
  font-size: 12px;
  text-shadow: 0 0 3px var(--white);
  white-space: nowrap;
}

.map-buttons {
  display: flex;
  border-radius: var(--radius-pill);
  background: var(--white);
  box-shadow: var(--shadow-card);
  color: var(--navy);
  pointer-events: auto;
}

.map-upright {
  flex-direction: column-reverse;
}
