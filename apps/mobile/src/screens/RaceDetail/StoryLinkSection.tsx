import type { Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { Button, ConfirmedButton, Notice, Section, showFailure, showToast } from '../../components/common';
import { useChangeLink } from '../../hooks/queries/races';
import { layout } from '../../styles/theme';
import { linkStatus, missingForStory } from '../../utils/raceStatus';
import { LinkBox } from './LinkBox';

export function StoryLinkSection({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail');
  const navigation = useNavigation();
  const link = useChangeLink(race.id);
  const missing = missingForStory(race);
  const status = linkStatus(race);
  const { shareUrl } = race;

  const publish = () =>
    link.mutate('publish', { onSuccess: () => showToast(t('story.publishedToast')), onError: showFailure });

  async function revoke() {
    await link.mutateAsync('revoke');
    showToast(t('story.revokedToast'));
  }

  if (missing) {
    return (
      <Section icon="link-outline" title={t('story.title')} about={t(`story.needs.${missing}`)}>
        <Button
          compact
          needsServer
          variant="outline"
          label={t(`next.${missing}.action`)}
          onPress={() => navigation.navigate('RaceForm', { raceId: race.id })}
        />
      </Section>
    );
  }

  return (
    <Section icon="link-outline" title={t('story.title')} about={t(`story.${status}`)}>
      {shareUrl ? (
        <>
          <LinkBox url={shareUrl} name={t('story.name')} words={t('story.words', { name: race.name })} />
          <View style={layout.buttons}>
            <Button
              compact
              variant="quiet"
              icon="open-outline"
              label={t('story.open')}
              onPress={() => void Linking.openURL(shareUrl).catch(showFailure)}
              style={layout.sharedButton}
            />
            <ConfirmedButton
              icon="close-circle-outline"
              label={t('story.revoke')}
              title={t('story.revokeTitle')}
              message={t('story.revokeMessage')}
              action={revoke}
              style={layout.sharedButton}
            />
          </View>
        </>
      ) : (
        <Button
          needsServer
          label={t(status === 'revoked' ? 'story.renew' : 'story.publish')}
          busy={link.isPending}
          onPress={publish}
        />
      )}
      {race.counts.pending > 0 && <Notice message={t('story.pending', { count: race.counts.pending })} />}
    </Section>
  );
}
