/** Keeps the Expo CLI from contacting the internet. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Also turns off the debugger download, Bonjour and the network probe, for work without a phone. */
export const HEADLESS_EXPO_ENVIRONMENT = {
  ...OFFLINE_EXPO_ENVIRONMENT,
  EXPO_UNSTABLE_HEADLESS: '1',
};
