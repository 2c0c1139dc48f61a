import { formatDuration, formatPace, paceSecPerKm, parseFinishTime, RACE_TYPES, raceTypeLabel } from '@race-story/core';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { AppText, ChoiceChips, Field, PickerField, ProblemText } from '../../components/common';
import type { RaceFormText, RaceFormValues } from './formValues';
import { styles } from './styles';

const RACE_TYPE_CHIPS = RACE_TYPES.map((type) => ({ value: type, label: raceTypeLabel(type) }));
/** Nobody runs faster, so "3:45" for a marathon was meant as hours and minutes. */
const RECORD_SEC_PER_KM = 130;

interface Props {
  control: Control<RaceFormText, unknown, RaceFormValues>;
  distanceM: number | null;
}

export function DetailFields({ control, distanceM }: Props) {
  const { t } = useTranslation('raceForm');
  const name = useController({ control, name: 'name' });
  const date = useController({ control, name: 'date' });
  const type = useController({ control, name: 'type' });
  const time = useController({ control, name: 'finishSeconds' });

  function timeHint(): string {
    const seconds = parseFinishTime(time.field.value);
    if (!seconds || !distanceM) return t('time.hint');
    const pace = paceSecPerKm(seconds, distanceM);
    return t(pace < RECORD_SEC_PER_KM ? 'time.tooFast' : 'time.pace', {
      time: formatDuration(seconds),
      pace: formatPace(pace),
    });
  }

  return (
    <>
      <Field
        ref={name.field.ref}
        label={t('name')}
        icon="flag-outline"
        value={name.field.value}
        error={name.fieldState.error?.message}
        onChangeText={name.field.onChange}
        autoCapitalize="words"
        autoComplete="off"
      />
      <PickerField
        mode="date"
        icon="calendar-outline"
        label={t('date')}
        value={date.field.value}
        error={date.fieldState.error?.message}
        onChange={date.field.onChange}
      />
      <Field
        ref={time.field.ref}
        label={t('time.label')}
        icon="stopwatch-outline"
        placeholder={t('time.placeholder')}
        hint={timeHint()}
        value={time.field.value}
        error={time.fieldState.error?.message}
        onChangeText={time.field.onChange}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad'}
        autoComplete="off"
        autoCorrect={false}
      />
      <View style={styles.group}>
        <AppText variant="label">{t('type')}</AppText>
        <ChoiceChips
          label={t('type')}
          options={RACE_TYPE_CHIPS}
          value={type.field.value}
          onChange={type.field.onChange}
        />
        {type.fieldState.error?.message ? <ProblemText>{type.fieldState.error.message}</ProblemText> : null}
      </View>
    </>
  );
}
