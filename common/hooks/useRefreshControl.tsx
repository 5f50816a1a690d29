import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { api, CACHE_TAGS } from '@/common/services/api';
import { useColors } from '@/common/theme';
import { useAppDispatch } from './useAppDispatch';

/** Returns a pull-to-refresh control that refetches every mounted query. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQueries(): Promise<void> {
    setIsRefreshing(true);
    dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQueries}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
