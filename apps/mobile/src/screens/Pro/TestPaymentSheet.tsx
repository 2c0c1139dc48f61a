import { formatMoney } from '@race-story/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components/common';
import { useTestSheet } from '../../services/billing/testSheet';

/** Stands in for a store's payment sheet. */
export function TestPaymentSheet() {
  const { t } = useTranslation(['pro', 'common']);
  const open = useTestSheet((sheet) => sheet.open);
  useEffect(() => () => useTestSheet.getState().open?.answer('cancelled'), []);
  if (!open) return null;

  const { price, answer } = open;
  return (
    <Sheet
      visible
      icon="flask-outline"
      title={t('test.title')}
      message={t('test.message')}
      onClose={() => answer('cancelled')}
    >
      <Button
        label={t('test.pay', { price: formatMoney(price.amountMinor, price.currency) })}
        onPress={() => answer('paid')}
      />
      <Button variant="outline" label={t('test.decline')} onPress={() => answer('failed')} />
      <Button variant="quiet" label={t('common:cancel')} onPress={() => answer('cancelled')} />
    </Sheet>
  );
}
