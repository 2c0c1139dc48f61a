import { useState } from 'react';
import { FieldFrame, fieldInputStyle } from './Field';
import type { PickerFieldProps } from './PickerField';

/** The browser's own date or time input. */
export function PickerField({ mode, value, onChange, ...labelling }: PickerFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...labelling} focused={focused} floats>
      <input
        type={mode}
        aria-label={labelling.label}
        aria-invalid={labelling.error !== undefined}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...fieldInputStyle, border: 'none', background: 'none' }}
      />
    </FieldFrame>
  );
}
