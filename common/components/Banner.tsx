import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, useColors, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  text: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Banner({ icon, text, tone = 'neutral', onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const color = TONES[tone].content;
  const style = [styles.banner, { backgroundColor: colors[TONES[tone].fill] }];
  const content = (
    <>
      <Icon name={icon} color={color} size="md" />
      <Text
        variant={tone === 'neutral' ? 'detail' : 'detailStrong'}
        color={color}
        style={styles.text}
      >
        {text}
      </Text>
      {onPress && <Icon name="chevron-forward" color={color} size="sm" />}
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
