import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/common/components/IconButton';
import { Text } from '@/common/components/Text';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { createStylesHook, RADII, SPACING } from '@/common/theme';
import { useGetUnreadCountQuery } from '../services/notificationsApi';

const MAX_SHOWN_COUNT = 99;

export function InboxButton(): ReactNode {
  const { t } = useTranslation(['notifications', 'navigation']);
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { currentData: unreadCount, refetch } = useGetUnreadCountQuery();
  useAutoRefresh(refetch);

  return (
    <View style={styles.container}>
      <IconButton
        icon="notifications-outline"
        label={unreadCount ? t('bellWithUnread', { unreadCount }) : t('navigation:screens.Inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount ? (
        <View aria-hidden style={styles.unreadMark}>
          <Text variant="tab" color="card">
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { marginRight: -SPACING.sm },
  unreadMark: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
