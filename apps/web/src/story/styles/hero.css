.story .title-band {
  padding: var(--space-lg) var(--gutter);
}

.story .title-band h1 {
  max-width: var(--page-width);
  margin: 0 auto 2px;
  font-size: clamp(var(--text-xl), 0.9rem + 2.6vw, 2.5rem);
}

.hero {
  background: radial-gradient(ellipse 90% 55% at 50% 22%, var(--navy-soft), transparent) var(--navy);
  color: var(--white);
  --focus: var(--white);
}

.hero-inner {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  max-width: 30rem;
  margin: 0 auto;
  padding: var(--space-lg) var(--gutter) var(--space-xxl);
}

.hero-result {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xl);
  padding-top: var(--space-sm);
}

.hero dl {
  text-align: center;
}

.hero dt {
  color: var(--grey-300);
}

.hero-time dd {
  /* The longest time has nine characters, and must stay on one line. */
  font-size: min(4rem, 16vw);
  font-weight: 700;
  letter-spacing: -0.01em;
  line-height: 1.1;
  white-space: nowrap;
}

.hero-figures {
  display: flex;
  flex-wrap: wrap;
  row-gap: var(--space-md);
  overflow: hidden;
}

/* The hairline of the first in each row falls outside, and is clipped. */
.hero-figures > div {
  flex: 1 1 auto;
  padding: 0 var(--space-xs);
  box-shadow: -1px 0 rgb(255 255 255 / 20%);
  white-space: nowrap;
}

.hero-figures dt {
  letter-spacing: 0.04em;
}

.hero-figures dd {
  font-size: var(--text-xl);
  font-weight: 700;
}

.hero-figures small {
  font-size: var(--text-sm);
  font-weight: 400;
}

.hero .replay-launch > .button {
  min-height: 56px;
  font-size: var(--text-lg);
}

.hero .replay-launch > .button .icon {
  fill: currentcolor;
}

/* On a short screen the drawing gives way, so that the result and the button stay in view. */
.art {
  width: 100%;
  max-height: max(150px, 100vh - 500px);
  overflow: visible;
}

.art path {
  fill: none;
  stroke: var(--lime);
  stroke-linecap: round;
  stroke-linejoin: round;
}

.art-halo {
  stroke-opacity: 0.16;
  stroke-width: 10;
}

.art-line {
  stroke-dasharray: 1;
  stroke-width: 3.5;
  animation: draw-route 1.4s ease-out;
}

@keyframes draw-route {
  from {
    stroke-dashoffset: 1;
  }
}

.art circle {
  stroke: var(--white);
  stroke-width: 2.5;
}

.art-start {
  fill: var(--green);
}

.art-finish {
  fill: var(--navy);
}

.art-photo {
  fill: var(--navy-soft);
  transition: transform 0.15s;
}

.art-photo:hover {
  transform: scale(1.1);
}

.art-photo:active {
  transform: scale(0.95);
}

@media (min-width: 44em) {
  .hero {
    background: radial-gradient(ellipse 45% 90% at 68% 50%, var(--navy-soft), transparent) var(--navy);
  }

  .hero-inner {
    display: flex;
    flex-direction: row-reverse;
    align-items: center;
    justify-content: center;
    gap: 5vw;
    max-width: var(--page-width);
    padding-block: var(--space-xxxl);
  }

  .hero-result {
    flex: 0 1 26rem;
    gap: var(--space-xxl);
  }

  .hero-time dd {
    font-size: min(5.5rem, 7vw);
  }

  .hero-figures dd {
    font-size: var(--text-xxl);
  }

  .art {
    flex: 1 1 20rem;
    min-width: 0;
    max-height: 60vh;
  }
}
