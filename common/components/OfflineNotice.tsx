import type { ReactNode } from 'react';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { Banner } from './Banner';

/** Says why a write action is disabled. Renders nothing while the server is reachable. */
export function OfflineNotice({ text }: { text: string }): ReactNode {
  return useIsOffline() ? <Banner icon="lock-closed-outline" text={text} /> : null;
}
