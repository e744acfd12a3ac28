import type { NetworkState } from 'expo-network';

// Stands in for expo-network, with a switch.
let state: NetworkState = { isConnected: true };
const listeners = new Set<(state: NetworkState) => void>();

export const getNetworkStateAsync = async () => state;

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  const own = (reported: NetworkState) => listener(reported);
  listeners.add(own);
  return { remove: () => listeners.delete(own) };
}

export function setOnline(isConnected: boolean) {
  state = { isConnected };
  for (const listener of listeners) listener(state);
}
