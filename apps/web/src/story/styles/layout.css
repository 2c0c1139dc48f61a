:root {
  --page-width: 68rem;
  --gutter: max(var(--space-lg), env(safe-area-inset-left), env(safe-area-inset-right));
}

.caps {
  font-size: var(--text-xs);
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.card {
  overflow: hidden;
  border-radius: var(--radius-card);
  background: var(--white);
  box-shadow: var(--shadow-card);
}

.card > .course-map {
  border-radius: 0;
}

.card > .profile {
  padding-bottom: var(--space-xs);
}

.card summary:focus-visible {
  outline-offset: -3px;
}

.empty {
  padding: var(--space-xxl);
  border: 2px dashed var(--grey-300);
  border-radius: var(--radius-card);
  color: var(--grey-600);
  text-align: center;
}

.sample-note {
  padding: var(--space-sm) var(--gutter);
  background: var(--navy-deep);
  color: var(--white);
  font-size: var(--text-xs);
  text-align: center;
}

.tabs {
  position: sticky;
  top: 0;
  z-index: 2;
  display: flex;
  overflow-x: auto;
  border-bottom: 1px solid var(--grey-200);
  background: var(--white);
}

.tabs a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 48px;
  padding: 0 var(--space-sm);
  outline-offset: -3px;
  color: var(--grey-600);
  font-size: var(--text-sm);
  text-decoration: none;
  white-space: nowrap;
}

.tabs a:active {
  background-color: var(--grey-100);
}

.tabs [aria-current='true'] {
  background: linear-gradient(90deg, var(--lime), var(--navy)) bottom / 48px 3px no-repeat;
  color: var(--navy);
  font-weight: 700;
}

.section {
  max-width: 40rem;
  margin: 0 auto;
  padding: var(--space-xxxl) var(--gutter) 0;
  scroll-margin-top: var(--space-xxxl);
}

.section-head {
  margin-bottom: var(--space-lg);
}

.section-head h2 {
  font-size: var(--text-xxl);
}

.section-head p {
  color: var(--grey-600);
  font-size: var(--text-sm);
}

.story-foot {
  display: grid;
  justify-items: center;
  margin-top: 48px;
  padding: var(--space-xxxl) var(--gutter) calc(var(--space-xxl) + env(safe-area-inset-bottom));
  background: var(--grey-50);
  color: var(--grey-600);
  font-size: var(--text-sm);
  text-align: center;
}

.story-foot .icon {
  vertical-align: -2px;
}

.story-mark {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  margin-bottom: var(--space-md);
  color: var(--navy);
  font-size: var(--text-md);
  font-weight: 600;
}

@media (min-width: 60em) {
  :root {
    --gutter: var(--space-xxl);
  }

  /* Everything is in view side by side, so there is nothing to jump between. */
  .tabs {
    display: none;
  }

  .story-body {
    display: grid;
    grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
    align-items: start;
    max-width: var(--page-width);
    margin: 0 auto;
  }

  .section {
    width: 100%;
    max-width: var(--page-width);
    padding-top: 48px;
  }

  .section-head {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: var(--space-lg);
  }

  /* The map keeps the timeline company. The splits come into view when the timeline ends. */
  .story-course {
    position: sticky;
    top: calc(-1 * var(--space-xxl));
  }
}
