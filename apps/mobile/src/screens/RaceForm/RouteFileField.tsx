import { formatBytes } from '@race-story/core';
import { GpxError } from '@race-story/core/gpx';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { AppText, Card, Icon, IconBadge, IconButton, Notice } from '../../components/common';
import { RaceFigures } from '../../components/race/RaceFigures';
import { layout, palette } from '../../styles/theme';
import { RouteSketch } from './RouteSketch';
import { styles } from './styles';
import type { RouteFile, useRouteFile } from './useRouteFile';

interface Props {
  routeFile: ReturnType<typeof useRouteFile>;
  /** The race already has a route, which a file would replace. */
  hasRoute: boolean;
}

/** A dashed box that becomes a preview of the chosen route. */
export function RouteFileField({ routeFile: { file, isReading, error, pick, remove }, hasRoute }: Props) {
  const { t } = useTranslation('raceForm', { keyPrefix: 'file' });
  const problem = error instanceof GpxError ? error : error && { message: t('unreadable'), hint: null };
  return (
    <View style={styles.group}>
      {file && !isReading ? (
        <RoutePreview file={file} onRemove={remove} />
      ) : (
        <Pressable
          role="button"
          disabled={isReading}
          onPress={pick}
          style={({ pressed }) => [styles.dropBox, problem && styles.wrongBox, pressed && layout.pressed]}
        >
          {isReading ? (
            <ActivityIndicator color={palette.navy} aria-hidden />
          ) : (
            <Icon name="cloud-upload-outline" size={36} />
          )}
          <AppText variant="strong" centred>
            {t(isReading ? 'reading' : hasRoute ? 'replace' : 'choose')}
          </AppText>
          <AppText variant="small" centred>
            {t('source')}
          </AppText>
        </Pressable>
      )}
      {problem && <Notice tone="error" title={problem.message} message={problem.hint} />}
      {(hasRoute || !(file || problem)) && (
        <AppText variant="small" centred>
          {t(hasRoute ? 'replaceNote' : 'later')}
        </AppText>
      )}
    </View>
  );
}

function RoutePreview({ file, onRemove }: { file: RouteFile; onRemove: () => void }) {
  const { t } = useTranslation('raceForm', { keyPrefix: 'file' });
  return (
    <Card>
      <View style={layout.row}>
        <IconBadge name="document-outline" size={40} />
        <View style={layout.fill}>
          <AppText variant="smallStrong" numberOfLines={1}>
            {file.name}
          </AppText>
          <AppText variant="caption">{formatBytes(file.sizeBytes)}</AppText>
        </View>
        <IconButton icon="close-circle" color={palette.red} label={t('remove')} onPress={onRemove} />
      </View>
      <RouteSketch line={file.outline} />
      <RaceFigures of={file.route} show={['distanceM', 'elevationGainM']} />
    </Card>
  );
}
