/** Keys of `KeyValueStorage`. Installed apps hold data under them, so none may be renamed. */
export const STORAGE_KEYS = {
  installationMarker: 'installed',
  language: 'language',
  gradesView: 'grades-view',
  selectedChild: 'selected-child',
  lastTopUpAmount: 'last-top-up-amount',
  queuedReads: 'queued-reads',
  syncedProfile: 'synced-profile',
  syncedPushToken: 'synced-push-token',
  handledTaps: 'handled-taps',
  responsePrefix: 'response:',
};

/** The keys that are removed when a session ends. */
export const SESSION_STORAGE_KEYS = [
  STORAGE_KEYS.selectedChild,
  STORAGE_KEYS.lastTopUpAmount,
  STORAGE_KEYS.queuedReads,
  STORAGE_KEYS.syncedProfile,
  STORAGE_KEYS.syncedPushToken,
];

/** Keys of `SecureStorage`. The suffix is the format version of the JSON value. */
export const SECURE_STORAGE_KEYS = {
  session: 'session.v1',
  pendingRevocations: 'pending-revocations.v1',
};
