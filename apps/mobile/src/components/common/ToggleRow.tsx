import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { layout, palette, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';

interface Props {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** react-native-web colours the thumb of a switch that is on through a prop of its own. */
const WEB_THUMB = { activeThumbColor: palette.white };

/** A setting with a switch. Its words are a target too, since a switch alone is small. */
export function ToggleRow({ label, description, value, onChange, disabled }: Props) {
  return (
    <View style={layout.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={({ pressed }) => [styles.words, pressed && layout.pressed]}
      >
        <AppText variant="strong">{label}</AppText>
        <AppText variant="small">{description}</AppText>
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: palette.grey400, true: palette.navy }}
        ios_backgroundColor={palette.grey400}
        thumbColor={palette.white}
        {...WEB_THUMB}
      />
    </View>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' } });
