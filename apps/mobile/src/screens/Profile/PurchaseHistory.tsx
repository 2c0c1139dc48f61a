import { formatMoney, formatRaceDate } from '@race-story/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, QueryView, Section } from '../../components/common';
import { usePurchases } from '../../hooks/queries/pro';
import { layout } from '../../styles/theme';
import { toCalendarDay } from '../../utils/calendar';
import { RestoreButton } from '../Pro/RestoreButton';
import { styles } from './styles';

export function PurchaseHistory() {
  const { t } = useTranslation('profile', { keyPrefix: 'purchases' });
  const purchases = usePurchases();
  return (
    <Section icon="receipt-outline" title={t('title')} about={purchases.data?.length === 0 ? t('none') : undefined}>
      <QueryView query={purchases}>
        {(list) =>
          list.map(({ id, raceName, createdAt, status, amountMinor, currency }) => (
            <View key={id} accessible style={[layout.row, styles.purchase]}>
              <View style={layout.fill}>
                <AppText variant="smallStrong">{raceName}</AppText>
                <AppText variant="caption">
                  {formatRaceDate(toCalendarDay(new Date(createdAt)))} · {t(`status.${status}`)}
                </AppText>
              </View>
              <AppText variant="strong">{formatMoney(amountMinor, currency)}</AppText>
            </View>
          ))
        }
      </QueryView>
      <RestoreButton />
    </Section>
  );
}
