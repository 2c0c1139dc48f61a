import type { ViewProps } from 'react-native';

/** Makes a view a slider for a screen reader. `onStep` gets 1 for forward and -1 for back. */
export function sliderProps(onStep: (steps: number) => void): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
