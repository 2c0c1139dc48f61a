import { useState } from 'preact/hooks';
import { Button } from '../../shared/Button';

/** The secret rides in the fragment, which a browser never sends, so it reaches no log. */
export function ManageLink({ deviceSecret }: { deviceSecret: string }) {
  const url = `${location.origin}/invite/my-uploads#${deviceSecret}`;
  // A page on plain http has no clipboard, and a chat app's browser may refuse it.
  const [clipboard, setClipboard] = useState(navigator.clipboard ? 'ready' : 'missing');
  const copy = () =>
    navigator.clipboard.writeText(url).then(
      () => setClipboard('copied'),
      () => setClipboard('missing'),
    );

  return (
    <div class="manage">
      <p>
        This private link lets you delete these later from any phone or computer. Keep it to yourself.
        {clipboard === 'missing' && ' Press and hold it to copy it.'}
      </p>
      <a class="text-link" href={url}>
        Manage my uploads
      </a>
      {clipboard !== 'missing' && (
        <Button variant="outline" aria-live="polite" onClick={copy}>
          {clipboard === 'copied' ? 'Copied' : 'Copy link'}
        </Button>
      )}
    </div>
  );
}
