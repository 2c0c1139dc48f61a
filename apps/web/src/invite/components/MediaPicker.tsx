import { CLIP_MAX_SECONDS } from '@race-story/core';
import { Icon } from '../../shared/Icon';
import type { Composer } from '../state/Composer';
import { FIELD_IDS } from './Field';
import { ICON_CAMERA } from './icons';

/** With only image and video types, Chrome on Android opens a picker with no camera. Any third type brings it back. */
const ACCEPTED_TYPES = 'image/*,video/*,android/allowCamera';

/** Empties the input, so that choosing the same file again is noticed. */
export function takeFiles(input: HTMLInputElement): File[] {
  const files = Array.from(input.files ?? []);
  input.value = '';
  return files;
}

/** The real input covers the whole box, so a tap, the keyboard and a dropped file all work with no script. */
export function MediaPicker({ composer }: { composer?: Composer }) {
  return (
    <div class="picker">
      <input
        id={FIELD_IDS.files}
        type="file"
        accept={ACCEPTED_TYPES}
        multiple
        aria-describedby="picker-hint"
        onChange={(event) => composer?.sendFiles(takeFiles(event.currentTarget))}
      />
      <div class="picker-face">
        <span class="picker-icon">
          <Icon path={ICON_CAMERA} size={30} />
        </span>
        <label for={FIELD_IDS.files}>Add photos or clips</label>
        <p id="picker-hint">From your camera or library. Clips up to {CLIP_MAX_SECONDS}&nbsp;seconds.</p>
      </div>
    </div>
  );
}
