/* The button is disabled only for the instant before the script arrives, and should not flash. */
.replay-launch > .button:disabled {
  opacity: 1;
}

.replay-launch > p {
  margin-top: var(--space-sm);
  font-size: var(--text-sm);
  text-align: center;
}
