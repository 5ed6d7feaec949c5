import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import type { State } from '@/store/state';
import type { Dispatch } from '@/store/thunk';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();

/** Compares field by field, as the tracker publishes fresh objects every second. */
export function useAppSelector<T>(select: (state: State) => T): T {
  return useSelector(select, shallowEqual);
}
