/* The player also needs map/map.css and shared/viewer.css, which the story page has. */
@import './stage.css';
@import './popups.css';
@import './controls.css';

.replay {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: 0;
  overflow: hidden;
  border: 0;
  text-align: start;
}

.replay-screen {
  display: flex;
  flex-direction: column;
  height: 100%;
  outline: 0;
  background: var(--white);
  color: var(--navy);
  -webkit-user-select: none;
  user-select: none;
  --focus: var(--navy);
}

.replay-head {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 env(safe-area-inset-left);
  background: var(--navy);
  color: var(--white);
  --focus: var(--lime);
}

.replay-title {
  display: flex;
  flex: 1 1 280px;
  align-items: center;
  min-width: 0;
  height: 52px;
  padding: 0 var(--space-xs);
}

.replay-title h2 {
  flex: 1;
  padding: 0 var(--space-xs);
  overflow: hidden;
  color: inherit;
  font-size: var(--text-md);
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.replay-title .button {
  flex: none;
  min-height: var(--target);
  margin: 0 var(--space-xs);
  padding: 0 var(--space-lg);
}

/* A fixed box on a layer of its own: counting lays out and repaints nothing else. */
.replay-figures {
  display: flex;
  flex: 1 1 360px;
  align-items: center;
  max-width: 560px;
  height: 56px;
  margin: 0 auto;
  contain: strict;
  will-change: transform;
}

.replay-figure {
  flex: 1 1 0;
  min-width: 0;
  line-height: 1.3;
  text-align: center;
  white-space: nowrap;
}

.replay-figure + .replay-figure {
  border-left: 1px solid var(--navy-soft);
}

.replay-figure:first-child {
  flex-grow: 1.25;
}

.replay-figure dt {
  color: var(--grey-300);
  font-size: clamp(10px, 3vw, 12px);
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.replay-figure dd {
  font-size: clamp(15px, 4.8vw, 22px);
  font-weight: 600;
}

.replay-figure:first-child dd {
  color: var(--lime);
}

.replay-figure b {
  display: inline-block;
  width: 0.63em;
  font-weight: inherit;
}

.replay-figure small {
  font-size: 12px;
  font-weight: 400;
}
