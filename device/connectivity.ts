import { addNetworkStateListener } from 'expo-network';
import type { Connectivity } from '@/common/services/deviceServices';

export const connectivity: Connectivity = {
  onChange(handler) {
    // An unknown state counts as connected; the next request decides.
    const subscription = addNetworkStateListener(({ isConnected }) => handler(isConnected ?? true));
    return () => subscription.remove();
  },
};
