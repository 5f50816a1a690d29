import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/common/components/IconButton';
import { useAutoRefresh } from '@/common/hooks/useAutoRefresh';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { createStylesHook, RADII, SPACING } from '@/common/theme';
import { useGetUnreadCountQuery } from '../services/notificationsApi';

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
      {unreadCount ? <View style={styles.unreadMark} /> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { marginRight: -SPACING.sm },
  unreadMark: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 9,
    height: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.error,
    pointerEvents: 'none',
  },
}));
