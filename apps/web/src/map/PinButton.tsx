import type { MapPoint } from '@race-story/core';
import type { StoryMoment } from '@race-story/core/api';
import { Icon } from '../shared/Icon';
import { ICON_PLAY } from '../shared/icons';
import { momentTitle, placeLabel } from '../shared/momentLabels';

const KIND_ICONS = {
  photo: 'M3 8h4l2-3h6l2 3h4v11H3zm12 5a3 3 0 1 1-6 0 3 3 0 0 1 6 0',
  clip: ICON_PLAY,
  cheer: 'M4 5h16v11H10l-4 4v-4H4z',
};

interface PinButtonProps {
  /** In pixels. */
  at: MapPoint;
  moments: readonly StoryMoment[];
  onOpenMoment: (moment: StoryMoment) => void;
}

/** A pin for one or more moments. It opens the first. */
export function PinButton({ at, moments, onOpenMoment }: PinButtonProps) {
  const [first] = moments;
  if (!first) return null;
  const what = moments.length === 1 ? momentTitle(first) : `${moments.length} moments`;
  return (
    <button
      type="button"
      class="map-pin"
      style={{ left: at.x, top: at.y }}
      aria-label={`${what}, ${placeLabel(first)}`}
      onClick={() => onOpenMoment(first)}
    >
      <span>{moments.length === 1 ? <Icon path={KIND_ICONS[first.kind]} size={14} /> : moments.length}</span>
    </button>
  );
}
