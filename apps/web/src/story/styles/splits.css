.pace-chart {
  padding: var(--space-lg) var(--space-lg) 0;
  color: var(--grey-500);
}

.pace-bars {
  display: block;
  width: 100%;
  height: 96px;
  margin-top: var(--space-md);
  border-bottom: 1px solid var(--grey-300);
  fill: var(--navy-soft);
}

.pace-bars .fastest {
  fill: var(--lime);
}

.splits summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 52px;
  padding: 0 var(--space-lg);
  color: var(--navy);
  font-size: var(--text-sm);
  font-weight: 600;
  list-style: none;
  cursor: pointer;
}

.splits summary::-webkit-details-marker {
  display: none;
}

.splits summary:active {
  opacity: 0.7;
}

.splits[open] summary .icon {
  transform: scaleY(-1);
}

.splits table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--text-sm);
  text-align: right;
}

.splits thead {
  color: var(--grey-500);
}

.splits :is(th, td) {
  padding: var(--space-sm) var(--space-lg);
  border-top: 1px solid var(--grey-100);
}

.splits th {
  font-weight: 600;
}

.splits th:first-child {
  text-align: left;
}

.splits .fastest {
  background: var(--lime-tint);
  font-weight: 600;
}
