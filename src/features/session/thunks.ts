import type {Identity} from '../../services/sessionManager';
import type {AppThunk} from '../../store';
import {locationSelected, sessionRestored} from './slice';

export function restoreSession(identity: Identity): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {keyValueStorage, storageScope}) => {
    dispatch(
      sessionRestored({identity, selectedLocationId: await keyValueStorage.getItem(`${storageScope}/locationId`)}),
    );
  };
}

export function switchLocation(locationId: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, {keyValueStorage, storageScope}) => {
    dispatch(locationSelected(locationId));
    return keyValueStorage.setItem(`${storageScope}/locationId`, locationId);
  };
}
