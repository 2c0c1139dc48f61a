import { useEffect, useState } from 'preact/hooks';
import { Button } from '../../shared/Button';
import { Icon } from '../../shared/Icon';
import type { UploadRow } from '../state/uploadRows';
import { ICON_BIN, KIND_ICONS } from './icons';
import { TONE_ICONS } from './StatusPill';

export const cardId = (rowId: string) => `upload-${rowId}`;

function usePictureUrl(picture: UploadRow['picture']): string | null {
  const [url, setUrl] = useState<string | null>(null);
  useEffect(() => {
    if (!(picture instanceof Blob)) return;
    const objectUrl = URL.createObjectURL(picture);
    setUrl(objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [picture]);
  return picture instanceof Blob ? url : picture;
}

/** The kind's icon shows through until a picture has loaded over it. */
export function Thumbnail({ row }: { row: UploadRow }) {
  const url = usePictureUrl(row.picture);
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  return (
    <span class={`thumbnail thumbnail-${row.kind}`}>
      <Icon path={KIND_ICONS[row.kind]} size={26} />
      {url && url !== brokenUrl && <img src={url} alt="" loading="lazy" onError={() => setBrokenUrl(url)} />}
    </span>
  );
}

interface UploadCardProps {
  row: UploadRow;
  onRetry: () => void;
  onDelete: () => void;
}

export function UploadCard({ row, onRetry, onDelete }: UploadCardProps) {
  const { status } = row;
  const titleId = `${cardId(row.id)}-title`;
  // A problem takes a sentence to explain, so it gets the card's whole width.
  const isProblem = status.tone === 'problem';
  const statusLine = (
    <p class="upload-status">
      <Icon path={TONE_ICONS[status.tone]} size={18} />
      {status.label}
    </p>
  );
  return (
    <li id={cardId(row.id)} class={`upload tone-${status.tone}`}>
      <Thumbnail row={row} />
      <div class="upload-body">
        <p id={titleId} class={row.text ? 'upload-cheer' : 'upload-title'} dir="auto">
          {row.text ?? row.kind}
        </p>
        {row.caption && (
          <p class="upload-note">
            <bdi>{row.caption}</bdi>
          </p>
        )}
        {!isProblem && statusLine}
      </div>
      <button type="button" class="upload-delete" aria-describedby={titleId} onClick={onDelete}>
        <Icon path={ICON_BIN} />
        Delete
      </button>
      {(isProblem || status.note || status.progress !== undefined) && (
        <div class="upload-foot">
          {isProblem && statusLine}
          {status.note && <p class="upload-note">{status.note}</p>}
          {status.progress !== undefined && <progress value={status.progress} aria-label="Progress" />}
          {status.canRetry && (
            <Button wide aria-describedby={titleId} onClick={onRetry}>
              Try again
            </Button>
          )}
        </div>
      )}
    </li>
  );
}
