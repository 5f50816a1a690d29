import { execa } from 'execa';
import { HEADLESS_EXPO_ENVIRONMENT } from '../../dev/expo.ts';
import { startBackend } from '../support/backend/process.cjs';
import { PREVIEW_DIRECTORY, PREVIEW_NOW } from './preview.ts';

export default async function setUpPreview() {
  await execa('expo', ['export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    preferLocal: true,
    env: {
      ...HEADLESS_EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: '/api',
      EXPO_PUBLIC_PHONE_SERVICES_URL: '/phoneServices',
    },
  });
  return startBackend(PREVIEW_NOW);
}
