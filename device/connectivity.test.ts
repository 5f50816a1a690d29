import { addNetworkStateListener } from 'expo-network';
import { connectivity } from './connectivity';

jest.mock('expo-network');

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true }, true],
  [{}, true],
])('reports the state %j as %s', (state, expected) => {
  const handler = jest.fn();
  connectivity.onChange(handler);

  addNetworkStateListener.mock.lastCall[0](state);

  expect(handler).toHaveBeenCalledWith(expected);
});
