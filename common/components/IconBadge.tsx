import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, TONES, useColors, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconBadge({ icon, tone = 'primary', isLarge }: IconBadgeProps): ReactNode {
  const colors = useColors();
  const { content, fill } = TONES[tone];
  return (
    <View style={[styles.badge, isLarge && styles.large, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} color={content} size={isLarge ? 'hero' : 'md'} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 80, height: 80 },
});
