import { env } from 'node:process';
import type { ExpoConfig } from 'expo/config';
import defaultStrings from './i18n/native/ru.json';
import { version } from './package.json';

const APPLICATION_ID = 'ru.balam.app';
const BRAND_COLOR = '#4349C9';
const HTTPS_URL_PATTERN = /^https:\/\/\S+$/;
const PHONE_PATTERN = /^\+?\d[\d ()-]+$/;

const { APP_VARIANT, EXPO_PUBLIC_API_URL, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE } = env;
const isDevelopmentBuild = APP_VARIANT === 'development';

if (!isDevelopmentBuild && !HTTPS_URL_PATTERN.test(EXPO_PUBLIC_API_URL ?? '')) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an HTTPS address, received ${EXPO_PUBLIC_API_URL}. For a development build, set APP_VARIANT=development.`,
  );
}

function checkOptionalVariable(name: string, pattern: RegExp, expectedForm: string): void {
  const value = env[name];
  if (value && !pattern.test(value)) {
    throw new Error(`${name} must be ${expectedForm}, received ${value}`);
  }
}

checkOptionalVariable('EXPO_PUBLIC_OPERATOR_PHONE', PHONE_PATTERN, 'a phone number');
checkOptionalVariable('EXPO_PUBLIC_PRIVACY_POLICY_URL', HTTPS_URL_PATTERN, 'an HTTPS address');
checkOptionalVariable('EXPO_PUBLIC_IOS_STORE_URL', HTTPS_URL_PATTERN, 'an HTTPS address');
checkOptionalVariable('EXPO_PUBLIC_ANDROID_STORE_URL', HTTPS_URL_PATTERN, 'an HTTPS address');

const REQUIRED_REASON_APIS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1', '85F4.1'],
};
const COLLECTED_DATA_TYPES = [
  'PhoneNumber',
  'UserID',
  'DeviceID',
  'PurchaseHistory',
  'OtherDataTypes',
];

const config: ExpoConfig = {
  name: 'Balam',
  slug: 'balam',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    ru: './i18n/native/ru.json',
    tt: './i18n/native/tt.json',
    en: './i18n/native/en.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '2',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: isDevelopmentBuild },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 2,
    allowBackup: false,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The project template and libraries declare these, and Balam uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
  },
  plugins: [
    // An app built with Xcode 27 does not launch on iOS 27 without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        defaultChannel: 'default',
        mode: isDevelopmentBuild ? 'development' : 'production',
      },
    ],
    ['expo-secure-store', { faceIDPermission: defaultStrings.ios.NSFaceIDUsageDescription }],
    [
      'expo-local-authentication',
      { faceIDPermission: defaultStrings.ios.NSFaceIDUsageDescription },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: defaultStrings.ios.NSLocationWhenInUseUsageDescription,
        // The App Store rejects a binary that links expo-location without this string.
        motionUsagePermission: defaultStrings.ios.NSMotionUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  extra: { hasAndroidMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};

export default config;
