import { useTranslation } from 'react-i18next';
import { Button, showFailure, showToast } from '../../components/common';
import { useRestorePurchases } from '../../hooks/queries/pro';

export function RestoreButton() {
  const { t } = useTranslation('pro', { keyPrefix: 'restore' });
  const restore = useRestorePurchases();
  // Awaited, because restoring a purchase can take this button off the screen.
  const run = () =>
    restore.mutateAsync().then((unlocked) => showToast(t(unlocked.length > 0 ? 'done' : 'none')), showFailure);
  return (
    <Button
      compact
      needsServer
      variant="quiet"
      label={t('action')}
      busy={restore.isPending}
      onPress={() => void run()}
    />
  );
}
