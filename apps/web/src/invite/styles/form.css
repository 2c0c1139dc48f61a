/* The fonts weigh as much as the page and its script together, so they wait until the page works. */
body:not(.live) {
  font-family: 'Poppins fallback', system-ui, sans-serif;
}

.guest-column {
  padding-block: var(--space-lg);
}

.guest-intro {
  color: var(--grey-700);
  text-align: center;
  text-wrap: balance;
}

.guest-foot {
  padding: 0 var(--space-lg) calc(var(--space-lg) + env(safe-area-inset-bottom));
  color: var(--grey-600);
  font-size: var(--text-sm);
  text-align: center;
}

.sample-tag {
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--navy);
  color: var(--lime);
  font-size: var(--text-sm);
  font-weight: 600;
  text-align: center;
}

.field {
  position: relative;
  font-size: var(--text-lg);
  --edge: var(--grey-500);
}

.field:focus-within {
  --edge: var(--navy);
}

.field:has([aria-invalid='true']) {
  --edge: var(--red);
}

.field input,
.field textarea {
  display: block;
  width: 100%;
  padding: 15px var(--space-lg) 15px 46px;
  border: 1px solid var(--edge);
  border-radius: var(--radius-card);
  background: var(--white);
  color: inherit;
  outline: 1px solid transparent;
  outline-offset: 0;
  scroll-margin: 6rem;
}

.field textarea {
  min-height: calc(3em + 32px);
  max-height: 45vh;
  resize: none;
  field-sizing: content;
}

.field :focus,
.field [aria-invalid='true'] {
  outline: 2px solid var(--edge);
  outline-offset: -1px;
}

.field label {
  position: absolute;
  top: 16px;
  left: 43px;
  padding: 0 var(--space-xs);
  color: var(--grey-600);
  pointer-events: none;
  transition:
    top 0.12s,
    font-size 0.12s;
}

.field :is(:focus, :not(:placeholder-shown)) + label {
  top: -0.75em;
  background: var(--white);
  color: var(--navy);
  font-size: var(--text-sm);
  font-weight: 600;
}

.field > .icon {
  position: absolute;
  top: calc(6px + 0.75em);
  left: var(--space-lg);
  color: var(--edge);
  pointer-events: none;
}

.field-note {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-md);
  padding: 0 var(--space-xs);
}

.field-note p:not(:empty) {
  padding-top: var(--space-xs);
  color: var(--red-deep);
  font-size: var(--text-md);
}

.counter {
  margin-left: auto;
  padding-top: var(--space-xs);
  color: var(--grey-600);
  font-size: var(--text-sm);
}

.counter-over {
  color: var(--red-deep);
  font-weight: 600;
}

.picker {
  position: relative;
  margin-bottom: var(--space-xs);
}

.picker input {
  position: absolute;
  z-index: 1;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.picker-face {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  padding: var(--space-lg);
  border: 2px dashed var(--navy);
  border-radius: var(--radius-card);
  background: var(--lime-tint);
  text-align: center;
  transition: transform 0.1s;
}

.picker :active + .picker-face {
  background: var(--lime);
  transform: scale(0.98);
}

.picker :focus-visible + .picker-face {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}

.picker-icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  border-radius: 50%;
  background: var(--navy);
  color: var(--lime);
}

.picker label {
  color: var(--navy);
  font-size: var(--text-xl);
  font-weight: 600;
}

.picker p {
  color: var(--grey-700);
  font-size: var(--text-sm);
  text-wrap: balance;
}

.cheer-form {
  display: grid;
  gap: var(--space-sm);
}

.cheer-form > .button {
  min-height: 56px;
  margin-top: var(--space-xs);
  font-size: var(--text-lg);
}

.ideas {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8.5rem, 100%), 1fr));
  gap: var(--space-sm);
}

.ideas button {
  min-height: var(--target);
  padding: var(--space-xs);
  border: 1px solid var(--grey-300);
  border-radius: 22px;
  background: var(--grey-50);
  color: var(--navy);
  font-size: var(--text-sm);
  cursor: pointer;
  touch-action: manipulation;
}

.ideas button:active {
  background: var(--lime);
}

@media (min-width: 36em) {
  .ideas {
    grid-template-columns: 1fr 1fr;
  }
}
