import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../services/interfaces';

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google URL on iOS. The API client detects an unreachable server.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    // `isConnected` is null while the state is unknown, in which case a request is worth sending.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
