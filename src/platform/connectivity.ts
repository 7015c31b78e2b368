import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState } from 'expo-network';

/** Reads the state that the operating system holds, and sends no request. An unknown state counts as online. */
export interface Connectivity {
  isOffline(): Promise<boolean>;
  /** Calls listener on each change of state. Returns a function that unsubscribes. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

/** Does not use isConnected, which Android also sets to false for a transport that expo-network does not know. */
function isOfflineState({ type }: NetworkState): boolean {
  return type === NetworkStateType.NONE;
}

export const deviceConnectivity: Connectivity = {
  isOffline: async () => isOfflineState(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOfflineState(state)));
    return () => subscription.remove();
  },
};
