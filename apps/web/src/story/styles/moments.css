.tiles {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  column-gap: 2px;
}

.tile a {
  position: relative;
  display: block;
  background: var(--grey-100);
}

.tile a:active {
  opacity: 0.8;
}

/* The picture would cover an outline on the link itself. */
.tile a:focus-visible img {
  outline: 4px solid var(--lime);
  outline-offset: -4px;
}

.tile-shape {
  display: block;
  width: 100%;
}

.tiles .tile-shape {
  aspect-ratio: 1;
}

/* An odd one out fills its row. */
.tiles > :first-child:nth-last-child(odd) {
  grid-column: span 2;
}

.tiles > :first-child:nth-last-child(odd) .tile-shape {
  aspect-ratio: 3 / 2;
}

.tile img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: 50% 35%;
}

.tile-play {
  position: absolute;
  bottom: var(--space-sm);
  left: var(--space-sm);
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xs) var(--space-md) var(--space-xs) var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--navy);
  color: var(--white);
  font-size: var(--text-sm);
  font-weight: 600;
}

.tile-play .icon,
.milestone-start .icon {
  fill: currentcolor;
}

.tile figcaption {
  padding: var(--space-sm) var(--space-md);
  color: var(--grey-700);
  font-size: var(--text-sm);
}

.story figcaption bdi {
  color: var(--navy);
  font-weight: 600;
}

.cheer {
  padding: var(--space-md) var(--space-lg);
  background: var(--lime-tint);
  color: var(--navy);
}

/* Stacked accents would otherwise spill over the neighbours. */
.cheer blockquote {
  overflow: hidden;
  white-space: pre-line;
}

.cheer figcaption {
  margin-top: var(--space-xs);
  font-size: var(--text-sm);
}

.moment-card .cheer + .cheer {
  border-top: 2px solid var(--white);
}

.wall {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 16rem), 1fr));
  gap: var(--space-md);
}

.wall:not(:last-child) {
  margin-bottom: var(--space-md);
  content-visibility: auto;
  contain-intrinsic-height: auto 8000px;
}

.wall .cheer {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  padding: var(--space-xl);
  border-radius: var(--radius-popup) var(--radius-popup) var(--radius-popup) var(--space-xs);
  content-visibility: auto;
  contain-intrinsic-height: auto 90px;
}

.wall blockquote {
  font-size: var(--text-lg);
  font-weight: 600;
  line-height: 1.4;
}

.wall figcaption {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: var(--space-md);
  margin-top: var(--space-md);
}

.wall figcaption bdi {
  color: inherit;
}

/* Five colours in turn never line up in two, three or four columns. */
.wall .cheer:nth-child(5n + 1) {
  background: var(--navy);
  color: var(--white);
}

.wall .cheer:nth-child(5n + 3) {
  background: var(--grey-100);
}

.wall .cheer:nth-child(5n + 4) {
  background: var(--lime);
}
