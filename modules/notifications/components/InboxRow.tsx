import type { InboxItem } from '@balam/contract/notifications';
import { getTimePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/common/components/ListRow';
import { Text } from '@/common/components/Text';
import { createStylesHook, RADII, SPACING } from '@/common/theme';
import { getNotificationKind } from '../utils/notificationKinds';

export function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }): ReactNode {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { icon, tone } = getNotificationKind(item);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={item.title}
      isTitleStrong
      subtitle={item.detail}
      onPress={onPress}
      trailing={
        <View style={styles.trailing}>
          <Text variant="caption" color="secondaryText" isTabular>
            {getTimePart(item.occurredAt)}
          </Text>
          {!item.read && (
            <View accessible role="img" aria-label={t('unread')} style={styles.unreadMark} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  trailing: { minHeight: 32, alignItems: 'flex-end', gap: SPACING.xs },
  unreadMark: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
