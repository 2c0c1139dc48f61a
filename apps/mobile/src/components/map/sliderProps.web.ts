import type { KeyboardEvent } from 'react';

const STEPS: Partial<Record<string, number>> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

/** Makes a view a slider for the keyboard. `onStep` gets 1 for forward and -1 for back. */
export function sliderProps(onStep: (steps: number) => void) {
  return {
    role: 'slider',
    tabIndex: 0,
    onKeyDown: (event: KeyboardEvent) => {
      const steps = STEPS[event.key];
      if (!steps) return;
      event.preventDefault();
      onStep(steps);
    },
  };
}
