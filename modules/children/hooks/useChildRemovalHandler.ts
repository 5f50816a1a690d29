import { CommonActions, type Route } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMainNavigation } from '@/common/hooks/useMainNavigation';
import { useToasts } from '@/common/hooks/useToasts';
import { useChildSelection } from '../hooks/useChildSelection';

function getChildId({ params }: Route<string>): unknown {
  return params && 'childId' in params ? params.childId : undefined;
}

/**
 * When a child leaves the list, closes the screens about that child and says why. The caller is a
 * screen of the main stack that stays mounted.
 */
export function useChildRemovalHandler(): void {
  const { t } = useTranslation('children');
  const navigation = useMainNavigation();
  const { showToast } = useToasts();
  const { linkedChildren } = useChildSelection();
  const previousIdsRef = useRef<string[]>([]);

  const handleRemoval = useEffectEvent((removedIds: unknown[]) => {
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => !removedIds.includes(getChildId(route)));
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    showToast({
      id: 'child-removed',
      icon: 'person-remove-outline',
      tone: 'neutral',
      text: t('removed'),
    });
  });

  useEffect(() => {
    const currentIds = linkedChildren.map(({ id }) => id);
    const removedIds = previousIdsRef.current.filter((id) => !currentIds.includes(id));
    previousIdsRef.current = currentIds;
    if (removedIds.length > 0) handleRemoval(removedIds);
  }, [linkedChildren]);
}
