import type { Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, ScrollBody, Section } from '../../components/common';
import { missingForStory } from '../../utils/raceStatus';
import { DownloadsSection } from './DownloadsSection';
import { InviteLinkSection } from './InviteLinkSection';
import { StoryLinkSection } from './StoryLinkSection';

export function ShareTab({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail', { keyPrefix: 'cards' });
  const navigation = useNavigation();
  const hasStory = missingForStory(race) === null;
  return (
    <ScrollBody>
      {/* Before the race is run, the invite link is the one that matters. */}
      {!hasStory && <InviteLinkSection race={race} />}
      <StoryLinkSection race={race} />
      {hasStory && <InviteLinkSection race={race} />}
      {hasStory && (
        <Section icon="images-outline" title={t('title')} about={t('about')}>
          <Button
            compact
            variant="outline"
            label={t('action')}
            onPress={() => navigation.navigate('ShareCards', { raceId: race.id })}
          />
        </Section>
      )}
      <DownloadsSection race={race} />
    </ScrollBody>
  );
}
