import type { ReactNode } from 'react';
import { useAnnouncement } from '@/common/hooks/useAnnouncement';
import { Text } from './Text';

/** The line under a field: its error, else its hint. */
export function FieldNote({ hint, error }: { hint?: string; error?: string }): ReactNode {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <Text variant="detail" color={error ? 'error' : 'secondaryText'}>
      {error ?? hint}
    </Text>
  );
}
