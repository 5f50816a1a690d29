import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, TONES, useColors, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  text: string;
  /** A second line, under which `text` is a title. */
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Banner({ icon, text, detail, tone = 'neutral', onPress }: BannerProps): ReactNode {
  const colors = useColors();
  const color = TONES[tone].content;
  const style = [styles.banner, { backgroundColor: colors[TONES[tone].fill] }];
  const content = (
    <>
      <Icon name={icon} color={color} size="md" />
      <View style={styles.texts}>
        <Text variant={tone === 'neutral' && !detail ? 'detail' : 'detailStrong'} color={color}>
          {text}
        </Text>
        {detail ? (
          <Text variant="detail" color={color}>
            {detail}
          </Text>
        ) : null}
      </View>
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
  texts: { flex: 1 },
});
