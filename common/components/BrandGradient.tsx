import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useColors } from '@/common/theme';

export function BrandGradient(viewProps: ViewProps): ReactNode {
  const { brandStart, brandEnd } = useColors();
  return (
    <LinearGradient colors={[brandStart, brandEnd]} start={[0, 0]} end={[1, 1]} {...viewProps} />
  );
}
