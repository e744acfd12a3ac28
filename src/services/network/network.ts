import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

// Only what the phone itself reports: no host is probed. An unknown state is worth a try.
const isConnected = (state: NetworkState): boolean => state.isConnected !== false;

export async function isOnline(): Promise<boolean> {
  try {
    return isConnected(await getNetworkStateAsync());
  } catch {
    return true;
  }
}

/** Android also reports when nothing changed. Returns a function that stops the watching. */
export function watchConnection(onReport: (online: boolean) => void): () => void {
  const subscription = addNetworkStateListener((state) => onReport(isConnected(state)));
  return () => subscription.remove();
}
