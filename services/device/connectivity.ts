import { addNetworkStateListener } from 'expo-network';

import type { Connectivity } from '@/types/Services';

export const connectivity: Connectivity = {
  subscribeToReconnection(listener) {
    // Android also emits while it stays connected, on every change of network capabilities.
    let wasConnected = false;
    const subscription = addNetworkStateListener(({ isConnected = false }) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected;
    });
    return () => subscription.remove();
  },
};
