import type {NetworkMonitor} from '../../src/services/interfaces';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isConnected(): boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    isConnected: () => isConnected,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}
