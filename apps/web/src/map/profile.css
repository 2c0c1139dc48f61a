.profile {
  padding: 0 var(--space-lg);
}

.profile summary {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 48px;
  color: var(--navy);
  font-size: var(--text-sm);
  list-style: none;
  cursor: pointer;
}

.profile summary::-webkit-details-marker {
  display: none;
}

.profile summary:active {
  opacity: 0.7;
}

.profile summary span {
  flex: 1;
  color: var(--grey-600);
}

.profile[open] summary .icon {
  transform: scaleY(-1);
}

.profile-chart {
  position: relative;
  height: 104px;
}

.profile-drawing,
.profile-axis {
  display: block;
  width: 100%;
  height: 100%;
}

.profile-drawing path {
  vector-effect: non-scaling-stroke;
}

.profile-area {
  fill: var(--route-blue);
  fill-opacity: 0.22;
}

.profile-tick {
  stroke: var(--grey-400);
  stroke-opacity: 0.3;
}

.profile-line {
  fill: none;
  stroke: var(--route-blue);
  stroke-linejoin: round;
  stroke-width: 2;
}

.profile-axis {
  height: 24px;
  fill: var(--grey-600);
  font-size: 12px;
  text-anchor: middle;
}
