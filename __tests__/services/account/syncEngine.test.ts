import {startScenario} from '../../../test/syncScenario';

describe('the connection status', () => {
  it('stays offline when the network drops while a pull is being stored', async () => {
    const {device} = await startScenario({tier: 'starter'});
    const unsubscribe = device.account.state.subscribe((state, previousState) => {
      if (state.lastPulledAt !== previousState.lastPulledAt) {
        device.services.networkMonitor.setConnected(false);
      }
    });
    await jest.advanceTimersByTimeAsync(1_000);

    await device.actions.synchronise();
    unsubscribe();

    expect(device.state.connection).toBe('offline');
  });
});
