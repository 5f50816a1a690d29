import type { PushData } from '@balam/contract/notifications';
import { useAppDispatch } from '@/common/hooks/useAppDispatch';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { api } from '@/common/services/api';
import { useChildSelection } from '@/modules/children/hooks/useChildSelection';
import { useMarkNotificationReadMutation } from '../services/notificationsApi';
import { NOTIFICATION_KINDS } from '../utils/notificationKinds';

/** Returns the one action behind a tapped push, a tapped banner and a tapped inbox row. */
export function useOpenNotification(): (notification: PushData) => void {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const { linkedChildren, selectChild } = useChildSelection();
  const [markRead] = useMarkNotificationReadMutation();

  return ({ id, type, childId }) => {
    // Opening an unlinked child's push would show another child's screen instead.
    if (linkedChildren.length > 0 && !linkedChildren.some((child) => child.id === childId)) return;

    const { tag, target } = NOTIFICATION_KINDS[type];
    void markRead(id);
    dispatch(api.util.invalidateTags([tag]));
    selectChild(childId);

    if ('tab' in target) navigation.navigate('Tabs', { screen: target.tab }, { pop: true });
    else if ('screen' in target) navigation.navigate(target.screen);
    else navigation.navigate(target.childScreen, { childId });
  };
}
