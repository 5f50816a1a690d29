import type { ReactNode } from 'react';
import { useAnnouncement } from '@/common/hooks/useAnnouncement';
import { useErrorFormatter } from '@/common/hooks/useErrorFormatter';
import { Banner } from './Banner';

/** Shows why a request failed. Renders nothing without an `error`. */
export function ErrorBanner({ error }: { error: unknown }): ReactNode {
  const formatError = useErrorFormatter();
  const text = error ? formatError(error) : undefined;
  useAnnouncement(text);
  return text ? <Banner icon="alert-circle" tone="error" text={text} /> : null;
}
