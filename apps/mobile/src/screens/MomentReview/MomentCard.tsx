import type { Moment, Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Card, CornerTags, IconBadge, Notice } from '../../components/common';
import { layout } from '../../styles/theme';
import { flawOf, placeOf, ruleOf, titleOf } from '../../utils/momentWords';
import { MomentStage } from './MomentStage';
import { styles } from './styles';

const TONES = { pending: 'lime', approved: 'green', hidden: 'grey' } as const;

export function MomentCard({ race, moment, pendingCount }: { race: Race; moment: Moment; pendingCount: number }) {
  const { t } = useTranslation(['momentReview', 'moments']);
  const navigation = useNavigation();
  const [isUnloadable, setIsUnloadable] = useState(false);
  const flaw = flawOf(moment);
  const hasQueue = moment.state === 'pending' && pendingCount > 1;
  return (
    <Card flush>
      <View style={styles.tags}>
        <CornerTags
          left={{ label: t(`moments:state.${moment.state}`), tone: TONES[moment.state] }}
          right={hasQueue ? { label: t('left', { count: pendingCount }), tone: 'grey' } : undefined}
        />
      </View>
      <MomentStage moment={moment} onError={() => setIsUnloadable(true)} />
      <View style={styles.details}>
        <View>
          <AppText role="heading" aria-level={2} variant="heading">
            {titleOf(moment)}
          </AppText>
          {moment.media && moment.text ? <AppText>{moment.text}</AppText> : null}
        </View>
        {isUnloadable && <Notice tone="error" message={t('unloadable')} />}
        {flaw && (
          <Notice tone={flaw === 'failed' ? 'error' : 'info'} message={t(`flaw.${flaw}`, { name: moment.nickname })} />
        )}
        <View style={layout.row}>
          <IconBadge name="location-outline" size={40} />
          <View style={layout.fill}>
            <AppText variant="strong">{placeOf(moment, race)}</AppText>
            <AppText variant="small">{t(`reason.${ruleOf(moment, race)}`)}</AppText>
          </View>
        </View>
        {race.distanceM !== null && (
          <Button
            compact
            needsServer
            variant="outline"
            icon="move"
            label={t('move')}
            onPress={() => navigation.navigate('MoveMoment', { raceId: race.id, momentId: moment.id })}
          />
        )}
      </View>
    </Card>
  );
}
