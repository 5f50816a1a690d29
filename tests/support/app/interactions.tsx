import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '@/app/App';
import { TAB_ROLE } from '@/common/components/Touchable';
import { SessionStore } from '@/common/services/sessionStore';
import { STORAGE_KEYS } from '@/common/services/storageKeys';
import { setPhoneTime } from './phoneTime';

/** Mounts the whole app. Returns a function that ends it and starts it again on the same phone. */
export function launchApp(services, apiOptions) {
  AppState.addEventListener.mockClear();
  render(<App services={services} apiOptions={apiOptions} />);
  return async function restartApp() {
    await screen.unmountAsync();
    launchApp(services, apiOptions);
  };
}

/** Leaves the phone's storage as a completed sign-in does. */
export async function storeSession(services, session) {
  await services.keyValueStorage.setItem(STORAGE_KEYS.installationMarker, '1');
  await new SessionStore(services.secureStorage).saveSession({
    id: 'session-1',
    refreshedAt: Date.now(),
    parentId: '1',
    phone: '+79123456789',
    isBiometricEnabled: false,
    ...session,
  });
}

export async function pressControl(role, name) {
  fireEvent.press(
    await screen.findByRole(role === 'tab' ? TAB_ROLE : role, { name, disabled: false }),
  );
}

let touchPointCount = 0;

/** Returns a function that taps any element at one point of the screen, which no other test uses. */
export function createTouchPoint() {
  const nativeEvent = { pageX: 0, pageY: 100 * touchPointCount++ };
  return async function tapElement(element) {
    await fireEventAsync(element, 'pressIn', { nativeEvent });
    await fireEventAsync.press(element);
  };
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openFromMoreTab(name) {
  await pressControl('tab', 'More');
  await pressButton(name);
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Adds `text` after the field's current value in one change. */
export async function pasteText(label, text) {
  const input = await screen.findByLabelText(label);
  await fireEventAsync.changeText(input, input.props.value + text);
}

/** Adds `text` after the field's current value one key at a time, as a phone's keyboard does. */
export async function pressKeys(label, text) {
  for (const key of text) await pasteText(label, key);
}

export async function signInWithCode(phone = '9123456789', readCode = () => '123456') {
  await typeText('Phone number', phone);
  await pressButton('Get code');
  await screen.findByText('Enter the code');
  await typeText('Code from the text', await readCode(phone));
}

/** Emits `state` to the subscriptions of the mocked AppState that have not been removed. */
export function changeAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const subscriptions = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  AppState.currentState = state;
  return act(async () => subscriptions.forEach(([, listener]) => listener(state)));
}

/** Leaves the app in the background for `durationMs` of the phone's clock. */
export async function returnFromBackground(durationMs = 0) {
  await changeAppState('background');
  setPhoneTime(Date.now() + durationMs);
  await changeAppState('active');
}
