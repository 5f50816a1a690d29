import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { NOW } from '../records.ts';
import { setPhoneTime } from './phoneTime';

// SafeAreaProvider renders nothing until it has metrics.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

let consoleErrors = [];

beforeEach(() => {
  setPhoneTime(NOW);
  AppState.currentState = 'active';
  consoleErrors = [];
  // Responses and timers update a running app between assertions, outside any act() scope.
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    if (!String(parts[0]).includes('act(...)')) consoleErrors.push(parts);
  });
});

afterEach(() => {
  expect(consoleErrors).toEqual([]);
});
