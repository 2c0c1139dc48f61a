.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  margin: 0;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom) env(safe-area-inset-left);
  border: 0;
  background: var(--navy-deep);
  color: var(--white);
  --focus: var(--lime);
}

.viewer[open] {
  display: flex;
  flex-direction: column;
}

html:has(.viewer[open]) {
  overflow: hidden;
}

.viewer-head,
.viewer-foot {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-sm) var(--space-md) var(--space-lg);
}

.viewer-head p {
  flex: 1;
  min-width: 0;
  color: var(--grey-300);
  font-size: var(--text-sm);
}

.viewer-head strong {
  display: block;
  color: var(--white);
  font-size: var(--text-md);
}

.viewer-stage {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 0;
}

.viewer-stage img,
.viewer-stage video {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.viewer-cheer,
.viewer-message {
  max-width: 40rem;
  max-height: 100%;
  margin: auto;
  padding: var(--space-xxl);
  overflow-y: auto;
  text-align: center;
}

.viewer-cheer {
  color: var(--lime);
  font-size: var(--text-xxl);
  font-weight: 600;
  white-space: pre-line;
}

.viewer-caption {
  max-height: 25%;
  padding: var(--space-md) var(--space-lg) 0;
  overflow-y: auto;
  text-align: center;
}

.viewer-foot {
  flex-wrap: wrap;
}

.viewer-paging {
  display: flex;
  align-items: center;
  margin-left: auto;
  font-size: var(--text-sm);
}
