import type { ReplayPlan } from '@race-story/core';
import type { Race, StoryMoment } from '@race-story/core/api';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, IconButton } from '../../components/common';
import { useSize } from '../../components/map/useSize';
import { layout, palette } from '../../styles/theme';
import { EndCard } from './EndCard';
import { Figures } from './Figures';
import { useBrowserControls } from './hooks/useBrowserControls';
import { usePlayback } from './hooks/usePlayback';
import { useQuietQueries } from './hooks/useQuietQueries';
import { useReplayMusic } from './hooks/useReplayMusic';
import { MomentViewer } from './MomentViewer';
import { MusicPicker } from './MusicPicker';
import { ReplayMap } from './ReplayMap';
import { ReplayProfile } from './ReplayProfile';
import { Scrubber } from './Scrubber';
import { clearOf, styles } from './styles';

/** Under this height, as on a phone on its side, the map needs the room that the profile would take. */
const SHORT_SCREEN = 600;

interface Props {
  race: Race;
  plan: ReplayPlan;
  moments: readonly StoryMoment[];
}

/** The replay itself, over the whole screen. */
export function Player({ race, plan, moments }: Props) {
  const { t } = useTranslation('replay');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [viewport, onLayout] = useSize();
  const [profileChoice, setProfileChoice] = useState<boolean | null>(null);
  const [dialog, setDialog] = useState<{ shows: StoryMoment | 'music'; resumes: boolean } | null>(null);

  useQuietQueries();
  const playback = usePlayback(plan);
  const { frame, phase, isPlaying, isScrubbing, actions } = playback;
  const music = useReplayMusic(race, plan, playback);
  const fullScreen = useBrowserControls(actions, isFocused && !dialog);

  const openMoment = useCallback(
    (moment: StoryMoment) => {
      actions.pause();
      setDialog({ shows: moment, resumes: isPlaying });
    },
    [actions, isPlaying],
  );
  const chooseMusic = () => {
    actions.pause();
    setDialog({ shows: 'music', resumes: false });
  };
  const closeDialog = () => {
    if (dialog?.resumes) actions.play();
    setDialog(null);
  };
  const leave = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Races'));

  const isShort = window.height < SHORT_SCREEN;
  const isWide = window.width > window.height;
  const hasProfile = plan.track.eleM !== null;
  const showsProfile = hasProfile && (profileChoice ?? !isShort);
  return (
    <View role="main" style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[isWide && styles.wideHead, clearOf({ ...insets, bottom: 0 })]}>
        <View style={[styles.bar, isWide && layout.fill]}>
          <IconButton icon="close" label={t('close')} color={palette.white} onPress={leave} />
          <AppText role="heading" variant="strong" color={palette.white} numberOfLines={1} style={layout.fill}>
            {race.name}
          </AppText>
          {phase === 'finale' && (
            <Button compact variant="accent" label={t('skip')} onPress={() => actions.seekTo(plan.totalMs)} />
          )}
          <IconButton icon="musical-notes" label={t('music.choose')} color={palette.white} onPress={chooseMusic} />
          {fullScreen && (
            <IconButton
              icon={fullScreen.isOn ? 'contract' : 'expand'}
              label={t(fullScreen.isOn ? 'leaveFullScreen' : 'fullScreen')}
              color={palette.white}
              onPress={fullScreen.toggle}
            />
          )}
        </View>
        <View style={isWide && layout.fill}>
          <Figures plan={plan} frame={frame} />
        </View>
      </View>

      <View
        testID="replay-stage"
        onLayout={onLayout}
        style={[styles.stage, { marginLeft: insets.left, marginRight: insets.right }]}
      >
        {viewport && (
          <ReplayMap
            viewport={viewport}
            plan={plan}
            moments={moments}
            frame={frame}
            isPlaying={isPlaying}
            isScrubbing={isScrubbing}
            onOpenMoment={openMoment}
          />
        )}
        {phase === 'ended' && (
          <EndCard raceName={race.name} plan={plan} moments={moments} isWide={isWide} onPlayAgain={actions.play} />
        )}
      </View>

      <View style={clearOf({ ...insets, top: 0 })}>
        {showsProfile && <ReplayProfile plan={plan} frame={frame} scrub={actions.scrub} />}
        <View style={styles.controls}>
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'pause' : 'play')}
            onPress={actions.toggle}
            style={styles.playButton}
          />
          <Scrubber plan={plan} frame={frame} actions={actions} />
          {music && (
            <IconButton
              icon={music.isMuted ? 'volume-mute' : 'volume-high'}
              label={t(music.isMuted ? 'unmute' : 'mute')}
              color={palette.white}
              onPress={music.toggle}
            />
          )}
          {hasProfile && (
            <IconButton
              icon={showsProfile ? 'chevron-down' : 'analytics'}
              label={t(showsProfile ? 'hideProfile' : 'showProfile')}
              color={palette.white}
              onPress={() => setProfileChoice(!showsProfile)}
            />
          )}
        </View>
      </View>

      {dialog?.shows === 'music' && <MusicPicker race={race} onClose={closeDialog} />}
      {dialog && dialog.shows !== 'music' && (
        <MomentViewer moment={dialog.shows} timeZone={race.timeZone} onClose={closeDialog} />
      )}
    </View>
  );
}
