import type { Moment } from '@race-story/core/api';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, IconButton } from '../../components/common';
import { Thumbnail } from '../../components/moment/Thumbnail';
import { layout, palette } from '../../styles/theme';
import { flawOf, placeOf, type RacePlace, ruleOf, senderOf, titleOf } from '../../utils/momentWords';
import { styles, THUMBNAIL_SIZE } from './styles';

interface Props extends RacePlace {
  moment: Moment;
  canApprove: boolean;
  onOpen: (moment: Moment) => void;
  onApprove: (moments: Moment[]) => void;
}

/** The list reuses rows as it scrolls, so a row holds no state. */
export const MomentRow = memo(function MomentRow({ moment, canApprove, onOpen, onApprove, ...race }: Props) {
  const { t } = useTranslation('moments');
  const title = titleOf(moment);
  const place = placeOf(moment, race);
  const rule = t(`rule.${ruleOf(moment, race)}`);
  const flaw = flawOf(moment);
  const flawText = flaw && t(`flaw.${flaw}`);
  return (
    <View style={[layout.column, styles.slot]}>
      <View style={styles.row}>
        <Pressable
          role="button"
          aria-label={[title, moment.text, place, rule, flawText].filter(Boolean).join('. ')}
          onPress={() => onOpen(moment)}
          style={({ pressed }) => [styles.rowBody, pressed && layout.pressed]}
        >
          <Thumbnail kind={moment.kind} uri={moment.media?.thumbUrl} size={THUMBNAIL_SIZE} />
          <View style={layout.fill}>
            <AppText variant="strong" numberOfLines={1} style={layout.leftToRight}>
              {senderOf(moment)}
            </AppText>
            {moment.text ? (
              <AppText variant="small" color={palette.grey900} numberOfLines={3}>
                {moment.text}
              </AppText>
            ) : null}
            <AppText variant="captionStrong">{place}</AppText>
            <AppText variant="caption">{rule}</AppText>
            {flawText ? (
              <AppText variant="caption" color={flaw === 'failed' ? palette.redDeep : palette.navy} style={styles.flaw}>
                {flawText}
              </AppText>
            ) : null}
          </View>
        </Pressable>
        {moment.state === 'pending' && (
          <IconButton
            icon="checkmark"
            label={t('approveOne', { title })}
            disabled={!canApprove}
            onPress={() => onApprove([moment])}
            style={styles.tick}
          />
        )}
      </View>
    </View>
  );
});
