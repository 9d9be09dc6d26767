import type {Permission} from '../../../server/src/domain/permissions';
import {useAppSelector} from '../../hooks/useStore';
import {selectHasPermission} from './selectors';

export function usePermission(permission: Permission): boolean {
  return useAppSelector(state => selectHasPermission(state, permission));
}

/** Whether cost, margin and other internal figures may be on screen: never while "Show customer" is on. */
export function useCanShowInternal(permission: Permission): boolean {
  return useAppSelector(state => !state.cart.isShowingCustomer && selectHasPermission(state, permission));
}
