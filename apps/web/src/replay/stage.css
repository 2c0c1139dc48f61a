.replay-stage {
  flex: 1;
  contain: strict;
}

/* Each drawing has a layer of its own, so the growing trail repaints neither the ground nor the marks. */
.replay-stage .map-layer,
.replay-stage .map-drawing {
  will-change: transform;
}

.map-casing.replay-ahead {
  stroke: var(--white);
  stroke-width: 8;
}

.map-line.replay-ahead {
  stroke: var(--route-blue);
  stroke-opacity: 0.5;
}

.map-casing.replay-spots {
  stroke-width: 10;
}

.map-line.replay-spots {
  stroke: var(--lime);
  stroke-width: 7;
}

.map-line.replay-tail {
  stroke: url('#replay-tail');
}

.replay-dot {
  position: absolute;
  top: -10px;
  left: -10px;
  width: 20px;
  height: 20px;
  border: 3px solid var(--white);
  border-radius: 50%;
  background: radial-gradient(closest-side, var(--lime) 55%, var(--navy) 62%);
  box-shadow:
    0 1px 4px rgb(15 42 63 / 60%),
    0 0 0 7px rgb(213 218 40 / 40%);
  pointer-events: none;
  will-change: transform;
}

.replay-burst {
  position: absolute;
  inset: -56px;
  border: 10px solid var(--lime);
  border-radius: 50%;
  opacity: 0;
  animation: replay-burst 0.9s ease-out 2;
}

@keyframes replay-burst {
  from {
    opacity: 1;
    transform: scale(0.1);
  }
}

.replay-unseen {
  position: absolute;
  inset: auto var(--space-lg) var(--space-lg);
  color: var(--grey-600);
  font-size: var(--text-sm);
  text-align: center;
}

.replay-end {
  position: absolute;
  inset: 0;
  z-index: 2;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: var(--space-md);
  background: rgb(238 242 238 / 55%);
  animation: replay-appear 0.5s;
}

.replay-end section {
  display: flex;
  flex-direction: column;
  width: 320px;
  max-height: 100%;
  padding: var(--space-xl);
  overflow-y: auto;
  border-radius: var(--radius-popup);
  background: var(--navy);
  box-shadow: 0 12px 32px rgb(15 42 63 / 35%);
  color: var(--white);
  text-align: center;
  animation: replay-rise 0.5s ease-out;
  --focus: var(--lime);
}

.replay-end h3 {
  color: var(--grey-300);
  font-size: var(--text-xs);
  font-weight: 400;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.replay-race {
  font-weight: 600;
}

.replay-credits {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  min-height: 5em;
  margin-top: var(--space-md);
  padding-top: var(--space-lg);
  border-top: 1px solid var(--navy-soft);
}

.replay-result {
  color: var(--lime);
  font-size: min(var(--text-hero), 14vw);
  font-weight: 700;
  line-height: 1.2;
}

.replay-end ul {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-xs);
  min-height: 1.9em;
  padding: 0;
  overflow-y: auto;
  font-size: var(--text-sm);
  list-style: none;
}

.replay-end li {
  padding: 2px 10px;
  border-radius: var(--radius-card);
  background: var(--navy-soft);
}

.replay-end .button {
  flex: none;
  margin-top: var(--space-lg);
}

/* On its side, a phone has the names beside the result. */
@media (max-height: 480px) and (min-width: 560px) {
  .replay-end section:has(.replay-credits) {
    display: grid;
    grid-template: 1fr auto / 1fr 1.3fr;
    column-gap: var(--space-xl);
    width: 640px;
  }

  .replay-credits {
    grid-area: 1 / 2 / 3;
    justify-content: center;
    margin: 0;
    padding: 0 0 0 var(--space-xl);
    border-top: 0;
    border-left: 1px solid var(--navy-soft);
    contain: size;
  }
}

@keyframes replay-appear {
  from {
    opacity: 0;
  }
}

@keyframes replay-rise {
  from {
    transform: translateY(32px);
  }
}
