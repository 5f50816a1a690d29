import type { Child } from '@balam/contract/children';
import type { ReceivedPushData } from '@balam/contract/notifications';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useErrorFormatter } from '@/common/hooks/useErrorFormatter';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { useToasts } from '@/common/hooks/useToasts';
import { api } from '@/common/services/api';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { reloadChildren } from '@/modules/children/services/childrenApi';
import { markNotificationRead } from '../services/notificationsApi';
import { getNotificationKind } from '../utils/notificationKinds';

/** Returns the one action behind a tapped push, a tapped toast and a tapped inbox row. */
export function useOpenNotification(): (data: ReceivedPushData) => Promise<void> {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const formatError = useErrorFormatter();
  const { showToast } = useToasts();
  const { linkedChildren, selectChild } = useChildSelection();

  return async (data) => {
    function isNotifiedChild({ id }: Child): boolean {
      return id === data.childId;
    }

    // The child can have been added on another phone, or removed since.
    if (!linkedChildren.some(isNotifiedChild)) {
      const result = await dispatch(reloadChildren());
      if (!result.data?.items.some(isNotifiedChild)) {
        const text = result.error ? formatError(result.error) : t('childNotLinked');
        showToast({ id: data.id, icon: 'alert', tone: 'warning', text });
        return;
      }
    }

    const { tag, openScreen } = getNotificationKind(data);
    void dispatch(markNotificationRead(data.id));
    dispatch(api.util.invalidateTags([tag]));
    selectChild(data.childId);
    openScreen(navigation, data);
  };
}
