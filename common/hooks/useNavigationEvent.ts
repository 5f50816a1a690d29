import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `handler` when the enclosing screen, if there is one, comes into view or leaves it. */
export function useNavigationEvent(event: 'focus' | 'blur', handler: () => unknown): void {
  const navigation = use(NavigationContext);
  const handleEvent = useEffectEvent(handler);
  useEffect(() => navigation?.addListener(event, () => void handleEvent()), [navigation, event]);
}
