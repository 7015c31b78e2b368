import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/** Reads the state that the operating system holds, and sends no request. An unknown state counts as online. */
export interface Connectivity {
  isOffline(): Promise<boolean>;
  /** Calls listener on each change of state. Returns a function that unsubscribes. */
  subscribe(listener: (isOffline: boolean) => void): () => void;
}

export const deviceConnectivity: Connectivity = {
  isOffline: async () => (await getNetworkStateAsync()).isConnected === false,
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected === false));
    return () => subscription.remove();
  },
};
