import type {StateFromReducersMapObject, Store} from '@reduxjs/toolkit';
import {cacheReducer} from './cacheSlice';
import {outboxReducer} from './outboxSlice';
import {statusSlice} from './statusSlice';

export const syncReducers = {cache: cacheReducer, outbox: outboxReducer, syncStatus: statusSlice.reducer};

export type SyncState = StateFromReducersMapObject<typeof syncReducers>;

/** The part of the app's store that the sync code reads and writes. */
export type SyncStore = Pick<Store<SyncState>, 'getState' | 'dispatch' | 'subscribe'>;
