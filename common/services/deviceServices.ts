import type { DeviceToken, ReceivedPushData } from '@balam/contract/notifications';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly [string, string | null][]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface Connectivity {
  onChange: (handler: (isConnected: boolean) => void) => Unsubscribe;
}

/**
 * `interrupted` means that the system closed the prompt, as for a call. After `unavailable`, such as
 * a lockout, another prompt cannot succeed.
 */
export type BiometricResult = 'success' | 'failure' | 'interrupted' | 'unavailable';

export interface Biometrics {
  /** Whether the phone has the hardware and an enrolled fingerprint or face. */
  isAvailable: () => Promise<boolean>;
  authenticateUser: (labels: {
    promptMessage: string;
    cancelLabel: string;
  }) => Promise<BiometricResult>;
}

/** `muted` means that the permission is granted but the app's Android channel is turned off. */
export type PushPermission = 'granted' | 'muted' | 'denied' | 'undetermined';

export interface PushMessage extends ReceivedPushData {
  text: string;
}

export interface PushChannel {
  /** Names the Android channel, which must exist before the permission is requested. */
  configureChannel: (name: string) => Promise<void>;
  permission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Rejects where push is unavailable. */
  register: () => Promise<DeviceToken>;
  dismissNotifications: () => Promise<void>;
  /** Discards an unhandled tap and invalidates the token. It can reject while offline. */
  unregister: () => Promise<void>;
  onTokenChange: (handler: (token: DeviceToken) => void) => Unsubscribe;
  /** Fires only while the app is in the foreground. */
  onMessage: (handler: (message: PushMessage) => void) => Unsubscribe;
  /** Also delivers the last tap from before the subscription, such as one that started the app. */
  onTap: (handler: (data: ReceivedPushData) => void) => Unsubscribe;
}

export type PaymentErrorCode = 'loadFailed' | 'partlyLoaded' | 'bankAppMissing';

export interface PaymentViewProps {
  paymentUrl: string;
  /** The page reached the return URL, which says nothing about the result. */
  onReturn: () => void;
  onError: (errorCode: PaymentErrorCode) => void;
  onBankAppOpen: () => void;
}

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface PositionResult {
  coordinates?: Coordinates;
  errorCode?: 'denied' | 'off' | 'unavailable';
}

export interface LocationService {
  /** Asks for the permission if needed, and resolves with either coordinates or an `errorCode`. */
  getPosition: () => Promise<PositionResult>;
}

export interface MapViewProps {
  coordinates: Coordinates;
  label: string;
  style: StyleProp<ViewStyle>;
}

/** What is fixed when the app is built. A screen omits the row of a missing or empty value. */
export interface BuildInfo {
  appVersion: string;
  storeUrl?: string;
  operatorPhone?: string;
  privacyPolicyUrl?: string;
}

/** The native services that have stand-ins. An entry point hands an implementation to `<App>`. */
export interface DeviceServices {
  buildInfo: BuildInfo;
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  biometrics: Biometrics;
  pushChannel: PushChannel;
  location: LocationService;
  createUuid: () => string;
  copyText: (text: string) => Promise<unknown>;
  /** Renders nothing where no map is available. */
  MapView: ComponentType<MapViewProps>;
  PaymentView: ComponentType<PaymentViewProps>;
}
