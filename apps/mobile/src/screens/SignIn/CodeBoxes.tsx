import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/common';
import { styles } from './styles';

export const CODE_LENGTH = 6;

interface Props {
  label: string;
  value: string;
  isWrong: boolean;
  onChange: (code: string) => void;
}

/** Six boxes drawn under one real input, so that pasting and the keyboard's code suggestion work. */
export function CodeBoxes({ label, value, isWrong, onChange }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, isWrong && styles.wrongBox, focused && index === value.length && styles.nextBox]}
          >
            <AppText variant="title">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.codeInput}
      />
    </View>
  );
}
