import { getDatePart } from '@balam/contract/wallClock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/common/components/Button';
import { ErrorBanner } from '@/common/components/ErrorBanner';
import { ListRow } from '@/common/components/ListRow';
import { QueryList } from '@/common/components/QueryList';
import { StateMessage } from '@/common/components/StateMessage';
import { Text } from '@/common/components/Text';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { groupIntoSections } from '@/common/utils/sections';
import { useOpenNotification } from '../hooks/useOpenNotification';
import {
  useListNotificationsInfiniteQuery,
  useMarkInboxReadMutation,
} from '../services/notificationsApi';
import { NOTIFICATION_KINDS } from '../utils/notificationKinds';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const openNotification = useOpenNotification();
  const [markInboxRead, { error, isLoading }] = useMarkInboxReadMutation();
  const query = useListNotificationsInfiniteQuery();
  const notifications = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const [newest] = notifications;
  const hasUnread = Boolean(query.currentData?.pages[0]?.unreadCount);

  return (
    <QueryList
      query={query}
      sections={groupIntoSections(
        notifications,
        ({ createdAt }) => getDatePart(createdAt),
        (date) => formatDate(date, 'weekdayDayMonth'),
      )}
      getItemKey={({ id }) => id}
      header={
        <>
          {newest && hasUnread && (
            <Button
              variant="secondary"
              label={t('markAllRead')}
              isDisabled={isOffline}
              isBusy={isLoading}
              onPress={() => markInboxRead(newest.id)}
            />
          )}
          <ErrorBanner error={error} />
        </>
      }
      renderItem={(notification) => (
        <ListRow
          icon={NOTIFICATION_KINDS[notification.type].icon}
          tone={NOTIFICATION_KINDS[notification.type].tone}
          title={notification.text}
          onPress={() => openNotification(notification)}
        >
          {!notification.read && (
            <Text variant="label" color="primary">
              {t('unread')}
            </Text>
          )}
        </ListRow>
      )}
      emptyMessage={
        <StateMessage
          icon="notifications-outline"
          title={t('empty.title')}
          description={t('empty.description')}
        />
      }
    />
  );
}
