.tone-done {
  --tone: var(--green);
  --tone-tint: var(--green-tint);
}

.tone-busy {
  --tone: var(--navy-soft);
  --tone-tint: var(--white);
}

.tone-problem {
  --tone: var(--red-deep);
  --tone-tint: var(--red-tint);
}

.tone-busy .upload-status .icon,
.pill.tone-busy .icon {
  animation: spin 1.2s linear infinite;
}

.pill-place {
  position: fixed;
  z-index: 2;
  inset: max(var(--space-xs), env(safe-area-inset-top)) var(--space-md) auto;
  pointer-events: none;
}

.pill {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  max-width: 34rem;
  margin: auto;
  padding: var(--space-xs) var(--space-lg);
  border: 2px solid var(--tone);
  border-radius: 32px;
  background: var(--tone-tint);
  box-shadow: var(--shadow-card);
  color: var(--tone);
  animation: drop 0.15s ease-out;
}

.pill span {
  flex: none;
  font-size: var(--text-sm);
  font-weight: 600;
}

.pill p {
  flex: 1;
  min-height: 40px;
  align-content: center;
  color: var(--grey-700);
  font-size: var(--text-sm);
  line-height: 1.25;
}

.pill strong {
  display: block;
  color: var(--navy);
  font-size: var(--text-lg);
}

.sheet {
  width: 100%;
  max-width: 36rem;
  max-height: 92%;
  margin: auto auto 0;
  padding: 0;
  border: 0;
  border-radius: var(--radius-popup) var(--radius-popup) 0 0;
  color: var(--grey-700);
  animation: rise 0.2s ease-out;
}

.sheet::backdrop {
  background: rgb(8 29 44 / 60%);
}

.sheet-body {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  padding: var(--space-xxl) var(--space-lg) calc(var(--space-xxl) + env(safe-area-inset-bottom));
  text-align: center;
}

.sheet h2 {
  font-size: var(--text-xl);
}

.sheet-problem {
  color: var(--red-deep);
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

@keyframes drop {
  from {
    transform: translateY(-100%);
  }
}

@keyframes rise {
  from {
    transform: translateY(100%);
  }
}
