import { formatMetres, PIN_GAP_PX, profilePins } from '@race-story/core';
import { useRef } from 'preact/hooks';
import { Icon } from '../shared/Icon';
import { ICON_DOWN } from '../shared/icons';
import type { CourseMapProps } from './CourseMap';
import { PinButton } from './PinButton';
import { ProfileAxis, ProfileDrawing } from './ProfileDrawing';
import { useProfile } from './useProfile';
import { useSize } from './useSize';

const SERVER_SIZE = { width: 326, height: 104 };

/** The collapsible elevation profile, with pins for the moments. Draws nothing for a route with no heights. */
export function HeightProfile({ line, moments, onOpenMoment }: Omit<CourseMapProps, 'mapUrl'>) {
  const box = useRef<HTMLDivElement>(null);
  const size = useSize(box);
  const profile = useProfile(line, size ?? SERVER_SIZE);
  if (!profile) return null;

  const { series, shape } = profile;
  const range = `${formatMetres(series.lowestM)} to ${formatMetres(series.highestM)}`;
  return (
    <details class="profile" open>
      <summary>
        <strong>Elevation</strong>
        <span>{range}</span>
        <Icon path={ICON_DOWN} />
      </summary>
      <div ref={box} class="profile-chart">
        <ProfileDrawing shape={shape} label={`Elevation profile, from ${range}`} />
        {size &&
          profilePins(series, shape.scale, moments, PIN_GAP_PX).map((pin) => (
            <PinButton key={pin.distM} at={pin} moments={pin.moments} onOpenMoment={onOpenMoment} />
          ))}
      </div>
      <ProfileAxis shape={shape} />
    </details>
  );
}
