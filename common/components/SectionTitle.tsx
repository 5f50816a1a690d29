import type { ReactNode } from 'react';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="secondaryText">
      {children}
    </Text>
  );
}
