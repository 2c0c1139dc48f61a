import { useState } from 'react';
import { FieldFrame } from '../../components/common';
import { fieldInputStyle } from '../../components/common/Field';
import type { DateFieldProps } from './DateField';

/** The browser's own date input. */
export function DateField({ label, value, error, onChange }: DateFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} icon="calendar-outline" error={error} focused={focused} floats>
      <input
        type="date"
        aria-label={label}
        aria-invalid={error !== undefined}
        max="9999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...fieldInputStyle, border: 'none', background: 'none' }}
      />
    </FieldFrame>
  );
}
