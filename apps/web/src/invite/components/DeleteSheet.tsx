import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import { Button } from '../../shared/Button';
import type { UploadRow } from '../state/uploadRows';
import { Thumbnail } from './UploadCard';

interface DeleteSheetProps {
  row: UploadRow;
  /** Rejects if the moment could not be deleted. */
  onDelete: () => Promise<void>;
  onKeep: () => void;
}

/** Rises from the bottom to ask before a deletion, and stays until the server has done it. */
export function DeleteSheet({ row, onDelete, onKeep }: DeleteSheetProps) {
  const dialog = useRef<HTMLDialogElement>(null);
  const [stage, setStage] = useState<'asking' | 'deleting' | 'failed'>('asking');
  useLayoutEffect(() => dialog.current?.showModal(), []);
  const close = () => dialog.current?.close();

  function confirm() {
    if (stage === 'deleting') return;
    setStage('deleting');
    onDelete().catch(() => setStage('failed'));
  }

  return (
    <dialog
      ref={dialog}
      class="sheet"
      aria-labelledby="sheet-title"
      onClose={onKeep}
      onClick={(event) => event.target === event.currentTarget && close()}
    >
      <div class="sheet-body">
        <Thumbnail row={row} />
        <h2 id="sheet-title">Delete this {row.kind}?</h2>
        <p>{row.onServer ? 'It goes for good, for you and for the runner.' : 'It won’t reach the runner.'}</p>
        {stage === 'failed' && (
          <p class="sheet-problem" role="alert">
            Couldn’t delete it. Check your signal and try again.
          </p>
        )}
        <Button wide variant="danger" onClick={confirm}>
          {stage === 'deleting' ? 'Deleting…' : 'Delete'}
        </Button>
        <Button wide variant="outline" autofocus onClick={close}>
          Keep it
        </Button>
      </div>
    </dialog>
  );
}
