import { Icon } from '../../shared/Icon';
import { ICON_CHECK } from '../../shared/icons';
import { isUnderWay } from '../outbox/entry';
import type { UploadsState } from '../state/GuestUploads';
import { percent } from '../state/uploadRows';
import { ICON_ALERT, ICON_SPINNER } from './icons';

interface PillContent {
  tone: 'done' | 'busy' | 'problem';
  title: string;
  note?: string;
}

export const TONE_ICONS = { done: ICON_CHECK, busy: ICON_SPINNER, problem: ICON_ALERT };

function describe({ news, entries }: UploadsState): PillContent | null {
  const underWay = entries.filter(isUnderWay);
  const unsent = underWay.filter(({ parcel }) => !parcel.momentId).length;
  const stay = 'Keep this page open';

  if (news?.type === 'added') {
    const thanks = underWay.length > 0 ? `Thank you! ${stay}` : 'Thank you!';
    return { tone: 'done', title: 'Added', note: unsent > 0 ? `${unsent} more on the way` : thanks };
  }
  if (news?.type === 'deleted') return { tone: 'done', title: 'Deleted' };
  if (news && entries.some((entry) => entry.parcel.id === news.parcelId && !isUnderWay(entry))) {
    return { tone: 'problem', title: 'That didn’t go', note: 'The list below says why' };
  }
  if (unsent > 0) return { tone: 'busy', title: unsent > 1 ? `${unsent} on the way…` : 'On its way…', note: stay };
  return underWay.length > 0 ? { tone: 'busy', title: 'Full size following…', note: stay } : null;
}

/** The toast at the top. It is the one place that says "Added", and says it only when the server has the moment. */
export function StatusPill({ state }: { state?: UploadsState }) {
  const content = state && describe(state);
  const moving = state?.entries.find(({ status, parcel }) => status === 'sending' && parcel.file);
  return (
    <div class="pill-place" role="status">
      {content && (
        <div key={content.tone} class={`pill tone-${content.tone}`}>
          <Icon path={TONE_ICONS[content.tone]} size={24} />
          <p>
            <strong>{content.title}</strong> {content.note}
          </p>
          {/* The list has the same figure. Here a screen reader would announce its every change. */}
          {moving && content.tone !== 'problem' && <span aria-hidden="true">{percent(moving.progress)}</span>}
        </div>
      )}
    </div>
  );
}
