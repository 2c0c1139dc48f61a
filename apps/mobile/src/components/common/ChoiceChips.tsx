import { Pressable, StyleSheet, View } from 'react-native';
import { layout, palette, radius, space, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';

interface Props<Value extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** On one line, after the label. */
  inline?: boolean;
}

/** One choice from a few, all in view. */
export function ChoiceChips<Value extends string>({ label, options, value, onChange, inline }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {inline && (
        <AppText aria-hidden variant="label" style={styles.label}>
          {label}
        </AppText>
      )}
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.chip,
              inline && styles.even,
              isChosen && styles.chosen,
              pressed && layout.pressed,
            ]}
          >
            <AppText variant="smallStrong" color={isChosen ? palette.white : palette.navy}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: palette.grey300,
  },
  label: { minWidth: 72, alignSelf: 'center' },
  even: { flexBasis: 0 },
  chosen: { backgroundColor: palette.navy, borderColor: palette.navy },
});
