.button,
.icon-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  cursor: pointer;
  touch-action: manipulation;
  transition:
    transform 0.1s,
    opacity 0.1s;
}

.button {
  gap: var(--space-sm);
  min-height: 48px;
  padding: var(--space-sm) var(--space-xl);
  border: 2px solid transparent;
  border-radius: var(--radius-button);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button-wide {
  width: 100%;
}

.button-primary {
  background: var(--navy);
  color: var(--white);
}

.button-lime {
  background: var(--lime);
  color: var(--navy);
}

.button-outline {
  border-color: var(--navy);
  background: var(--white);
  color: var(--navy);
}

.button-danger {
  background: var(--red);
  color: var(--white);
}

.icon-button {
  flex: none;
  width: var(--target);
  height: var(--target);
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
}

.button:active,
.icon-button:active {
  opacity: 0.8;
  transform: scale(0.97);
}

.icon-button:active {
  background: rgb(128 128 128 / 25%);
}

.button:disabled,
.icon-button:disabled {
  opacity: 0.5;
  cursor: default;
}
