import { useTranslation } from 'react-i18next';
import { failureMessage } from '../../services/api/failure';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends SheetProps {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  confirmDisabled?: boolean;
  busy?: boolean;
  /** A failure of the confirmed action. It is shown here, because a toast would lie under the sheet. */
  error?: unknown;
}

export function ConfirmSheet(props: Props) {
  const { confirmLabel, cancelLabel, onConfirm, confirmDisabled, busy, error, children, ...sheet } = props;
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {children}
      {error ? <Notice tone="error" message={failureMessage(error)} /> : null}
      <Button
        variant={sheet.danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={busy}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
}
