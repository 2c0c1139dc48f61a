import { formatMoney } from '@race-story/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Notice, QueryView, Screen, ScrollBody, showToast, StatusView } from '../../components/common';
import { usePrice, usePurchase } from '../../hooks/queries/pro';
import { useRace } from '../../hooks/queries/races';
import { failureMessage, toFailure } from '../../services/api/failure';
import { BenefitsCard } from './BenefitsCard';
import { RestoreButton } from './RestoreButton';
import { TestPaymentSheet } from './TestPaymentSheet';

export function Checkout({ raceId }: { raceId: string }) {
  const { t } = useTranslation(['pro', 'common']);
  const navigation = useNavigation();
  const race = useRace(raceId);
  const price = usePrice(raceId);
  const purchase = usePurchase(raceId);
  const isSold = price.data?.billing !== 'unavailable';
  const amount = price.data && isSold ? formatMoney(price.data.amountMinor, price.data.currency) : undefined;

  const pay = () =>
    purchase.mutate(undefined, {
      onSuccess: (outcome) => {
        if (outcome !== 'paid') return;
        showToast(t('paid'), { detail: race.data?.shareUrl ? t('newLink') : undefined });
        navigation.goBack();
      },
    });

  const failure = purchase.error && toFailure(purchase.error);
  const footer = (
    <>
      {purchase.data === 'failed' && <Notice tone="error" message={t('declined')} />}
      {failure && (
        <Notice
          tone="error"
          title={failure.message}
          message={failure.code === 'unreachable' ? t('unconfirmed') : null}
        />
      )}
      {!isSold && <Notice message={t('unavailable')} />}
      {amount ? (
        <Button needsServer label={t('pay', { price: amount })} busy={purchase.isPending} onPress={pay} />
      ) : null}
      {!price.data && price.error && <Notice tone="error" message={failureMessage(price.error)} />}
      {!price.data && (
        <Button
          variant="outline"
          label={t(price.error ? 'common:retry' : 'common:loading')}
          busy={price.isFetching}
          onPress={() => void price.refetch()}
        />
      )}
    </>
  );

  return (
    <Screen title={t('title')} footer={race.data?.isPro === false && footer}>
      <QueryView query={race}>
        {({ name, isPro, shareUrl }) =>
          isPro ? (
            <StatusView
              icon="star"
              title={t('owned.title')}
              message={t('owned.message')}
              action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <ScrollBody>
              {isSold && shareUrl && <Notice icon="link-outline" message={t('replacesLink')} />}
              <BenefitsCard raceName={name} price={amount} />
              {isSold && !shareUrl && <Notice icon="link-outline" message={t('replacesFutureLink')} />}
              <RestoreButton />
            </ScrollBody>
          )
        }
      </QueryView>
      <TestPaymentSheet />
    </Screen>
  );
}
