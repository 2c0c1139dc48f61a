import type { OwnerRoute, Race } from '@race-story/core/api';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ChoiceChips,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  showFailure,
  showToast,
  StatusView,
} from '../../components/common';
import { WithRoute } from '../../components/race/WithRoute';
import { useMoments } from '../../hooks/queries/moments';
import { useRace } from '../../hooks/queries/races';
import { useRouteLines } from '../../hooks/queries/route';
import { useOffline } from '../../hooks/useOffline';
import type { ScreenProps } from '../../navigation/routes';
import { exportCard } from '../../services/cards/exportCard';
import { CARD_SIZES, CARD_WIDTH, type CardSize } from './card/frame';
import { PhotoCard } from './card/PhotoCard';
import { RouteCard } from './card/RouteCard';
import { CardPreview } from './CardPreview';
import { PhotoChooser } from './PhotoChooser';
import { styles } from './styles';

const SIZES: CardSize[] = ['square', 'story'];
const TEMPLATES = ['route', 'photo'] as const;
/** Flat colour stays crisp as PNG, while a photo would take megabytes. */
const FILE_TYPES = { route: { format: 'png', ending: 'png' }, photo: { format: 'jpeg', ending: 'jpg' } } as const;

export function ShareCardsScreen({ route: { params } }: ScreenProps<'ShareCards'>) {
  const { t } = useTranslation('shareCards');
  const query = useRace(params.raceId);
  const race = query.data;
  if (!race) {
    return (
      <Screen title={t('title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <WithRoute race={race} title={t('title')} needsTime>
      {(route) => <CardMaker race={race} route={route} />}
    </WithRoute>
  );
}

function CardMaker({ race, route }: { race: Race; route: OwnerRoute }) {
  const { t } = useTranslation('shareCards');
  const navigation = useNavigation();
  const [card, setCard] = useState<View | null>(null);
  const [size, setSize] = useState<CardSize>('square');
  const [template, setTemplate] = useState<(typeof TEMPLATES)[number]>('route');
  const drawn = { race, size, line: useRouteLines(route).shared };

  const moments = useMoments(race.id);
  const photos = moments.data?.filter(({ kind, state }) => kind === 'photo' && state === 'approved') ?? [];
  const [photoId, setPhotoId] = useState<string>();
  const photo = template === 'photo' ? (photos.find(({ id }) => id === photoId) ?? photos[0]) : undefined;

  // A change to any of these draws the card afresh: the name is fitted again, and the photo loaded again.
  const drawing = [size, race.name, photo?.media?.displayUrl, useOffline()].join();
  const [loaded, setLoaded] = useState<{ card: View | null; isShown: boolean }>();
  const photoState = loaded?.card !== card ? 'loading' : loaded.isShown ? 'shown' : 'failed';

  const exporting = useMutation({
    mutationFn: (view: View) => {
      const { format, ending } = FILE_TYPES[template];
      const name = `race-${race.date}-${template}-${size}.${ending}`;
      return exportCard(view, { width: CARD_WIDTH, height: CARD_SIZES[size].height, format, name });
    },
    onSuccess: (outcome) => outcome === 'downloaded' && showToast(t('downloaded')),
    onError: showFailure,
  });

  const footer = (
    <>
      {photoState === 'failed' && <Notice tone="error" message={t('photoFailed')} />}
      <Button
        icon="share-outline"
        label={t('export')}
        busy={exporting.isPending || (photo && photoState === 'loading')}
        disabled={!card || photoState === 'failed'}
        onPress={() => card && exporting.mutate(card)}
      />
    </>
  );

  const openMoments = () => navigation.navigate('RaceDetail', { raceId: race.id, tab: 'moments' }, { pop: true });
  const noPhotos = (
    <StatusView
      icon="images-outline"
      title={t('noPhotos.title')}
      message={t('noPhotos.message')}
      action={{ label: t('noPhotos.action'), onPress: openMoments }}
    />
  );

  return (
    <Screen title={t('title')} actions={null} footer={footer}>
      <ScrollBody>
        {template === 'photo' && !photo ? (
          <QueryView query={moments}>{() => noPhotos}</QueryView>
        ) : (
          <CardPreview key={drawing} ref={setCard} size={size} label={t('preview', { name: race.name })}>
            {photo?.media ? (
              <PhotoCard
                {...drawn}
                photo={photo.media}
                onDisplay={() => setLoaded({ card, isShown: true })}
                onError={() => setLoaded({ card, isShown: false })}
              />
            ) : (
              <RouteCard {...drawn} />
            )}
          </CardPreview>
        )}
        <View style={styles.choices}>
          {photo && photos.length > 1 && <PhotoChooser photos={photos} chosenId={photo.id} onChoose={setPhotoId} />}
          <ChoiceChips
            inline
            label={t('template.label')}
            options={TEMPLATES.map((value) => ({ value, label: t(`template.${value}`) }))}
            value={template}
            onChange={setTemplate}
          />
          <ChoiceChips
            inline
            label={t('size.label')}
            options={SIZES.map((value) => ({ value, label: t(`size.${value}`) }))}
            value={size}
            onChange={setSize}
          />
          {!race.isPro && (
            <Button
              compact
              variant="quiet"
              icon="star-outline"
              label={t('removeMark')}
              onPress={() => navigation.navigate('Pro', { raceId: race.id })}
            />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}
