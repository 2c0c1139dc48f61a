.replay-popups,
.replay-popup {
  position: absolute;
  top: 0;
  left: 0;
}

.replay-card,
.replay-pointer,
.replay-spot {
  position: absolute;
}

/* Sizes inside a card are in em, and follow the font size that its placement gives it. */
.replay-card {
  z-index: 1;
  display: flex;
  flex-direction: column;
  padding: 0.25em 0.25em 0;
  border-radius: var(--radius-popup);
  background: var(--white);
  box-shadow:
    0 0 0 1px rgb(15 42 63 / 10%),
    0 4px 12px rgb(15 42 63 / 25%);
  contain: layout size style;
  will-change: transform, opacity;
}

.replay-pointer {
  height: 2px;
  margin-top: -1px;
  background: var(--navy);
  transform-origin: 0 50%;
}

.replay-spot {
  width: 12px;
  height: 12px;
  margin: -6px;
  border: 2px solid var(--navy);
  border-radius: 50%;
  background: var(--lime);
}

/* A popup makes its entrance only in play. While scrubbing it is simply there. */
.replay-entering .replay-card {
  animation: replay-pop 0.28s cubic-bezier(0.2, 0.9, 0.3, 1);
}

.replay-leaving > * {
  opacity: 0;
  transition: opacity 0.18s;
}

@keyframes replay-pop {
  from {
    opacity: 0.2;
    transform: scale(0.6);
  }
}

.replay-tiles {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 3px;
  min-height: 0;
}

.replay-tile {
  position: relative;
  flex: 1 1 0;
  min-width: 0;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-card);
  outline-offset: -3px;
  background: var(--grey-200);
  color: var(--navy);
  text-align: start;
  cursor: pointer;
  contain: strict;
}

.replay-columns-1 .replay-tile {
  flex-basis: 100%;
}

.replay-columns-2 .replay-tile {
  flex-basis: 40%;
}

.replay-tile:active {
  opacity: 0.8;
}

.replay-picture img,
.replay-picture video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  /* Faces are usually above the middle. */
  object-position: 50% 35%;
}

.replay-picture .icon {
  position: absolute;
  top: 6px;
  right: 6px;
  padding: 4px;
  border-radius: 50%;
  background: var(--navy);
  color: var(--white);
  fill: currentcolor;
}

.replay-nickname,
.replay-caption bdi {
  overflow: hidden;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.replay-nickname {
  flex: none;
  max-width: 100%;
  font-size: 0.75em;
}

.replay-picture .replay-nickname {
  position: absolute;
  bottom: 4px;
  left: 4px;
  max-width: calc(100% - 8px);
  padding: 0 0.6em;
  border-radius: var(--radius-pill);
  background: var(--navy);
  color: var(--white);
}

.replay-cheer {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  justify-content: center;
  padding: 0 0.625em;
  background: var(--lime-tint);
}

.replay-cheer .replay-nickname {
  font-weight: 400;
}

.replay-words {
  display: -webkit-box;
  flex: none;
  width: 100%;
  overflow: hidden;
  font-weight: 600;
  -webkit-box-orient: vertical;
}

.replay-alone .replay-words {
  text-align: center;
}

.replay-caption {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  gap: 0.5em;
  padding: 0 0.6em;
  font-size: 0.8125em;
}

.replay-caption span {
  flex: none;
  color: var(--grey-600);
}
