/** How long a toast stays. */
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';
import { ToastHost } from '@/components/ToastHost';
import { wipeStoredCache } from '@/services/cache';
import '@/services/i18n';
import { showToast } from '@/services/toast';

const hosts = (withSheet) => (
  <View>
    <ToastHost />
    {withSheet && <ToastHost />}
  </View>
);
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast goes on time and is read out once, however many sheets open and close', () => {
  render(hosts(false));
  act(() => showToast({ text: 'Copied' }));
  for (const withSheet of [true, false]) {
    pass(2500);
    screen.rerender(hosts(withSheet));
    expect(screen.getByText('Copied')).toBeOnTheScreen();
  }
  pass(1000);
  expect(screen.queryByText('Copied')).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

test('one that stays outlasts the time and a later toast, but not the sign-in', async () => {
  render(hosts(false));
  act(() => showToast({ text: 'Budget: €700.00', stays: true }));
  act(() => showToast({ text: 'Copied' }));
  pass(6000);
  pass(60_000);
  expect(screen.getByText('Budget: €700.00')).toBeOnTheScreen();
  await act(wipeStoredCache);
  expect(screen.queryByText('Budget: €700.00')).toBeNull();
});
