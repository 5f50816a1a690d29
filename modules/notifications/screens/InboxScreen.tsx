import type { InboxItem } from '@balam/contract/notifications';
import { getDatePart } from '@balam/contract/wallClock';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/common/components/IconButton';
import { QueryList } from '@/common/components/QueryList';
import { StateMessage } from '@/common/components/StateMessage';
import { useClockValue } from '@/common/hooks/useClockValue';
import { useFormatters } from '@/common/hooks/useFormatters';
import { useIsOffline } from '@/common/hooks/useIsOffline';
import { useWrite } from '@/common/hooks/useWrite';
import type { MainScreenProps } from '@/common/services/navigationTypes';
import { getDateAtOffset } from '@/common/utils/calendar';
import { groupIntoSections } from '@/common/utils/sections';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { InboxRow } from '../components/InboxRow';
import { useOpenNotification } from '../hooks/useOpenNotification';
import {
  useListNotificationsInfiniteQuery,
  useMarkInboxReadMutation,
} from '../services/notificationsApi';

function MarkAllReadButton({
  newestId,
  hasUnread,
}: {
  newestId: string;
  hasUnread: boolean;
}): ReactNode {
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const [markInboxRead] = useMarkInboxReadMutation();
  const { sendWrite, isSending } = useWrite({ isApplied: !hasUnread });
  return (
    <IconButton
      icon="checkmark-done"
      color="primary"
      label={t('markAllRead')}
      isDisabled={isOffline || isSending || !hasUnread}
      onPress={() => sendWrite(() => markInboxRead(newestId).unwrap())}
    />
  );
}

/** The server lists items by creation, and a late feed creates them out of their events' order. */
function sortByEventTime(items: InboxItem[]): InboxItem[] {
  return [...items].sort(
    (left, right) => Date.parse(right.occurredAt) - Date.parse(left.occurredAt),
  );
}

export function InboxScreen({ navigation }: MainScreenProps<'Inbox'>): ReactNode {
  const { t } = useTranslation('notifications');
  const { formatRelativeDate } = useFormatters();
  const openNotification = useOpenNotification();
  const utcOffsetMinutes = useChildSelection().selectedChild?.schoolUtcOffsetMinutes ?? 0;
  const today = useClockValue((now) => getDateAtOffset(now, utcOffsetMinutes));
  const query = useListNotificationsInfiniteQuery();
  const items = query.currentData?.pages.flatMap((page) => page.items) ?? [];
  const newestId = items[0]?.id;
  const hasUnread = Boolean(query.currentData?.pages[0]?.unreadCount);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        newestId && <MarkAllReadButton newestId={newestId} hasUnread={hasUnread} />,
    });
  }, [navigation, newestId, hasUnread]);

  return (
    <QueryList
      query={query}
      sections={groupIntoSections(
        sortByEventTime(items),
        ({ occurredAt }) => getDatePart(occurredAt),
        (date) => formatRelativeDate(date, today),
      )}
      getItemKey={({ id }) => id}
      renderItem={(item) => <InboxRow item={item} onPress={() => openNotification(item)} />}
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
