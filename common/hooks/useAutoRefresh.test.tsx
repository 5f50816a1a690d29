import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { useAutoRefresh } from './useAutoRefresh';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function countRefetchesInOneMinute(isFocused) {
  const refetch = jest.fn();
  const navigation = { isFocused: () => isFocused, addListener: () => jest.fn() };
  renderHook(() => useAutoRefresh(refetch), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  jest.advanceTimersByTime(60_000);
  return refetch.mock.calls.length;
}

it('refetches at once and every 30 s on a visible screen', () => {
  expect(countRefetchesInOneMinute(true)).toBe(3);
});

it('does not refetch on a hidden screen', () => {
  expect(countRefetchesInOneMinute(false)).toBe(0);
});
