import { useSelector } from 'react-redux';
import { selectIsOffline } from '@/common/services/connectionSlice';

export function useIsOffline(): boolean {
  return useSelector(selectIsOffline);
}
