export * from './dates';
export * from './durations';
export * from './quantities';
export * from './raceTypes';
