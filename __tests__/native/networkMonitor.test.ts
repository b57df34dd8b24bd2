import NetInfo from '@react-native-community/netinfo';
import {createNetworkMonitor} from '../../src/native/networkMonitor';

const mockListeners = new Set<(state: {isConnected: boolean | null}) => void>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener: () => void) => {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

function emitState(isConnected: boolean | null): void {
  mockListeners.forEach(listener => listener({isConnected}));
}

describe('networkMonitor', () => {
  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected=%s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    createNetworkMonitor().subscribe(listener);

    emitState(isConnected);

    expect(listener).toHaveBeenCalledWith(expected);
  });

  it('reports nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createNetworkMonitor().subscribe(listener);

    unsubscribe();
    emitState(false);

    expect(listener).not.toHaveBeenCalled();
  });

  it('disables the third-party reachability request', () => {
    createNetworkMonitor();

    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });
});
