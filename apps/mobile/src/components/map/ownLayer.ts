import type { ViewStyle } from 'react-native';

/** For a view that moves every frame. On a phone each view has its own layer already. */
export const ownLayer: ViewStyle = {};
