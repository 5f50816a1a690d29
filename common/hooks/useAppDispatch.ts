import { useDispatch } from 'react-redux';
import type { AppDispatch } from '@/common/services/thunks';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
