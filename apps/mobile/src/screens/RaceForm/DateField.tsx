import { formatRaceDate } from '@race-story/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable } from 'react-native';
import { AppText, Button, FieldFrame, Sheet } from '../../components/common';
import { layout, palette } from '../../styles/theme';
import { fromCalendarDay, toCalendarDay } from '../../utils/calendar';
import { styles } from './styles';

export interface DateFieldProps {
  label: string;
  /** 2026-04-26, or empty. */
  value: string;
  error?: string;
  onChange: (day: string) => void;
}

/** Opens the system's calendar: a dialog on Android, and inside a sheet on iOS. */
export function DateField({ label, value, error, onChange }: DateFieldProps) {
  const { t } = useTranslation();
  const [inSheet, setInSheet] = useState<Date | null>(null);

  function open() {
    Keyboard.dismiss();
    const start = value ? fromCalendarDay(value) : new Date();
    if (Platform.OS !== 'android') return setInSheet(start);
    DateTimePickerAndroid.open({
      value: start,
      onChange: ({ type }, date) => type === 'set' && date && onChange(toCalendarDay(date)),
    });
  }

  function confirm(date: Date) {
    setInSheet(null);
    onChange(toCalendarDay(date));
  }

  return (
    <>
      <FieldFrame label={label} icon="calendar-outline" error={error} floats={value !== ''}>
        <Pressable
          role="button"
          aria-label={label}
          aria-valuetext={formatRaceDate(value)}
          onPress={open}
          style={({ pressed }) => [styles.dateButton, pressed && layout.pressed]}
        >
          <AppText color={palette.grey900}>{formatRaceDate(value)}</AppText>
        </Pressable>
      </FieldFrame>
      {inSheet && (
        <Sheet visible title={label} onClose={() => setInSheet(null)}>
          <DateTimePicker
            value={inSheet}
            display="inline"
            themeVariant="light"
            accentColor={palette.navy}
            onChange={(_, date) => date && setInSheet(date)}
            style={styles.calendar}
          />
          <Button label={t('done')} onPress={() => confirm(inSheet)} />
        </Sheet>
      )}
    </>
  );
}
