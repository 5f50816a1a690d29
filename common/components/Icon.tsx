import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useColors, type ColorRole } from '@/common/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: number;
}

/** Always decorative: the text or the control around it carries the meaning. */
export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
