import { MUSIC_TRACKS, type MusicTrackId } from '@race-story/core';
import type { Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, Button, Icon, IconButton, Notice, Sheet } from '../../components/common';
import { useChangeRace } from '../../hooks/queries/races';
import { useOffline } from '../../hooks/useOffline';
import { toFailure } from '../../services/api/failure';
import { useMusic, type MusicCue } from '../../services/audio';
import { layout, palette } from '../../styles/theme';
import { styles } from './styles';

type Track = (typeof MUSIC_TRACKS)[number];

interface ChoiceProps {
  title: string;
  isChosen: boolean;
  isLocked: boolean;
  onChoose: () => void;
  children?: ReactNode;
}

function Choice({ title, isChosen, isLocked, onChoose, children }: ChoiceProps) {
  const icon = isChosen ? 'radio-button-on' : isLocked ? 'lock-closed-outline' : 'radio-button-off';
  return (
    <View style={[styles.track, isChosen && styles.chosenTrack]}>
      <Pressable
        role="radio"
        aria-label={title}
        aria-checked={isChosen}
        disabled={isLocked}
        onPress={onChoose}
        style={({ pressed }) => [styles.trackChoice, pressed && layout.pressed]}
      >
        <Icon name={icon} size={22} color={isChosen ? palette.navy : palette.grey500} />
        <AppText variant="strong" style={layout.fill}>
          {title}
        </AppText>
      </Pressable>
      {children}
    </View>
  );
}

/** Lets anyone listen to the tracks, and the owner of a Pro race choose one or none. */
export function MusicPicker({ race, onClose }: { race: Race; onClose: () => void }) {
  const { t } = useTranslation('replay');
  const navigation = useNavigation();
  const isOffline = useOffline();
  const change = useChangeRace(race.id);
  const [preview, setPreview] = useState<{ track: Track; cue: MusicCue } | 'failed' | null>(null);
  const heard = preview === 'failed' ? null : preview;
  const onFailure = useCallback(() => setPreview('failed'), []);
  useMusic({ track: heard?.track ?? null, cue: heard?.cue ?? null, onFailure });

  const savedId = race.isPro ? race.musicTrackId : null;
  const chosenId = change.isPending ? change.variables.musicTrackId : savedId;
  const choice = (musicTrackId: MusicTrackId | null) => ({
    isChosen: musicTrackId === chosenId,
    isLocked: !race.isPro || isOffline,
    // One save at a time, or a slow one could land last and undo a later choice.
    onChoose: () => !change.isPending && change.mutate({ musicTrackId }),
  });
  const getPro = () => {
    onClose();
    navigation.navigate('Pro', { raceId: race.id });
  };

  return (
    <Sheet
      visible
      title={t('music.title')}
      message={t(!race.isPro ? 'music.needsPro' : isOffline ? 'music.offline' : 'music.message')}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t('music.title')} style={styles.tracks}>
        <Choice title={t('music.none')} {...choice(null)} />
        {MUSIC_TRACKS.map((track) => {
          const isHeard = heard?.track === track;
          return (
            <Choice key={track.id} title={track.title} {...choice(track.id)}>
              <IconButton
                icon={isHeard ? 'stop' : 'play'}
                label={t(isHeard ? 'music.stop' : 'music.listen', { title: track.title })}
                onPress={() => setPreview(isHeard ? null : { track, cue: { fromMs: 0, givenAt: Date.now() } })}
              />
            </Choice>
          );
        })}
      </View>
      {preview === 'failed' && <Notice tone="error" message={t('music.unplayable')} />}
      {change.isError && <Notice tone="error" message={toFailure(change.error).message} />}
      {race.isPro ? (
        <Button label={t('music.done')} busy={change.isPending} onPress={onClose} />
      ) : (
        <Button label={t('music.getPro')} variant="accent" needsServer onPress={getPro} />
      )}
    </Sheet>
  );
}
