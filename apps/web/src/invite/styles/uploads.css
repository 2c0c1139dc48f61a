.uploads {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  margin-top: var(--space-sm);
  outline: 0;
}

.uploads > h2 {
  font-size: var(--text-lg);
}

.uploads ul {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  padding: 0;
  list-style: none;
}

.uploads-note,
.manage {
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--grey-50);
  color: var(--grey-600);
  text-align: center;
}

.uploads-note .button {
  margin-top: var(--space-md);
}

.upload {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  padding: var(--space-md);
  border: 1px solid var(--grey-100);
  border-radius: var(--radius-card);
  box-shadow: var(--shadow-card);
}

.upload.tone-problem {
  border-color: var(--red);
}

.thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 60px;
  height: 60px;
  overflow: hidden;
  border-radius: var(--radius-button);
  background: var(--grey-100);
  color: var(--navy);
}

.thumbnail-cheer {
  background: var(--lime);
}

.thumbnail img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.upload-body {
  flex: 1 1 7rem;
  min-width: 0;
}

.upload-title {
  text-transform: capitalize;
  color: var(--navy);
  font-weight: 600;
}

/* Clipped, because stacked accents can otherwise paint over the cards around. */
.upload-cheer {
  overflow: hidden;
  white-space: pre-line;
}

.upload-note {
  color: var(--grey-600);
  font-size: var(--text-sm);
}

.upload-status {
  display: flex;
  gap: var(--space-xs);
  color: var(--tone);
  font-size: var(--text-sm);
  font-weight: 600;
}

.upload-foot .upload-status {
  font-size: var(--text-md);
}

.upload-status .icon {
  margin-top: calc(0.75em - 9px);
}

.upload-delete {
  display: grid;
  justify-items: center;
  min-width: 56px;
  min-height: var(--target);
  margin-left: auto;
  padding: var(--space-xs);
  border: 0;
  border-radius: var(--radius-button);
  background: none;
  color: var(--grey-700);
  font-size: var(--text-sm);
  cursor: pointer;
}

.upload-delete:active {
  background: var(--red-tint);
}

.upload-foot {
  display: grid;
  gap: var(--space-sm);
  width: 100%;
}

.upload progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--grey-200);
  appearance: none;
}

.upload ::-webkit-progress-bar {
  background: none;
}

.upload ::-webkit-progress-value {
  background: var(--navy);
}

.upload ::-moz-progress-bar {
  background: var(--navy);
}

.manage {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: var(--space-sm) var(--space-md);
}

.manage p {
  width: 100%;
  font-size: var(--text-sm);
}
