import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type Tone } from '@/common/theme';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  isTitleStrong?: boolean;
  maxLineCount?: number;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  isTitleStrong,
  maxLineCount,
  subtitle,
  icon,
  tone,
  trailing,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant={isTitleStrong ? 'detailStrong' : 'body'} numberOfLines={maxLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="secondaryText" numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="secondaryText" size="md" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
