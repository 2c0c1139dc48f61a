import { formatRaceDate } from '@race-story/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { layout, palette } from '../../styles/theme';
import { fromCalendarDay, fromClockTime, toCalendarDay, toClockTime } from '../../utils/calendar';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldFrame, fieldInputStyle, type Labelling } from './Field';
import { Sheet } from './Sheet';

export interface PickerFieldProps extends Labelling {
  mode: 'date' | 'time';
  /** 2026-04-26 or 09:30, or empty. */
  value: string;
  onChange: (value: string) => void;
}

const MODES = {
  date: { read: fromCalendarDay, write: toCalendarDay, show: formatRaceDate, display: 'inline' },
  time: { read: fromClockTime, write: toClockTime, show: String, display: 'spinner' },
} as const;

/** Opens the system's calendar or clock: a dialog on Android, and inside a sheet on iOS. */
export function PickerField({ mode, value, onChange, ...labelling }: PickerFieldProps) {
  const { t } = useTranslation();
  const [inSheet, setInSheet] = useState<Date | null>(null);
  const { read, write, show, display } = MODES[mode];

  function open() {
    Keyboard.dismiss();
    const start = value ? read(value) : new Date();
    if (Platform.OS !== 'android') return setInSheet(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onChange: ({ type }, date) => type === 'set' && date && onChange(write(date)),
    });
  }

  function confirm(date: Date) {
    setInSheet(null);
    onChange(write(date));
  }

  return (
    <>
      <FieldFrame {...labelling} floats={value !== ''}>
        <Pressable
          role="button"
          aria-label={labelling.label}
          aria-valuetext={show(value)}
          onPress={open}
          style={({ pressed }) => [styles.button, pressed && layout.pressed]}
        >
          <AppText color={palette.grey900}>{show(value)}</AppText>
        </Pressable>
      </FieldFrame>
      {inSheet && (
        <Sheet visible title={labelling.label} onClose={() => setInSheet(null)}>
          <DateTimePicker
            mode={mode}
            value={inSheet}
            display={display}
            themeVariant="light"
            accentColor={palette.navy}
            onChange={(_, date) => date && setInSheet(date)}
            style={styles.picker}
          />
          <Button label={t('done')} onPress={() => confirm(inSheet)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: fieldInputStyle.minHeight, justifyContent: 'center' },
  picker: { alignSelf: 'center' },
});
