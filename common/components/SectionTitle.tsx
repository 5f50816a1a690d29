import type { ReactNode } from 'react';
import { Text } from './Text';

interface SectionTitleProps {
  children: string;
  isHighlighted?: boolean;
}

export function SectionTitle({ children, isHighlighted }: SectionTitleProps): ReactNode {
  return (
    <Text
      role="heading"
      variant={isHighlighted ? 'detailStrong' : 'label'}
      color={isHighlighted ? 'primary' : 'secondaryText'}
    >
      {children}
    </Text>
  );
}
