import { getNetworkStateAsync } from 'expo-network';
import { deviceConnectivity } from './connectivity';

jest.mock('expo-network', () => ({ NetworkStateType: { NONE: 'NONE' }, getNetworkStateAsync: jest.fn() }));

test.each([
  { state: { type: 'NONE', isConnected: false }, isOffline: true },
  { state: { type: 'UNKNOWN', isConnected: false }, isOffline: false },
  { state: { type: 'WIFI', isConnected: true }, isOffline: false },
])('isOffline is $isOffline for network type $state.type', async ({ state, isOffline }) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await deviceConnectivity.isOffline()).toBe(isOffline);
});
