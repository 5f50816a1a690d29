import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { ICON_SIZES, useColors, type ColorRole } from '@/common/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorRole;
  size?: keyof typeof ICON_SIZES;
}

/** Always decorative: the text or the control around it carries the meaning. */
export function Icon({ name, color = 'text', size = 'lg' }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />;
}
