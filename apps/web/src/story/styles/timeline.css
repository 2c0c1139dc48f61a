/* A stop clips what it paints, so the list reaches into the gutters to leave room for the cards' shadows. */
.timeline {
  --rail: 30px;
  margin: 0 calc(-1 * var(--space-lg));
}

.timeline ol {
  padding: 0;
  list-style: none;
}

.timeline ol:not(:last-child) {
  content-visibility: auto;
  contain-intrinsic-height: auto 8000px;
}

.stop {
  position: relative;
  padding: var(--space-xs) var(--space-lg) var(--space-xl) 56px;
  background: linear-gradient(var(--navy-soft) 0 0) calc(var(--rail) - 1px) 0 / 2px 100% no-repeat;
  content-visibility: auto;
  contain-intrinsic-height: auto 120px;
}

.stop-media {
  contain-intrinsic-height: auto 310px;
}

ol:first-child > .stop:first-child {
  background-position-y: var(--space-lg);
}

ol:last-child > .stop:last-child {
  background-size: 2px var(--space-lg);
}

.stop-head {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: var(--space-sm);
  margin-bottom: var(--space-sm);
  color: var(--grey-600);
  font-size: var(--text-xs);
}

.stop-head h3 {
  font-size: var(--text-md);
  line-height: 1.5;
}

.stop-head::before {
  content: '';
  position: absolute;
  top: calc(0.75rem - 4px);
  left: calc(var(--rail) - 8px);
  width: 16px;
  height: 16px;
  border: 3px solid var(--navy);
  border-radius: 50%;
  background: var(--lime);
  box-shadow: 0 0 0 3px var(--white);
}

.milestone-dot {
  position: absolute;
  top: var(--space-lg);
  left: calc(var(--rail) - 15px);
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  border-radius: 50%;
  background: var(--navy);
  box-shadow: 0 0 0 3px var(--white);
  color: var(--white);
}

.milestone-start .milestone-dot {
  background: var(--green);
}

.milestone-card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  background: var(--grey-100);
  box-shadow: none;
  color: var(--navy);
}

.milestone-card h3 {
  font-size: var(--text-lg);
}

.milestone-card p {
  font-size: var(--text-sm);
}

.milestone-card strong {
  font-size: var(--text-xl);
  font-weight: 700;
}

.milestone-finish .milestone-card {
  background: var(--navy);
  color: var(--white);
}

.milestone-finish h3 {
  color: inherit;
}

.milestone-finish strong {
  color: var(--lime);
  font-size: var(--text-xxl);
}
