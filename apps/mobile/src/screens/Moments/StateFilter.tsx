import { type Moment, type MomentState, momentStateSchema } from '@race-story/core/api';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText } from '../../components/common';
import { layout } from '../../styles/theme';
import { styles } from './styles';

interface Props {
  groups: Record<MomentState, Moment[]>;
  shown: MomentState;
  onChange: (state: MomentState) => void;
}

export function StateFilter({ groups, shown, onChange }: Props) {
  const { t } = useTranslation('moments');
  return (
    <View style={[layout.column, styles.head]}>
      <View role="tablist" aria-label={t('show')} style={styles.filters}>
        {momentStateSchema.options.map((state) => (
          <Pressable
            key={state}
            role="tab"
            aria-selected={state === shown}
            onPress={() => onChange(state)}
            style={({ pressed }) => [styles.filter, state === shown && styles.chosenFilter, pressed && layout.pressed]}
          >
            <AppText variant={state === shown ? 'smallStrong' : 'small'} maxFontSizeMultiplier={1.3}>
              {t(`state.${state}`)}
            </AppText>
            <AppText variant="caption" maxFontSizeMultiplier={1.3}>
              {groups[state].length}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
