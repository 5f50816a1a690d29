import type { BuildInfo } from '@/common/services/deviceServices';
import { version } from '@/package.json';

/** The phone number is unassigned and the hosts are reserved for examples. */
export const SAMPLE_BUILD_INFO: BuildInfo = {
  appVersion: version,
  storeUrl: 'https://store.example/balam',
  operatorPhone: '8 000 000-00-00',
  privacyPolicyUrl: 'https://balam.example/privacy',
};
