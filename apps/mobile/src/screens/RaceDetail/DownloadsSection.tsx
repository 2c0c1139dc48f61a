import type { ExportJob, ExportKind, Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, IconButton, ProblemText, Section, showFailure } from '../../components/common';
import { useExports, useStartExport } from '../../hooks/queries/exports';
import { useOffline } from '../../hooks/useOffline';
import { startDownload } from '../../services/files/startDownload';
import { layout } from '../../styles/theme';
import { missingForStory } from '../../utils/raceStatus';
import { styles } from './styles';

export function DownloadsSection({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail');
  const navigation = useNavigation();
  return (
    <Section
      icon="download-outline"
      title={t('downloads.title')}
      about={race.isPro ? undefined : t('downloads.locked')}
    >
      {race.isPro ? (
        <Exports race={race} />
      ) : (
        <Button
          compact
          variant="outline"
          icon="star-outline"
          label={t('getPro')}
          onPress={() => navigation.navigate('Pro', { raceId: race.id })}
        />
      )}
    </Section>
  );
}

function Exports({ race }: { race: Race }) {
  const { t } = useTranslation('raceDetail', { keyPrefix: 'downloads' });
  const newestFirst = [...(useExports(race.id).data ?? [])].sort((a, b) => b.expiresAt.localeCompare(a.expiresAt));
  const kinds: ExportKind[] = missingForStory(race) ? ['zip'] : ['zip', 'poster'];
  return (
    <>
      {kinds.map((kind) => (
        <ExportRow key={kind} raceId={race.id} kind={kind} job={newestFirst.find((job) => job.kind === kind)} />
      ))}
      <AppText variant="caption">{t('expiry')}</AppText>
    </>
  );
}

function ExportRow({ raceId, kind, job }: { raceId: string; kind: ExportKind; job?: ExportJob }) {
  const { t } = useTranslation('raceDetail', { keyPrefix: 'downloads' });
  const start = useStartExport(raceId);
  const isOffline = useOffline();
  const make = () => start.mutate(kind, { onError: showFailure });
  const isWorking = job?.status === 'queued';
  const url = start.isPending ? null : job?.downloadUrl;

  return (
    <View style={styles.download}>
      <AppText variant="small">{t(`${kind}.about`)}</AppText>
      {url ? (
        <View style={layout.row}>
          <Button
            compact
            needsServer
            icon="download-outline"
            label={t(`${kind}.download`)}
            onPress={() => void startDownload(url).catch(showFailure)}
            style={layout.fill}
          />
          <IconButton icon="refresh-outline" label={t(`${kind}.again`)} disabled={isOffline} onPress={make} />
        </View>
      ) : (
        <Button
          compact
          needsServer
          variant="outline"
          label={isWorking ? t('working', { percent: Math.round(job.progress * 100) }) : t(`${kind}.make`)}
          busy={isWorking || start.isPending}
          onPress={make}
        />
      )}
      {job?.status === 'failed' && <ProblemText>{t('failed')}</ProblemText>}
    </View>
  );
}
