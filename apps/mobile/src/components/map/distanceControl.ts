import { clamp, formatKm } from '@race-story/core';
import type { ViewProps } from 'react-native';
import { sliderProps } from './sliderProps';

const STEP_M = 100;

/** Lets a keyboard or a screen reader set a distance along the race. */
export function distanceControl(
  label: string,
  distM: number,
  totalM: number,
  onChange: (distM: number) => void,
): ViewProps {
  return {
    ...sliderProps((steps) => onChange(clamp(distM + steps * STEP_M, 0, totalM))),
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(totalM),
    'aria-valuenow': Math.round(distM),
    'aria-valuetext': formatKm(distM, 2),
  };
}
