import { Platform } from 'react-native';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));

it("reads the installed version and this platform's store link", () => {
  Object.assign(process.env, {
    EXPO_PUBLIC_IOS_STORE_URL: 'https://store.example/ios',
    EXPO_PUBLIC_ANDROID_STORE_URL: 'https://store.example/android',
    EXPO_PUBLIC_OPERATOR_PHONE: '8 000 000-00-00',
    EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://balam.example/privacy',
  });

  const { buildInfo } = jest.requireActual('./buildInfo');

  expect(buildInfo).toEqual({
    appVersion: '1.2.3',
    storeUrl: `https://store.example/${Platform.OS}`,
    operatorPhone: '8 000 000-00-00',
    privacyPolicyUrl: 'https://balam.example/privacy',
  });
});
