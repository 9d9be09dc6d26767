import {v4 as createId} from 'uuid';
import type {KeyValueStorage} from '../../device/deviceServices';
import {api} from '../../services/api.generated';
import type {AppThunk} from '../../store';

const STORAGE_KEY = 'pushToken';

/** Without a push vendor, the token is an id of this installation. */
async function loadPushToken(storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>): Promise<string> {
  const storedToken = await storage.getItem(STORAGE_KEY);
  if (storedToken) {
    return storedToken;
  }
  const pushToken = createId();
  await storage.setItem(STORAGE_KEY, pushToken);
  return pushToken;
}

export function savePushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {keyValueStorage}) => {
    const pushToken = await loadPushToken(keyValueStorage);
    await dispatch(api.endpoints.savePushToken.initiate({body: {pushToken}}, {track: false}));
  };
}
