import type {NetworkMonitor} from '../../src/services/interfaces';

export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, {signal: controller.signal});
    window.addEventListener('offline', reportState, {signal: controller.signal});
    reportState();
    return () => controller.abort();
  },
};
