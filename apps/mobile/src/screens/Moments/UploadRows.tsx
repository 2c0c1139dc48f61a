import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, IconButton, ProblemText } from '../../components/common';
import { Thumbnail } from '../../components/moment/Thumbnail';
import { dropUpload, type OwnUpload, retryUpload, useOwnUploads } from '../../store/ownUploads';
import { layout } from '../../styles/theme';
import { styles, THUMBNAIL_SIZE } from './styles';

/** The owner's own photos and clips, from choosing them until the server has them. */
export function UploadRows({ raceId }: { raceId: string }) {
  return useOwnUploads(({ uploads }) => uploads)
    .filter((upload) => upload.raceId === raceId)
    .map((upload) => <UploadRow key={upload.key} upload={upload} />);
}

function UploadRow({ upload }: { upload: OwnUpload }) {
  const { t } = useTranslation(['moments', 'common']);
  const { media, status, percent, problem } = upload;
  const name = media.name ?? t(`yours.${media.kind}`);
  const step = status === 'waiting' ? 'waiting' : percent < 100 ? 'sending' : 'cleaning';
  return (
    <View style={[layout.column, styles.slot]}>
      <View style={styles.row}>
        <View style={styles.rowBody}>
          <Thumbnail
            kind={media.kind}
            uri={media.kind === 'photo' && status !== 'refused' ? media.uri : null}
            size={THUMBNAIL_SIZE}
          />
          <View style={layout.fill}>
            <AppText variant="smallStrong" numberOfLines={1}>
              {name}
            </AppText>
            {problem ? (
              <ProblemText>{problem}</ProblemText>
            ) : (
              <>
                <AppText variant="small">{t(`own.${step}`, { percent })}</AppText>
                <View style={styles.progress}>
                  <View style={[styles.progressDone, { width: `${status === 'sending' ? percent : 0}%` }]} />
                </View>
              </>
            )}
            {status === 'failed' && (
              <Button
                compact
                needsServer
                variant="outline"
                label={t('common:retry')}
                onPress={() => retryUpload(upload)}
                style={styles.retry}
              />
            )}
          </View>
        </View>
        {status !== 'sending' && (
          <IconButton icon="close" label={t('own.remove', { name })} onPress={() => dropUpload(upload)} />
        )}
      </View>
    </View>
  );
}
