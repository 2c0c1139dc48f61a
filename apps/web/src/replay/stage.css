.replay-stage {
  flex: 1;
  contain: strict;
}

.replay-stage .map-layer {
  will-change: transform;
}

.map-casing.replay-ahead {
  stroke: var(--white);
  stroke-width: 8;
}

.map-line.replay-ahead {
  stroke: var(--route-ahead);
  stroke-width: 5;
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

.replay-end p + h3 {
  margin: var(--space-md) 0 var(--space-sm);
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

@media (max-height: 480px) {
  .replay-end section {
    width: 520px;
    padding: var(--space-md) var(--space-xl);
  }

  .replay-result {
    font-size: var(--text-xxxl);
  }

  .replay-end p + h3 {
    margin: var(--space-xs) 0;
    padding-top: var(--space-xs);
  }

  .replay-end .button {
    margin-top: var(--space-sm);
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
