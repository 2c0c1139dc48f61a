.top-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  min-height: 60px;
  padding: 0 max(var(--space-lg), env(safe-area-inset-left));
  background: var(--white);
}

.top-bar-brand {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--navy);
  font-size: var(--text-lg);
  font-weight: 700;
}

.title-band {
  padding: var(--space-md) var(--space-lg);
  background: var(--lime);
  color: var(--navy);
  text-align: center;
}

.title-band h1 {
  font-size: var(--text-xl);
  text-wrap: balance;
}

.title-band p {
  font-size: var(--text-sm);
}

/* A column of reading width. */
.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  max-width: 36rem;
  margin: 0 auto;
  padding: var(--space-xxl) var(--space-lg) calc(var(--space-xxxl) + env(safe-area-inset-bottom));
}

.notice {
  display: grid;
  justify-items: center;
  gap: var(--space-lg);
  max-width: 26rem;
  margin: 0 auto;
  padding: 14vh var(--space-xxl) var(--space-xxxl);
  color: var(--grey-600);
  text-align: center;
}

.notice h1 {
  font-size: var(--text-xxl);
  text-wrap: balance;
}

.notice-icon {
  display: grid;
  place-items: center;
  width: 80px;
  height: 80px;
  border-radius: 50%;
  background: var(--lime);
  color: var(--navy);
}

/* A link that stands alone, large enough for a thumb. */
.text-link {
  display: inline-flex;
  align-items: center;
  min-height: var(--target);
  padding: 0 var(--space-sm);
}

.text-link:active {
  opacity: 0.6;
}

.topic h2 {
  margin-bottom: var(--space-xs);
  font-size: var(--text-lg);
}

.topic p {
  color: var(--grey-700);
}
