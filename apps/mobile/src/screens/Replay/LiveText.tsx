import { TextInput, type StyleProp, type TextInputProps, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

export interface LiveTextProps {
  text: DerivedValue<string>;
  style: StyleProp<TextStyle>;
  testID?: string;
}

/** Text that changes on the UI thread. A text input is the only native view whose text is a prop. */
export function LiveText({ text, ...props }: LiveTextProps) {
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: text.value,
    defaultValue: text.value,
  }));
  return (
    <AnimatedInput
      readOnly
      pointerEvents="none"
      allowFontScaling={false}
      underlineColorAndroid="transparent"
      animatedProps={animatedProps}
      {...props}
    />
  );
}
