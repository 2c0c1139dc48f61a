/* Inlined into every page by render/document.tsx, after the variables made from core's tokens. */
@import './fonts.css';
@import './frame.css';
@import './buttons.css';

:root {
  --target: 44px;
  --focus: var(--navy);
  --shadow-card: 0 1px 2px rgb(15 42 63 / 8%), 0 4px 16px rgb(15 42 63 / 8%);
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--white);
  color: var(--grey-900);
  font:
    400 var(--text-md) / 1.5 Poppins,
    'Poppins fallback',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3 {
  color: var(--navy);
  line-height: 1.25;
}

strong {
  font-weight: 600;
}

a {
  color: var(--navy-soft);
  text-underline-offset: 3px;
}

button,
input,
textarea {
  font: inherit;
}

:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: 2px;
}

[hidden] {
  display: none !important;
}

.icon {
  flex: none;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation-duration: 0s !important;
    transition-duration: 0s !important;
  }
}
