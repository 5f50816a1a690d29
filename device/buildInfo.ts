import { nativeApplicationVersion } from 'expo-application';
import { Platform } from 'react-native';
import type { BuildInfo } from '@/common/services/deviceServices';

export const buildInfo: BuildInfo = {
  appVersion: nativeApplicationVersion ?? '',
  storeUrl: Platform.select({
    ios: process.env.EXPO_PUBLIC_IOS_STORE_URL,
    android: process.env.EXPO_PUBLIC_ANDROID_STORE_URL,
  }),
  operatorPhone: process.env.EXPO_PUBLIC_OPERATOR_PHONE,
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
};
