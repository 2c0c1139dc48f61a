import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo tests the connection by calling Google. Only our own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device joins or leaves a network. Returns a function that stops it. */
export function onNetworkChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
