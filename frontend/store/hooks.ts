import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '@/services/services';
import type { AppDispatch, RootState } from './state';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useServices(): Services {
  return useAppDispatch()((_dispatch, _getState, services) => services);
}
