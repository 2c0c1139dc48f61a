import type { Moment } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';
import { Thumbnail } from '../../components/moment/Thumbnail';
import { layout } from '../../styles/theme';
import { titleOf } from '../../utils/momentWords';
import { styles } from './styles';

interface Props {
  photos: Moment[];
  chosenId: string;
  onChoose: (id: string) => void;
}

export function PhotoChooser({ photos, chosenId, onChoose }: Props) {
  const { t } = useTranslation('shareCards');
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={t('photos')}
      data={photos}
      windowSize={3}
      contentContainerStyle={styles.photos}
      renderItem={({ item }) => (
        <Pressable
          role="radio"
          aria-label={titleOf(item)}
          aria-checked={item.id === chosenId}
          onPress={() => onChoose(item.id)}
          style={({ pressed }) => [styles.photo, item.id === chosenId && styles.chosenPhoto, pressed && layout.pressed]}
        >
          <Thumbnail kind="photo" uri={item.media?.thumbUrl} size={56} />
        </Pressable>
      )}
    />
  );
}
