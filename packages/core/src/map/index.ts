// A function marked 'worklet' takes plain data and calls only worklets defined before it, so it can run on the app's
// UI thread. It must not use a default parameter that names anything outside itself.
export * from './backdrop';
export * from './camera';
export { clamp, positionOf, valueAtPosition } from './columns';
export * from './marks';
export * from './mercator';
export * from './terraces';
export * from './trace';
